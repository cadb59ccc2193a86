import { ANA, setUpBackupWorld } from '@/testing/backupWorld';
import { NOTHING, serverRecords } from '@/testing/simulatedPhone';
import { startStandInServer } from '@/testing/standInServer';

const world = setUpBackupWorld();

async function deleteAllOffline(phone) {
	world.server.setFaults({ dropRequest: true });
	await phone.backup.deleteAllData();
	await phone.backup.run();
	world.server.setFaults();
}

test('tokens that outlive an uninstall are dropped unused', async () => {
	const { phone } = await world.firstPhone();
	phone.preferences.clear();
	expect(await world.callsDuring(phone.launch)).toEqual([]);
	expect(phone.keychain.size).toBe(0);
});

test('another server gets neither the tokens nor the records', async () => {
	const { phone } = await world.firstPhone();
	const elsewhere = await startStandInServer();
	try {
		await phone.launch(elsewhere.url);
		expect(elsewhere.calls).toEqual([]);
		const answer = jest.fn(() => 'keep');
		expect(await phone.signIn(ANA, { isNew: true, answer })).toBe(false);
		expect(answer).toHaveBeenCalledWith('otherAccount');
		await phone.backup.run();
		expect(await serverRecords(elsewhere)).toEqual([]);
	} finally {
		await elsewhere.close();
	}
});

test('an unfinished wipe comes before the next sign-in and its backup', async () => {
	const { phone } = await world.firstPhone();
	await deleteAllOffline(phone);
	expect([...phone.preferences.values()].join()).not.toContain(ANA);
	const person = await phone.savePerson({ name: 'Noor' });

	const calls = await world.callsDuring(() => phone.join(ANA));
	expect(calls.slice(0, 2)).toEqual(['DELETE /account/data', 'POST /auth/login']);
	expect(await serverRecords(world.server)).toMatchObject([{ id: person.id }]);
});

test('a wipe whose tokens are gone is finished by the next sign-in', async () => {
	const { phone } = await world.firstPhone();
	await deleteAllOffline(phone);
	phone.keychain.clear();
	await phone.launch();
	expect(phone.status().wipeNeedsSignIn).toBe(true);

	await phone.join(ANA);
	expect(await serverRecords(world.server)).toEqual([]);
	expect(await phone.contents()).toEqual(NOTHING);
	expect(phone.status()).toMatchObject({ pendingWipes: [], failure: null });
});

test.each([
	['its tokens', () => {}],
	['no tokens', (phone) => phone.keychain.clear()],
])('a wipe whose reply was lost spares newer records, with %s', async (_, loseTokens) => {
	const { phone } = await world.firstPhone();
	world.server.setFaults({ loseReply: true });
	await phone.backup.deleteAllData();
	await phone.backup.run();
	world.server.setFaults();
	const other = await world.phone();
	await other.savePerson({ name: 'Noor' });
	await other.join(ANA);

	loseTokens(phone);
	await phone.launch();
	await phone.join(ANA);
	expect((await phone.contents()).profiles).toMatchObject([{ name: 'Noor' }]);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
	'a crash after step %i of deleting everything is made good at the next launch',
	async (steps) => {
		const { phone } = await world.firstPhone();
		phone.preferences.set('onboarded', 'true');
		phone.crashAfter(steps);
		await Promise.allSettled([phone.backup.deleteAllData().then(phone.backup.run)]);
		expect(phone.hasCrashed()).toBe(true);

		await phone.launch();
		expect(await phone.contents()).toEqual(NOTHING);
		expect([...phone.files, ...phone.preferences, ...phone.keychain]).toEqual([]);
		expect(await serverRecords(world.server)).toEqual([]);
	},
);

test('a deletion that failed does not come back for newer records', async () => {
	const phone = await world.phone();
	jest.spyOn(phone.photoStore, 'removeAll').mockRejectedValueOnce(new Error('Disk error'));
	await phone.launch();
	await expect(phone.backup.deleteAllData()).rejects.toThrow('Disk error');

	await phone.savePerson();
	await phone.launch();
	expect((await phone.contents()).profiles).toHaveLength(1);
});
