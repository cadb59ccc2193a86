// Field rules shared by the forms, the phone's database and the server.
import { z } from 'zod/v3';

import { TEXT_LIMITS } from '../constants/limits.js';
import { EARLIEST_BIRTH_DATE } from '../constants/profiles.js';
import { isRealDay } from '../lib/dates.js';

export const idField = z
	.string()
	.uuid()
	.regex(/^[^A-F]*$/, 'Use lower case');

export const dayField = z
	.string()
	.refine((day) => isRealDay(day) && day >= EARLIEST_BIRTH_DATE, 'Not a day from 1900 on');

/** Always with milliseconds and in UTC, so that two of them compare as text. */
export const momentField = z.string().datetime({ precision: 3 });

/** Counted in code points, so that an emoji is not counted twice. */
export const limitedText = (field) =>
	z.string().refine(
		(text) => text.length <= TEXT_LIMITS[field] * 2 && [...text].length <= TEXT_LIMITS[field],
		(text) => ({
			message: `Use at most ${TEXT_LIMITS[field]} characters. This has ${[...text].length}.`,
		}),
	);

/** Typed text as it is stored: composed, trimmed and without control characters. */
export const typedText = z.string().transform((text) =>
	text
		.normalize()
		.replace(/\r\n?/g, '\n')
		.replace(/[^\P{Cc}\n\t]/gu, '')
		.trim(),
);

export const optionalTypedText = (field) =>
	typedText.pipe(limitedText(field)).transform((text) => text || null);

export const stampFields = {
	id: idField,
	createdAt: momentField,
	updatedAt: momentField,
	deletedAt: z.null(),
};

/** What is left of a deleted profile or exam. */
export const tombstoneSchema = z.object({
	id: idField,
	updatedAt: momentField,
	deletedAt: momentField,
});
