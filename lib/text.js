// Letters with a stroke, and ligatures, have no accent for Unicode to split off.
const PLAIN_LETTERS = {
	ß: 'ss',
	æ: 'ae',
	œ: 'oe',
	ø: 'o',
	ł: 'l',
	đ: 'd',
	ı: 'i',
	ς: 'σ',
	'’': "'",
};

/** Text as searches compare it: without case or accents. */
export const foldText = (text) =>
	text
		.normalize('NFKD')
		.toLowerCase()
		.replace(/[\u0300-\u036f]/g, '')
		.replace(/[ßæœøłđıς’]/g, (letter) => PLAIN_LETTERS[letter]);

export const searchWords = (text) => foldText(text).split(/\s+/).filter(Boolean);

export const withThousands = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 exam", "1,200 exams" */
export const countOf = (count, noun) => `${withThousands(count)} ${noun}${count === 1 ? '' : 's'}`;
