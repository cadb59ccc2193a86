import { windowStart } from '@/lib/dates';
import { profileSchema } from '@/schemas/Profile';

import { columnsOf, findRecord, nextStamps, putRecords, requireRecord } from './rows';

const totalWhere = (condition) => `(
	SELECT json_object(
		'count', count(*),
		'units', coalesce(sum(doseUnits), 0),
		'estimatedUnits', coalesce(sum(doseUnits) FILTER (WHERE doseSource = 'ESTIMATED'), 0)
	) FROM exams WHERE profileId = profiles.id AND ${condition}
)`;

/** Everyone, in the order in which they were added, each with their two totals. */
export async function listProfiles(database, today) {
	const rows = await database.read((sql) =>
		sql.getAllAsync(
			`SELECT ${columnsOf('profiles')},
				${totalWhere('TRUE')} AS lifetime,
				${totalWhere('date BETWEEN ? AND ?')} AS recent
			FROM profiles WHERE deletedAt IS NULL ORDER BY createdAt, id`,
			[windowStart(today), today],
		),
	);
	return rows.map((row) => ({
		...row,
		lifetime: JSON.parse(row.lifetime),
		recent: JSON.parse(row.recent),
	}));
}

export const findProfile = (database, id) =>
	database.read((sql) => findRecord(sql, 'profiles', id));

/** Adds a person, or changes the one with `values.id`. Returns the stored record. */
export const saveProfile = (database, values) =>
	database.write(async (sql) => {
		const previous = values.id && (await requireRecord(sql, 'profiles', values.id));
		const profile = profileSchema.parse({ ...values, ...nextStamps(database, previous) });
		await putRecords(sql, 'profiles', [profile]);
		return profile;
	});
