// After a reload the page before may take a moment to let go.
const PATIENCE_MS = 1000;

let claimed = false;

/** Makes this tab the one that holds the database, or says why it cannot be. */
export async function claimDatabase() {
	if (claimed) return;
	if (!window.isSecureContext) {
		throw new Error('A browser keeps records only for an HTTPS address or localhost.');
	}
	await new Promise((resolve, reject) => {
		const holdUntilClosed = () => new Promise(() => resolve());
		navigator.locks
			.request('radiology-log', { signal: AbortSignal.timeout(PATIENCE_MS) }, holdUntilClosed)
			.catch((cause) =>
				reject(new Error('The app is open in another tab. Close that tab first.', { cause })),
			);
	});
	claimed = true;
	// Not awaited: some browsers ask the user, and the app works whatever the answer.
	navigator.storage.persist();
}
