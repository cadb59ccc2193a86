import { accessReply, signInReply } from '@/schemas/BackupReplies';

/** The calls that start, renew and end a sign-in. */
export function accountCalls(send, signal) {
	const post = (url, data, reply) => send({ method: 'POST', url, data, reply, signal });
	return {
		register: (credentials) => post('/auth/register', credentials, signInReply),
		login: (credentials) => post('/auth/login', credentials, signInReply),
		renew: ({ refreshToken }) => post('/auth/refresh', { refreshToken }, accessReply),
		logout: ({ refreshToken }) => post('/auth/logout', { refreshToken }),
		wipe: ({ refreshToken }) =>
			send({ method: 'DELETE', url: '/account/data', token: refreshToken, signal }),
	};
}
