// Random histories for property tests, and a brute-force reading of the rules to check them by.
import Decimal from 'decimal.js';
import fc from 'fast-check';

export const TODAY = '2027-01-06';

const dayBefore = (daysAgo) => new Date(Date.UTC(2027, 0, 6 - daysAgo)).toISOString().slice(0, 10);

// Few kinds and ages near the window's edges, so that repeats and near misses are common.
const anyExam = fc
	.record({
		daysAgo: fc.oneof(fc.nat(1500), fc.constantFrom(0, 363, 364, 365, 728, 729, 730)),
		type: fc.constantFrom('XR', 'CT', 'MRI'),
		zone: fc.constantFrom('THORAX', 'UPPER_LIMB'),
		millionths: fc.option(fc.nat(100_000_000)),
	})
	.map(({ millionths, ...exam }) => ({
		...exam,
		date: dayBefore(exam.daysAgo),
		doseMode: millionths === null ? 'NONE' : 'EFFECTIVE',
		doseInput: millionths === null ? null : new Decimal(millionths).dividedBy(1e6).toFixed(),
	}));

export const anyHistory = fc.array(anyExam, { maxLength: 25, size: 'max' });

/** The exams in the 365 days that end `end` days ago. */
export const windowOf = (exams, end) =>
	exams.filter(({ daysAgo }) => daysAgo >= end && daysAgo <= end + 364);

export function bruteTotal(exams) {
	const unitsOf = (some) =>
		Decimal.sum(0, ...some.map(({ doseMSv }) => doseMSv))
			.times(10000)
			.toNumber();
	return {
		count: exams.length,
		units: unitsOf(exams),
		estimatedUnits: unitsOf(exams.filter(({ doseSource }) => doseSource === 'ESTIMATED')),
	};
}
