// What `expo prebuild` makes of app.config.js. It needs no SDK and no network.
import { execFileSync } from 'node:child_process';
import {
	cpSync,
	existsSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	rmSync,
	symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const project = mkdtempSync(join(tmpdir(), 'radiology-log-prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const filesIn = (path) => readdirSync(join(project, path));

beforeAll(() => {
	for (const path of ['app.config.js', 'package.json', 'constants', 'assets']) {
		cpSync(path, join(project, path), { recursive: true });
	}
	symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
	execFileSync(
		process.execPath,
		[resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
		{
			cwd: project,
			env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
			stdio: 'pipe',
		},
	);
});

afterAll(() => rmSync(project, { recursive: true }));

test('Android asks only for the camera, photos and the network, and allows no cloud backup', () => {
	const manifest = read('android/app/src/main/AndroidManifest.xml');
	// Gradle merges in what each native library asks for.
	const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
		.map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
		.filter((path) => existsSync(path))
		.map(read);
	const tags = [manifest, ...libraries].join('').match(/<uses-permission[^>]*>/g);
	const namesOf = (some) => new Set(some.map((tag) => /permission\.(\w+)/.exec(tag)[1]));
	const removed = namesOf(tags.filter((tag) => tag.includes('tools:node="remove"')));

	expect([...namesOf(tags)].filter((name) => !removed.has(name)).sort()).toEqual([
		'ACCESS_NETWORK_STATE',
		'CAMERA',
		'INTERNET',
		'READ_EXTERNAL_STORAGE',
		'WRITE_EXTERNAL_STORAGE',
	]);
	expect([...removed]).toEqual(expect.arrayContaining(['RECORD_AUDIO', 'USE_BIOMETRIC']));
	expect(manifest).toContain('android:allowBackup="false"');
	expect(manifest).not.toContain('usesCleartextTraffic');
});

test('iOS asks only for the camera and photos, and says why', () => {
	const asked = read('ios/RadiologyLog/Info.plist').matchAll(
		/<key>(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g,
	);
	expect([...asked].map(([, name, reason]) => [name, reason])).toEqual([
		['NSCamera', expect.stringContaining('photograph a report')],
		['NSPhotoLibrary', expect.stringContaining('photos that you choose')],
	]);
});

test('both have the app’s identifier, icon and splash', () => {
	expect(read('android/app/build.gradle')).toContain("applicationId 'org.radiologylog.app'");
	expect(read('ios/RadiologyLog.xcodeproj/project.pbxproj')).toMatch(
		/PRODUCT_BUNDLE_IDENTIFIER = "?org\.radiologylog\.app/,
	);
	expect(filesIn('android/app/src/main/res/mipmap-xxhdpi')).toContain(
		'ic_launcher_foreground.webp',
	);
	expect(filesIn('android/app/src/main/res/drawable-xxhdpi')).toContain('splashscreen_logo.png');
	expect(filesIn('ios/RadiologyLog/Images.xcassets')).toEqual(
		expect.arrayContaining(['AppIcon.appiconset', 'SplashScreenLogo.imageset']),
	);
});
