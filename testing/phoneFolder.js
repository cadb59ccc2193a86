import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let folder;

/** The real folder that stands for the app's own on a phone. Each test gets an empty one. */
export const phoneFolder = () => (folder ??= mkdtempSync(join(tmpdir(), 'radiology-log-phone-')));

export function removePhoneFolder() {
	if (folder) rmSync(folder, { recursive: true, force: true });
	folder = undefined;
}
