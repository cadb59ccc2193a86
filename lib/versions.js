/** The `updatedAt` of a local write: later than the version it replaces, whatever the clock says. */
export const nextUpdatedAt = (now, previous) =>
	new Date(previous ? Math.max(now, Date.parse(previous) + 1) : now).toISOString();
