import { createHash } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { startStandInServer } from '../../testing/standInServer.js';
import { SQLITE_FILE } from '../database/sqlite.js';
import { logIn } from './support/client.js';
import { anExam } from './support/samples.js';
import { createStorage } from './support/storage.js';

// Written by the first release. It is never written again: every later one must open it whole.
const FIXTURE = 'testing/fixtures/release-1/server.sqlite';
const credentials = { email: 'family@example.com', password: 'first release' };
const JPEG_SHA256 = '36666d74b5771be32340b609d1c116bc1f9fff67dedf7d433badb0d1aab499e9';

const id = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const CREATED = '2024-01-01T00:00:00.000Z';
const DELETED = '2024-01-01T00:00:01.000Z';
const stamps = { createdAt: CREATED, updatedAt: CREATED, deletedAt: null };

const STORED = {
	profiles: [
		{ id: id(1), ...stamps, name: 'Zoë', birthDate: '2015-03-04', sex: 'F', color: '#2D96FF' },
	],
	exams: [
		{
			id: id(2),
			...stamps,
			profileId: id(1),
			date: '2023-11-20',
			type: 'CT',
			zone: 'ABDOMEN',
			facility: 'St Mary’s Hospital',
			reason: 'Follow-up',
			doseMode: 'DLP',
			doseInput: '500',
			doseMSv: '7.5000',
			doseSource: 'CALCULATED',
			notes: null,
		},
		{ id: id(3), updatedAt: DELETED, deletedAt: DELETED },
	],
	photos: [
		{
			id: id(4),
			examId: id(2),
			kind: 'REPORT',
			width: 48,
			height: 64,
			createdAt: CREATED,
			remotePath: `/media/${id(4)}`,
		},
		{ id: id(5), deletedAt: expect.any(String) },
	],
};

let storage;
let server;
beforeAll(async () => {
	storage = await createStorage('SQLite');
	copyFileSync(FIXTURE, join(storage.dataDir, SQLITE_FILE));
	server = await startStandInServer({ dataDir: storage.dataDir });
});
afterAll(async () => {
	await server.close();
	await storage.remove();
});

test('a database of the first release opens whole and takes new records', async () => {
	const phone = await logIn(server.url, { credentials });
	expect(await phone.pull()).toEqual(STORED);

	const { body: jpeg } = await phone.download(STORED.photos[0]);
	expect(createHash('sha256').update(jpeg).digest('hex')).toBe(JPEG_SHA256);
	expect((await phone.putExam(anExam())).status).toBe(200);
});
