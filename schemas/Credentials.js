import { z } from 'zod/v3';

import { PASSWORD_LENGTH } from '../constants/backup.js';

const LONGEST_EMAIL = 254;
const NOT_AN_EMAIL = 'Enter an email address like name@example.com.';

const email = z
	.string({ message: 'Enter your email address.' })
	.trim()
	.toLowerCase()
	.min(1, 'Enter your email address.')
	.pipe(z.string().max(LONGEST_EMAIL, NOT_AN_EMAIL).pipe(z.string().email(NOT_AN_EMAIL)));

const password = (shortest, tooShort) =>
	z
		.string({ message: 'Enter your password.' })
		.min(shortest, tooShort)
		.max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`);

/** Takes a password of any length, so that a raised minimum locks nobody out. */
export const signInSchema = z.object({ email, password: password(1, 'Enter your password.') });

export const newAccountSchema = z.object({
	email,
	password: password(PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters.`),
});
