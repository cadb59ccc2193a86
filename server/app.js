import Fastify, { LogController } from 'fastify';

import { BACKUP_LIMITS } from '../constants/backup.js';
import { drainOnClose } from './http/drain.js';
import { answerError, loggerFor } from './http/errors.js';
import { addCommonHeaders } from './http/headers.js';
import { answerUnknownPath } from './http/unknownPath.js';
import { PASSWORD_COST } from './passwords.js';
import { accountRoutes } from './routes/account.js';
import { authRoutes } from './routes/auth.js';
import { backupRoutes } from './routes/backup.js';

const SILENT_CONNECTION_MS = 120_000;

/** The API over an open database, which it closes when it is closed itself. */
export function buildApp({
	database,
	logStream,
	trustProxy = false,
	signInsPerMinute = 20,
	limits: changedLimits,
	passwordCost = PASSWORD_COST,
	now = Date.now,
}) {
	const limits = { ...BACKUP_LIMITS, ...changedLimits };
	const context = { database, limits, now, passwordCost, signInsPerMinute };
	const app = Fastify({
		bodyLimit: limits.jsonBytes,
		connectionTimeout: SILENT_CONNECTION_MS,
		frameworkErrors: answerError,
		logger: loggerFor(logStream),
		// Its lines hold the URL, and with it the ids and dates of records.
		logController: new LogController({ disableRequestLogging: true }),
		return503OnClosing: false,
		trustProxy,
	});

	app.removeContentTypeParser('text/plain');
	app.addHook('onRequest', addCommonHeaders);
	app.addHook('onClose', () => database.knex.destroy());
	drainOnClose(app);
	app.setErrorHandler(answerError);
	app.setNotFoundHandler(answerUnknownPath);

	app.get('/health', async () => {
		await database.knex.raw('select 1');
		return { status: 'ok' };
	});
	for (const routes of [authRoutes, accountRoutes, backupRoutes]) app.register(routes, context);
	return app;
}
