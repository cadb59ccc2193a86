import { signedOutError } from '@/api/BackendError';
import { backupCalls } from '@/api/backupCalls';

import { syncOnce } from './syncOnce';

/** Syncs if backup is on. Returns the errors of the records that it passed over. */
export async function backUp(context, signal) {
	const { saved, send, monitor, database } = context;
	const { account, backupEnabled } = saved.get();
	if (!account || !backupEnabled) return [];
	const tokens = saved.tokensOf(account);
	if (!tokens) throw signedOutError();

	const onRenewed = (renewed) => saved.update({}, renewed);
	const calls = backupCalls({ send, signal, tokens, onRenewed });
	context.onProgress({ step: 'compare' });
	let skipped;
	try {
		skipped = await syncOnce({ ...context, calls, signal });
	} catch (error) {
		if (!signal.aborted) monitor.note('backup_paused');
		throw error;
	}
	if (skipped.length === 0) {
		await saved.update({ lastSyncAt: new Date(database.now()).toISOString() });
		monitor.note('backup_completed');
	}
	await monitor.flush(calls);
	return skipped;
}
