/** One total for each name, with no user and no time. */
export const countEvent = ({ database: { knex } }, name) =>
	knex('event_counts')
		.insert({ name, total: 1 })
		.onConflict('name')
		.merge({ total: knex.raw('event_counts.total + 1') });
