// Values for tests and benchmarks. Plain JavaScript that Node runs as it is.
import { localDay, shiftDay } from '../lib/dates.js';

export const daysAgo = (days) => shiftDay(localDay(), -days);

export const samplePerson = (values) => ({
	name: 'Lena',
	birthDate: '2015-03-04',
	sex: null,
	color: '#64B5FF',
	...values,
});

export const sampleExam = (values) => ({
	date: daysAgo(10),
	type: 'XR',
	zone: 'THORAX',
	facility: null,
	reason: null,
	notes: null,
	doseMode: 'NONE',
	doseInput: null,
	...values,
});
