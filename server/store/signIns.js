// A sign-in is alive while its generation is its user's, so one update ends them all. Ended ones
// stay, so that a phone can learn why it is refused and whether its own wipe was done.
import { createHash, randomBytes } from 'node:crypto';

import { Refusal } from '../refusals.js';
import { lockUser } from './users.js';

export const ACCESS_TOKEN_MS = 60 * 60 * 1000;
/** Older ones are kept because the phone may never have received the newer. */
const ACCESS_TOKENS_KEPT = 100;

const newToken = () => randomBytes(32).toString('base64url');
const hashOf = (token) => createHash('sha256').update(token).digest('hex');

const signIns = (knex) =>
	knex('sign_ins').join('users', 'users.id', 'sign_ins.user_id').first({
		refreshHash: 'sign_ins.refresh_hash',
		userId: 'sign_ins.user_id',
		generation: 'sign_ins.generation',
		hasWiped: 'sign_ins.has_wiped',
		userGeneration: 'users.generation',
	});

export const findByRefreshToken = (knex, token) =>
	signIns(knex).where('sign_ins.refresh_hash', hashOf(token));

export const findByAccessToken = (knex, token) =>
	signIns(knex)
		.join('access_tokens', 'access_tokens.refresh_hash', 'sign_ins.refresh_hash')
		.select({ expiresAt: 'access_tokens.expires_at' })
		.where('access_tokens.hash', hashOf(token));

/** Refuses a sign-in that is unknown or ended, or that was found by an expired access token. */
export function requireAlive(signIn, time) {
	if (!signIn) throw new Refusal('signed_out');
	if (signIn.generation !== signIn.userGeneration) throw new Refusal('account_wiped');
	if (time >= Number(signIn.expiresAt ?? Infinity)) throw new Refusal('token_expired');
	return signIn;
}

export const authenticate = async ({ database, now }, accessToken) =>
	requireAlive(await findByAccessToken(database.knex, accessToken), now());

async function issueAccessToken(transaction, refreshHash, time) {
	const token = newToken();
	const tokens = () => transaction('access_tokens').where({ refresh_hash: refreshHash });
	const newest = tokens()
		.select('hash')
		.orderBy('expires_at', 'desc')
		.limit(ACCESS_TOKENS_KEPT - 1);
	await tokens().whereNotIn('hash', newest).delete();
	await transaction('access_tokens').insert({
		hash: hashOf(token),
		refresh_hash: refreshHash,
		expires_at: time + ACCESS_TOKEN_MS,
	});
	return token;
}

export const startSignIn = ({ database, now }, userId) =>
	database.knex.transaction(async (transaction) => {
		const { generation } = await lockUser(transaction, userId);
		const refreshToken = newToken();
		const refreshHash = hashOf(refreshToken);
		await transaction('sign_ins').insert({
			refresh_hash: refreshHash,
			user_id: userId,
			generation,
		});
		const accessToken = await issueAccessToken(transaction, refreshHash, now());
		return { userId, generation, accessToken, refreshToken };
	});

/** The refresh token stays the same: were it rotated, a lost reply would sign the user out. */
export const renewAccess = ({ database, now }, refreshToken) =>
	database.knex.transaction(async (transaction) => {
		const signIn = await findByRefreshToken(transaction, refreshToken).forUpdate('sign_ins');
		return issueAccessToken(transaction, requireAlive(signIn, now()).refreshHash, now());
	});

export const endSignIn = ({ database }, refreshToken) =>
	database
		.knex('sign_ins')
		.where({ refresh_hash: hashOf(refreshToken) })
		.delete();
