import { refusal, register } from './support/client.js';
import { anExam } from './support/samples.js';
import { serverForSuite } from './support/storage.js';

describe('the stand-in', () => {
	const server = serverForSuite('SQLite', { dataDir: undefined });
	const onWrites = (value) => (call) => call.method === 'PUT' && value;
	let phone;
	beforeEach(async () => {
		server.setFaults();
		phone = await register(server.url);
	});

	test.each([
		['dropRequest', 0],
		['loseReply', 1],
	])('%s cuts the connection and leaves %i stored', async (fault, stored) => {
		server.setFaults({ [fault]: onWrites(true) });
		await expect(phone.putExam(anExam())).rejects.toMatchObject({ code: 'ECONNRESET' });
		expect((await phone.pull()).exams).toHaveLength(stored);
	});

	test.each(['requestDelayMs', 'replyDelayMs'])('%s slows a call', async (fault) => {
		server.setFaults({ [fault]: 100 });
		const start = performance.now();
		expect((await phone.putExam(anExam())).status).toBe(200);
		expect(performance.now() - start).toBeGreaterThan(90);
	});

	test('unauthorized refuses until it is switched off', async () => {
		server.setFaults({ unauthorized: true });
		expect(await phone.refresh()).toMatchObject(refusal(401, 'signed_out'));
		server.setFaults();
		expect((await phone.page()).status).toBe(200);
		expect(server.calls.at(-1)).toEqual({ method: 'GET', path: '/sync' });
	});
});
