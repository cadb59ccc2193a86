import createKnex from 'knex';

import { migrate } from './migrate.js';

/** Any number that no other program locks in the same database. */
const MIGRATION_LOCK = 72_346_564;

export function postgresDatabase(url) {
	const knex = createKnex({
		client: 'pg',
		connection: { connectionString: url, connectionTimeoutMillis: 10_000 },
		pool: { min: 0, max: 10 },
		compileSqlOnError: false,
	});
	return {
		knex,
		location: 'PostgreSQL',
		// Knex's own lock is a table, which two first starts would both try to create.
		prepare: () =>
			knex.transaction(async (transaction) => {
				await transaction.raw('select pg_advisory_xact_lock(?)', [MIGRATION_LOCK]);
				await migrate(transaction);
			}),
		utf8Sql: (text) => `convert_to(${text}, 'UTF8')`,
		// PostgreSQL reclaims deleted rows in its own time.
		scrub: async () => {},
	};
}
