import { postgresDatabase } from './postgres.js';
import { sqliteDatabase } from './sqlite.js';

/**
 * Opens and migrates PostgreSQL at `databaseUrl`, else SQLite in `dataDir`, else SQLite in memory.
 * `scrub()` on the result removes what deleted rows have left on disk, where the engine can.
 */
export async function openDatabase({ databaseUrl, dataDir } = {}) {
	const database = databaseUrl ? postgresDatabase(databaseUrl) : sqliteDatabase(dataDir);
	try {
		await database.prepare();
	} catch (error) {
		await database.knex.destroy();
		throw error;
	}
	return database;
}
