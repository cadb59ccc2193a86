const COLUMNS = [
	'id',
	'examId',
	'localUri',
	'remotePath',
	'width',
	'height',
	'kind',
	'uploadState',
	'createdAt',
];

/** An exam's photos, in the order in which they were added. */
export const listPhotos = (database, examId) =>
	database.read((sql) =>
		sql.getAllAsync(`SELECT ${COLUMNS} FROM photos WHERE examId = ? ORDER BY createdAt, id`, [
			examId,
		]),
	);

/** Stores a whole row. Its file must be in the photo store already. */
export const insertPhoto = (sql, photo) =>
	sql.runAsync(
		`INSERT INTO photos (${COLUMNS}) VALUES (${COLUMNS.map(() => '?')})`,
		COLUMNS.map((column) => photo[column] ?? null),
	);
