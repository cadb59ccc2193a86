import { pickWinner } from '../../lib/versions.js';
import { changeSlot } from './slot.js';

/** Keeps the winner of a profile's or exam's held and offered versions, and returns it. */
export async function offerVersion(context, signIn, collection, offered) {
	const slot = { collection, id: offered.id };
	const kept = await changeSlot(context, signIn, slot, async ({ held, store }) => {
		const winner = pickWinner(held, offered);
		if (winner !== held) await store(winner);
		return winner;
	});
	if (offered.deletedAt) await context.database.scrub();
	return kept;
}

/** A page of what was stored after `since`, as JSON text: records are not parsed to be sent. */
export async function readPageAsJson({ database, limits }, { userId }, since) {
	const rows = await database
		.knex('records')
		.select('collection', 'json', 'stored_at')
		.where({ user_id: userId })
		.where('stored_at', '>', since)
		.orderBy('stored_at')
		.limit(limits.pageRecords + 1);
	const more = rows.length > limits.pageRecords;
	if (more) rows.pop();

	const lists = { profiles: [], exams: [], photos: [] };
	for (const row of rows) lists[row.collection].push(row.json);
	const members = Object.entries(lists).map(([name, list]) => `"${name}":[${list.join(',')}]`);
	return `{${members.join(',')},"next":${rows.at(-1)?.stored_at ?? since},"more":${more}}`;
}
