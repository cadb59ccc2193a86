/** The request's bearer token, or an empty one, which matches no sign-in. */
export const bearerToken = (request) =>
	/^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
