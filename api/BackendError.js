const MESSAGES = {
	slow: 'The server took too long to answer.',
	unreachable: 'The server could not be reached.',
	unreadable: 'The server sent something that this app cannot read.',
	stopped: 'This was stopped.',
	signed_out: 'Your sign-in has ended.',
	account_wiped: 'Your backup was deleted from another device, which ended this sign-in.',
};

/** A call that failed. `code` is the server's own, or else one of those above. */
export class BackendError extends Error {
	constructor(code, { status, message } = {}) {
		super(MESSAGES[code] ?? message);
		this.code = code;
		this.needsSignIn = status === 401;
		/** The next call would fail too, whereas other errors concern one record. */
		this.affectsAll = this.needsSignIn || ['slow', 'unreachable', 'stopped'].includes(code);
	}
}

export const signedOutError = () => new BackendError('signed_out', { status: 401 });

/** React Native's signals have no throwIfAborted(). */
export function throwIfStopped(signal) {
	if (signal?.aborted) throw new BackendError('stopped');
}
