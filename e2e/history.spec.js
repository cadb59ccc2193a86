import { PATIENT, seededExams } from '../bench/histories.js';
import { ZONES } from '../constants/exams.js';
import { daysAgo } from '../testing/samples.js';
import { expect, test } from './support/test.js';

const rows = (page) =>
	page.getByRole('button', { name: /, \d+ \w{3} \d{4}, .*mSv, (calc|estim|non-)/ });

async function scrollUntil(page, target) {
	await page.mouse.move(195, 500);
	await expect(async () => {
		await page.mouse.wheel(0, 1200);
		// Retried together, since a row that was drawn may be dropped while the list still moves.
		await expect(target).toBeAttached({ timeout: 100 });
		await target.scrollIntoViewIfNeeded({ timeout: 2000 });
		await expect(target).toBeInViewport({ timeout: 500 });
	}).toPass({ intervals: [0] });
}

test('a repeat lists its own exams, with their facilities, and marks them', async ({
	app,
	page,
}) => {
	const recent = [20, 190, 350].map((days) => ({
		date: daysAgo(days),
		facility: `Clinic ${days}`,
	}));
	await app.startWith({}, [...recent, { date: '2018-01-01' }, { type: 'US' }]);
	await app.group('Repeated exams').getByRole('button').click();
	await expect(app.text('3 of 5 exams')).toBeInViewport();
	await expect(rows(page)).toHaveText([
		/Clinic 20.*repeated/,
		/Clinic 190.*repeated/,
		/Clinic 350.*repeated/,
	]);

	await app.tap(/^Remove the filter/);
	await expect(rows(page)).toHaveCount(4);
	await expect(rows(page).last()).not.toContainText('repeated');
});

test('many repeats stay compact, current ones first', async ({ app }) => {
	const thrice = (values) => [values, values, values];
	await app.startWith(
		{},
		ZONES.flatMap((zone) => thrice({ zone, date: zone === 'NECK' ? daysAgo(1) : '2019-05-01' })),
	);
	const repeats = app.group('Repeated exams').getByRole('button', { name: /3 times/ });
	await expect(repeats).toHaveText([/Neck3 times in the last/, /Earlier: 3 times/]);
	await app.tap('Show all 6 repeats');
	await expect(repeats).toHaveCount(6);
});

test('the chart has a text for each year, and a year or a count filters the list', async ({
	app,
	page,
}) => {
	const year = new Date().getFullYear();
	await app.startWith(PATIENT, [
		{ date: `${year - 1}-02-01`, type: 'CT', doseMode: 'EFFECTIVE', doseInput: '30' },
		{ date: `${year - 3}-02-01`, zone: 'UPPER_LIMB' },
		{ date: `${year - 8}-02-01`, type: 'CT' },
	]);
	await expect(app.button(`${year}: no exams`)).toBeVisible();
	await expect(app.button(`${year - 3}: 1 exam, <0.01 mSv (all estimated)`)).toBeVisible();
	await app.tap('Earlier years');
	await app.tap(`${year - 8}: 1 exam, about 7.00 mSv (all estimated)`);
	await expect(rows(page)).toHaveText([new RegExp(`1 Feb ${year - 8}`)]);
	await app.tap('Upper limb: 1 exam');
	await expect(rows(page)).toHaveText([/Upper limb/]);
	await app.tap('Clear filters');
	await expect(rows(page)).toHaveCount(3);
});

test('the 12-month total moves on at midnight', async ({ app, page }) => {
	await page.clock.install({ time: new Date(2027, 0, 6, 23, 50) });
	await app.startWith({}, [{ date: '2026-01-07', type: 'CT' }]);
	await expect(app.group('Last 12 months')).toContainText('7.00 mSv');
	await page.clock.fastForward('11:00');
	await expect(app.group('Last 12 months')).toContainText('0.00 mSv');
	await app.tap('Back');
	await expect(app.button(/^Lena/)).toHaveAccessibleName(/Last 12 months 0\.00 mSv/);
});

test('filters and scroll position survive a visit to an exam', async ({ app, page }) => {
	await app.startWith(PATIENT, [
		...seededExams(300),
		{ type: 'CT', date: '2008-06-01', reason: 'The one' },
	]);
	await app.pick('Filter by type', 'CT scan');
	const target = app.button(/^CT.*The one/);
	await scrollUntil(page, target);
	await target.hover();
	const before = await target.boundingBox();

	await target.click();
	await app.tap('Edit exam');
	await app.fill('Notes', 'Seen');
	await app.saveExam();
	await app.tap('Back');
	await expect.poll(() => target.boundingBox()).toEqual(before);
	await expect(app.control('combobox', 'Filter by type')).toHaveText('CT scan');
});

test('every exam is listed after each change of filter', async ({ app, page }) => {
	const twelve = (type) =>
		Array.from({ length: 12 }, (_, index) => ({ type, date: `${2000 + index}-01-01` }));
	await app.startWith(PATIENT, [...twelve('CT'), ...twelve('MRI')]);
	for (const type of ['CT scan', 'MRI', 'CT scan']) {
		await app.tap(`${type}: 12 exams`);
		await expect(app.text('12 of 24 exams')).toBeInViewport();
		await scrollUntil(page, app.button(new RegExp(`^${type}, Thorax, 1 Jan 2000`)));
	}
});

test('a long list reaches its oldest exam with few rows drawn, clear of the add button', async ({
	app,
	page,
}) => {
	await app.startWith(PATIENT, [...seededExams(300), { date: '1950-01-01' }]);
	const oldest = app.button(/1 Jan 1950/);
	await scrollUntil(page, oldest);
	await page.mouse.wheel(0, 2000);
	const addButton = await app.button('Add exam').boundingBox();
	await expect
		.poll(async () => {
			const { y, height } = await oldest.boundingBox();
			return y + height;
		})
		.toBeLessThan(addButton.y);
	expect(await rows(page).count()).toBeLessThan(50);
});
