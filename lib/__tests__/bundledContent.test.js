import articles from '../../assets/articles.json';
import doseMethod from '../../assets/dose-method.json';
import { TYPE_LABELS } from '../../constants/exams.js';

test('the articles are the five exam types, then five questions', () => {
	const titlesOf = (wanted) =>
		articles.filter(({ category }) => category === wanted).map(({ title }) => title);
	expect(titlesOf('EXAM_TYPE')).toEqual(Object.values(TYPE_LABELS));
	expect(titlesOf('FAQ')).toEqual(articles.slice(5).map(({ title }) => title));
	expect(new Set(articles.map(({ id }) => id)).size).toBe(10);
});

test.each(articles)('"$title" opens with a plain teaser and needs no network', ({ body }) => {
	const [teaser, ...rest] = body.split('\n\n');
	expect(teaser).toMatch(/^[^.*]{10,80}\.$/);
	expect(rest.length).toBeGreaterThan(0);
	expect(body).not.toMatch(/\]\(|https?:|</);
});

test.each(['steps', 'limits'])('the dose method gives its %s as sentences', (part) => {
	expect(doseMethod[part].length).toBeGreaterThan(0);
	for (const sentence of doseMethod[part]) expect(sentence).toMatch(/^[A-Z].*\.$/);
});
