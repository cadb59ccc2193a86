// react-native-zip-archive's native module over real files, so that the library's own JavaScript
// runs. As in its Java and Objective-C, it takes plain paths and leaves the folder's own name out.
import fs from 'node:fs';
import { join } from 'node:path';

import { zipSync } from 'fflate';

const treeOf = (folder) =>
	Object.fromEntries(
		fs.readdirSync(folder, { withFileTypes: true }).map((entry) => {
			const path = join(folder, entry.name);
			return [
				entry.name,
				entry.isDirectory() ? treeOf(path) : new Uint8Array(fs.readFileSync(path)),
			];
		}),
	);

export const nativeZip = {
	async zipFolder(source, target) {
		fs.writeFileSync(target, zipSync(treeOf(source)), { flag: 'wx' });
		return target;
	},
	addListener() {},
	removeListeners() {},
};
