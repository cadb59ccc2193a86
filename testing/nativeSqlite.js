// expo-sqlite's native module over better-sqlite3, so that Expo's own layer and real SQL run.
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import { phoneFolder } from './phoneFolder';

class NativeStatement {
	async runAsync(database, params) {
		const values = Object.values(params);
		if (!this.statement.reader) {
			const { changes, lastInsertRowid } = rethrown(() => this.statement.run(values));
			return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
		}
		const [firstRowValues = [], ...rest] = rethrown(() => this.statement.raw().all(values));
		this.rest = rest;
		return { changes: 0, lastInsertRowId: 0, firstRowValues };
	}
	getAllAsync = async () => this.rest.splice(0);
	stepAsync = async () => this.rest.shift() ?? null;
	getColumnNamesAsync = async () =>
		this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
	finalizeAsync = async () => {};
}

// better-sqlite3 registers its error class once a process, so Jest may not know it as an Error.
function rethrown(action) {
	try {
		return action();
	} catch (error) {
		throw new Error(error.message);
	}
}

class NativeDatabase {
	constructor(path) {
		this.path = path;
	}
	async initAsync() {
		this.connection = new BetterSqlite(this.path);
	}
	async execAsync(source) {
		rethrown(() => this.connection.exec(source));
	}
	async prepareAsync(nativeStatement, source) {
		nativeStatement.statement = rethrown(() => this.connection.prepare(source));
	}
	isInTransactionAsync = async () => this.connection.inTransaction;
	closeAsync = async () => this.connection.close();
}

export default {
	NativeDatabase,
	NativeStatement,
	get defaultDatabaseDirectory() {
		return join(phoneFolder(), 'SQLite');
	},
	ensureDatabasePathExistsAsync: async (path) => mkdirSync(dirname(path), { recursive: true }),
};
