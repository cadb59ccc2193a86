import { useMutation, useQueryClient } from '@tanstack/react-query';

const RECORDS = 'records';

/** The key of a query that reads the database. Every write refreshes all of them. */
export const recordKey = (...parts) => [RECORDS, ...parts];

/** Rereads what is on screen and forgets the rest, so that no screen opens with an old dose. */
export function refreshRecords(queryClient) {
	queryClient.removeQueries({
		queryKey: [RECORDS],
		predicate: (query) => query.getObserversCount() === 0,
	});
	return queryClient.invalidateQueries({ queryKey: [RECORDS] });
}

/** A write to the database. `keyOf` names the query that the written record answers, if any. */
export function useRecordWrite(write, keyOf) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationKey: [RECORDS],
		mutationFn: write,
		// Also after a failure, which may have come when part of the work was done. Not awaited, so
		// that the next screen opens without waiting for the ones behind it.
		onSettled(record) {
			refreshRecords(queryClient);
			if (record && keyOf) queryClient.setQueryData(keyOf(record.id), record);
		},
	});
}
