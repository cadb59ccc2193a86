import * as initial from './migrations/001-initial.js';

/** In order. A released migration is never changed or renamed: add another. */
const MIGRATIONS = { '001-initial': initial };

const migrationSource = {
	getMigrations: async () => Object.keys(MIGRATIONS),
	getMigrationName: (name) => name,
	getMigration: async (name) => MIGRATIONS[name],
};

export const migrate = (knex) => knex.migrate.latest({ migrationSource });
