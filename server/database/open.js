import { postgresDatabase } from './postgres.js';
import { sqliteDatabase } from './sqlite.js';

/**
 * Opens and migrates PostgreSQL at `databaseUrl`, else SQLite in `dataDir`, else SQLite in memory.
 * Beside `knex`, the result has what the engines do differently: `scrub()` removes what deleted
 * rows have left on disk, where it can, and `utf8Sql` makes a text expression yield bytes.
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
