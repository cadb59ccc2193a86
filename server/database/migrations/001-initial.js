/** Small, because each record is padded by one page. Fixed when the file is created. */
export const SQLITE_PAGE_BYTES = 1024;

const ownedByUser = (table) => table.uuid('user_id').notNullable().references('users.id');

/**
 * When SQLite moves rows between pages it leaves copies behind, which even secure_delete misses.
 * Whatever follows a page's worth of padding in a row lies on overflow pages instead, and those
 * never move and are blanked when freed.
 */
function padBeforeHealthData(knex, table) {
	if (knex.client.dialect === 'sqlite3') {
		table.binary('padding').defaultTo(knex.raw(`(zeroblob(${SQLITE_PAGE_BYTES}))`));
	}
}

export async function up(knex) {
	await knex.schema
		.createTable('users', (table) => {
			table.uuid('id').primary();
			table.text('email').notNullable().unique();
			table.text('password_hash').notNullable();
			table.integer('generation').notNullable();
			table.bigInteger('last_stored_at').notNullable().defaultTo(0);
			table.integer('record_count').notNullable().defaultTo(0);
			table.bigInteger('jpeg_bytes').notNullable().defaultTo(0);
		})
		.createTable('sign_ins', (table) => {
			table.text('refresh_hash').primary();
			ownedByUser(table);
			table.integer('generation').notNullable();
			table.boolean('has_wiped').notNullable().defaultTo(false);
		})
		.createTable('access_tokens', (table) => {
			table.text('hash').primary();
			table
				.text('refresh_hash')
				.notNullable()
				.references('sign_ins.refresh_hash')
				.onDelete('CASCADE');
			table.bigInteger('expires_at').notNullable();
			table.index(['refresh_hash', 'expires_at']);
		})
		.createTable('records', (table) => {
			ownedByUser(table);
			table.text('collection').notNullable();
			table.uuid('id').notNullable();
			table.bigInteger('stored_at').notNullable();
			padBeforeHealthData(knex, table);
			table.text('json').notNullable();
			table.primary(['user_id', 'collection', 'id']);
			table.unique(['user_id', 'stored_at']);
		})
		.createTable('jpegs', (table) => {
			ownedByUser(table);
			table.uuid('id').notNullable();
			table.integer('size').notNullable();
			padBeforeHealthData(knex, table);
			table.binary('bytes').notNullable();
			table.primary(['user_id', 'id']);
		})
		.createTable('event_counts', (table) => {
			table.text('name').primary();
			table.bigInteger('total').notNullable();
		});
}

export async function down(knex) {
	for (const table of ['event_counts', 'jpegs', 'records', 'access_tokens', 'sign_ins', 'users']) {
		await knex.schema.dropTable(table);
	}
}
