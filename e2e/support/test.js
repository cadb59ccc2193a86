import { test as base, expect } from '@playwright/test';

import { driveApp } from './app.js';

/** Gives each test `app`, and fails it if the page throws. */
export const test = base.extend({
	app: async ({ page }, provide) => {
		const errors = [];
		page.on('pageerror', (error) => errors.push(error.message));
		await provide(driveApp(page));
		expect(errors).toEqual([]);
	},
});

export { expect };
