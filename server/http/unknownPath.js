import { Refusal } from '../refusals.js';

const NEVER_A_PAGE = /^\/(auth|sync|media|account|events|health|_expo|assets)([/?]|$)/;

const isPageNavigation = ({ method, url, headers }) =>
	method === 'GET' && !NEVER_A_PAGE.test(url) && Boolean(headers.accept?.includes('text/html'));

/** The web app routes in the browser, so where it is served, each of its pages is index.html. */
export async function answerUnknownPath(request, reply) {
	if (reply.sendFile && isPageNavigation(request)) return reply.sendFile('index.html');
	throw new Refusal('not_found');
}
