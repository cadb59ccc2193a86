import { relative } from 'node:path';

import fastifyStatic from '@fastify/static';

const HASHED_FILE = /^(_expo[\\/]static|assets)[\\/].*[0-9a-f]{32}/;

/** Serves the files of the web build, and gives replies `sendFile`. */
export function serveWebApp(app, webDir) {
	app.register(fastifyStatic, {
		root: webDir,
		cacheControl: false,
		// npm gives every packed file the same date, so these cannot tell two releases apart.
		etag: false,
		lastModified: false,
		setHeaders(reply, path) {
			const hashed = HASHED_FILE.test(relative(webDir, path));
			reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
		},
	});
}
