const GRACE_MS = 10_000;
const SWEEP_MS = 50;

/**
 * Lets requests under way finish when the app closes. Node would then keep their connections
 * alive, and wait without end for a stalled upload.
 */
export function drainOnClose(app) {
	let sweep;
	let deadline;
	app.addHook('preClose', async () => {
		sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
		deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
	});
	app.addHook('onClose', async () => {
		clearInterval(sweep);
		clearTimeout(deadline);
	});
}
