import { formatAge } from '../age';
import {
	daysBetween,
	formatDay,
	formatDayInFull,
	isRealDay,
	localDay,
	shiftDay,
	windowStart,
} from '../dates';

test.each([0, 12, 23])('today is the device’s day at hour %i', (hour) => {
	expect(localDay(new Date(2027, 0, 6, hour, 30))).toBe('2027-01-06');
});

test('a day is shown as it is stored', () => {
	expect(formatDay('2021-03-01')).toBe('1 Mar 2021');
	expect(formatDayInFull('1941-03-07')).toBe('Friday 7 March 1941');
});

test('days are counted across clock changes and a day that one time zone skipped', () => {
	expect(daysBetween('2026-03-07', '2026-03-09')).toBe(2);
	expect(shiftDay('2026-11-02', -2)).toBe('2026-10-31');
	expect(shiftDay('1994-12-30', 1)).toBe('1994-12-31');
});

test('a window is 365 days with both ends included', () => {
	expect(windowStart('2027-01-06')).toBe('2026-01-07');
	expect(windowStart('2024-03-01')).toBe('2023-03-03');
});

test.each([
	['2024-02-29', true],
	['2023-02-29', false],
	['2023-13-01', false],
	['2023-1-1', false],
])('%s is a real day: %s', (day, real) => {
	expect(isRealDay(day)).toBe(real);
});

test.each([
	['2027-01-06', '2027-01-06', 'under 1 month'],
	['2026-12-06', '2027-01-06', '1 month'],
	['2025-01-07', '2027-01-06', '23 months'],
	['2025-01-06', '2027-01-06', '2 years'],
	['2016-02-29', '2027-02-28', '10 years'],
	['2016-02-29', '2027-03-01', '11 years'],
])('born on %s, on %s the age is %s', (birthDate, day, age) => {
	expect(formatAge(birthDate, day)).toBe(age);
});
