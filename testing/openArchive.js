// Reads a shared archive as its receiver would. Plain JavaScript that Node runs as it is.
import { Buffer } from 'node:buffer';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';

/** `{ names, files, summary, csv, rows }`, where `names` leaves out the entries of folders. */
export function openArchive(bytes) {
	const files = unzipSync(new Uint8Array(bytes));
	const textOf = (name) => Buffer.from(files[name]).toString('utf8');
	const csv = textOf('exams.csv');
	const { data: rows, errors } = Papa.parse(csv, { header: true, skipEmptyLines: true });
	if (errors.length > 0) throw new Error(`exams.csv is malformed: ${errors[0].message}`);
	const names = Object.keys(files).filter((name) => !name.endsWith('/'));
	return { names: names.sort(), files, summary: textOf('summary.txt'), csv, rows };
}
