import { readFileSync, writeFileSync } from 'node:fs';

import { databaseFile, runSql, selectAll, storePerson } from '@/testing/records';

import { database } from '../database';

test('records are still there after a restart', async () => {
	await storePerson();
	await database.close();
	expect(await selectAll('SELECT name FROM profiles')).toEqual([{ name: 'Lena' }]);
});

test('a database from a newer release is reported and left as it is', async () => {
	await storePerson();
	await runSql('PRAGMA user_version = 99');
	await database.close();
	const before = readFileSync(databaseFile());
	await expect(storePerson()).rejects.toThrow(/newer release/);
	expect(readFileSync(databaseFile()).equals(before)).toBe(true);
});

test('a damaged file is reported and left as it is, and opens once it is whole again', async () => {
	await storePerson();
	await database.close();
	const whole = readFileSync(databaseFile());
	writeFileSync(databaseFile(), 'not a database '.repeat(100));
	await expect(storePerson()).rejects.toThrow(/could not be opened/);
	expect(readFileSync(databaseFile(), 'utf8')).toBe('not a database '.repeat(100));

	writeFileSync(databaseFile(), whole);
	expect(await selectAll('SELECT name FROM profiles')).toEqual([{ name: 'Lena' }]);
});

test('a write that fails is undone, unseen by the tasks that overlap it', async () => {
	await storePerson();
	const failing = database.write(async (sql) => {
		await sql.runAsync('DELETE FROM profiles');
		throw new Error('Interrupted');
	});
	const [names] = await Promise.all([
		selectAll('SELECT name FROM profiles'),
		storePerson({ name: 'Tom' }),
		expect(failing).rejects.toThrow('Interrupted'),
	]);
	expect(names).toEqual([{ name: 'Lena' }]);
	expect(await selectAll('SELECT name FROM profiles ORDER BY name')).toEqual([
		{ name: 'Lena' },
		{ name: 'Tom' },
	]);
});
