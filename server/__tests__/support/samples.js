import { randomUUID } from 'node:crypto';

export const at = (second) => new Date(Date.UTC(2024, 0, 1, 0, 0, second)).toISOString();

const stamps = () => ({ id: randomUUID(), createdAt: at(0), updatedAt: at(0), deletedAt: null });

export const aProfile = (changes) => ({
	...stamps(),
	name: 'Lena',
	birthDate: '2015-03-04',
	sex: 'F',
	color: '#2D96FF',
	...changes,
});

export const anExam = (changes) => ({
	...stamps(),
	profileId: randomUUID(),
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
	...changes,
});

export const aPhoto = (changes) => ({
	id: randomUUID(),
	examId: randomUUID(),
	kind: 'REPORT',
	width: 1500,
	height: 2000,
	createdAt: at(0),
	...changes,
});

export const tombstoneOf = ({ id }, time = at(1)) => ({ id, updatedAt: time, deletedAt: time });

/** Enough of a JPEG for the server, which never decodes one. */
export const aJpeg = (content = 'pixels') =>
	Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(content), Buffer.from('ffd9', 'hex')]);

export const someCredentials = () => ({
	email: `${randomUUID()}@example.com`,
	password: 'correct horse battery',
});
