// Retakes the README's screenshots from the web build, with a made-up history.
import { openPhone } from '../bench/measure.js';
import { withServedApp } from '../bench/servedApp.js';
import { storeHistory } from '../e2e/support/database.js';
import { daysAgo } from '../testing/samples.js';

const spine = { facility: 'Children’s Hospital', reason: 'Scoliosis follow-up' };
const CHILD_EXAMS = [
	...[21, 196, 371, 546].map((days) => ({ ...spine, date: daysAgo(days) })),
	{ ...spine, date: daysAgo(110) },
	{
		date: daysAgo(900),
		type: 'CT',
		zone: 'HEAD',
		doseMode: 'DLP',
		doseInput: '310',
		reason: 'Fall',
	},
	{ date: daysAgo(1400), type: 'US', zone: 'ABDOMEN' },
];

await withServedApp(async (setup) => {
	const phone = await openPhone(setup, { deviceScaleFactor: 2 });
	async function take(name) {
		await phone.page.waitForTimeout(800);
		await phone.page.screenshot({ path: `docs/screenshots/${name}.png` });
	}

	await phone.start();
	await storeHistory(phone.page, { name: 'Child', color: '#FFA6D2' }, CHILD_EXAMS);
	await storeHistory(phone.page, { name: 'Grandad', birthDate: '1938-05-02', color: '#5AD7C8' }, [
		{ date: daysAgo(60), type: 'CT', doseMode: 'DLP', doseInput: '430' },
		{ date: daysAgo(2000), type: 'NM', zone: 'ABDOMEN' },
	]);
	await phone.page.reload();
	await phone.button(/^Child/).waitFor();
	await take('profiles');

	await phone.tap(/^Child/);
	await take('dashboard');
	await phone.tap(/^Radiography, Thorax\. /);
	await take('list');

	await phone.tap('Back');
	await phone.tap(/^Grandad/);
	await phone.startExam('CT scan', 'Thorax');
	await phone.tap('CT dose-length product', 'radio');
	await phone.fill('Dose value', 'PDL total : 430,2 mGy.cm');
	await phone.textbox('Dose value').blur();
	await phone.page.mouse.wheel(0, 240);
	await take('exam-form');
});
