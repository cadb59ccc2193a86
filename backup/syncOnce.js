import { throwIfStopped } from '@/api/BackendError';
import { forEachAtOnce } from '@/lib/tasks';

import { comparePhotos, downloadPhoto, settlePhotos, uploadPhoto } from './syncPhotos';
import { compareRecords, pushRecord, storeRecords } from './syncRecords';

const CALLS_AT_ONCE = 4;
const PHOTOS_AT_ONCE = 2;

/** The context, with the means to count progress and to pass over what one record suffers. */
function startRun({ onProgress, ...context }) {
	let progress;
	const run = {
		...context,
		skipped: [],
		skip: (error) => run.skipped.push(error),
		begin(step, ...lists) {
			progress = { step, done: 0, total: lists.reduce((sum, { length }) => sum + length, 0) };
			run.advance(0);
		},
		advance(count) {
			progress = { ...progress, done: progress.done + count };
			if (progress.total > 0) onProgress(progress);
		},
		each: (items, task, width = CALLS_AT_ONCE) =>
			forEachAtOnce(items, width, async (item) => {
				throwIfStopped(run.signal);
				try {
					await task(item);
				} catch (error) {
					if (error.affectsAll) throw error;
					run.skip(error);
				}
				run.advance(1);
			}),
	};
	return run;
}

async function receiveRecords(run, tables) {
	const lists = tables.flatMap(({ incoming, deleted }) => [incoming, deleted]);
	if (lists.every(({ length }) => length === 0)) return;
	run.begin('receiveRecords', ...lists);
	try {
		for (const differences of tables) await storeRecords(run, differences);
	} finally {
		run.onRecordsChanged();
	}
}

// Parents arrive before their children and leave after them, so that other devices see no orphans.
async function sendRecords(run, { profiles, exams, photos }) {
	const push = (table, versions) => run.each(versions, (local) => pushRecord(run, table, local));
	const live = profiles.outgoing.filter(({ deletedAt }) => !deletedAt);
	const deleted = profiles.outgoing.filter(({ deletedAt }) => deletedAt);

	run.begin('sendRecords', profiles.outgoing, exams.outgoing, photos.remove);
	await run.each(photos.remove, run.calls.removePhoto);
	await push('profiles', live);
	await push('exams', exams.outgoing);
	await push('profiles', deleted);
}

// Those that failed before go last, so that one which always stalls holds up no other.
async function transferPhotos(run, { upload, download }) {
	const hasFailed = ({ uploadState }) => uploadState === 'FAILED';
	const steps = [
		['sendPhotos', upload.filter((row) => !hasFailed(row)), uploadPhoto],
		['receivePhotos', download, downloadPhoto],
		['sendPhotos', upload.filter(hasFailed), uploadPhoto],
	];
	for (const [step, photos, transfer] of steps) {
		run.begin(step, photos);
		await run.each(photos, (photo) => transfer(run, photo), PHOTOS_AT_ONCE);
	}
}

/**
 * One full compare: pulls everything, merges it, and pushes what the server lacks or holds older.
 * Nothing is carried from one run to the next. Returns the errors of the records that it passed over.
 */
export async function syncOnce(context) {
	const run = startRun(context);
	const remote = await run.calls.pull();
	// Children first, so that whatever the user adds meanwhile is never seen without its parent.
	const photos = await comparePhotos(run, remote.photos);
	const exams = await compareRecords(run, 'exams', remote.exams);
	const profiles = await compareRecords(run, 'profiles', remote.profiles);

	await receiveRecords(run, [profiles, exams]);
	run.begin('settlePhotos');
	await settlePhotos(run, photos);
	await sendRecords(run, { profiles, exams, photos });
	await transferPhotos(run, photos);
	return run.skipped;
}
