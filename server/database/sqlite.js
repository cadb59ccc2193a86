import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import createKnex from 'knex';

import { migrate } from './migrate.js';
import { SQLITE_PAGE_BYTES } from './migrations/001-initial.js';

export const SQLITE_FILE = 'server.sqlite';

const PRAGMAS = [
	`page_size = ${SQLITE_PAGE_BYTES}`,
	'journal_mode = WAL',
	'wal_autocheckpoint = 4000',
	'synchronous = FULL',
	'secure_delete = ON',
	'foreign_keys = ON',
];

/** SQLite gives its side files the permissions of this one. */
function createPrivateFile(dataDir) {
	const filename = join(dataDir, SQLITE_FILE);
	mkdirSync(dataDir, { recursive: true, mode: 0o700 });
	closeSync(openSync(filename, 'a', 0o600));
	return filename;
}

/** Knex compiles every query anew, which costs more than running it. Our queries are few. */
function reuseStatements(connection) {
	const prepare = connection.prepare.bind(connection);
	const statements = new Map();
	connection.prepare = (sql) => statements.get(sql) ?? statements.set(sql, prepare(sql)).get(sql);
}

function configure(connection, done) {
	for (const pragma of PRAGMAS) connection.pragma(pragma);
	reuseStatements(connection);
	done();
}

export function sqliteDatabase(dataDir) {
	const filename = dataDir ? createPrivateFile(dataDir) : ':memory:';
	const knex = createKnex({
		client: 'better-sqlite3',
		connection: { filename },
		// With one connection, transactions take turns.
		pool: { min: 1, max: 1, afterCreate: configure },
		useNullAsDefault: true,
		compileSqlOnError: false,
	});
	// secure_delete blanks the pages, but the write-ahead log still holds their earlier copies.
	const scrub = () => knex.raw('pragma wal_checkpoint(TRUNCATE)');
	return {
		knex,
		location: filename,
		prepare: () => migrate(knex).then(scrub),
		utf8Sql: (text) => `cast(${text} as blob)`,
		scrub,
	};
}
