import { useState } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { COLORS } from '@/constants/theme';
import { dayParts, formatDay, MONTH_NAMES, toDay, yearOf } from '@/lib/dates';

import { IconButton } from './button';
import { BackIcon, ForwardIcon } from './icons';
import { Text } from './text';
import { Touchable } from './touchable';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

const THEME = {
	calendarBackground: 'transparent',
	weekVerticalMargin: 0,
	'stylesheet.calendar.main': { container: {} },
};

const NoHeader = () => null;

const range = (first, last, step = 1) =>
	Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);

const decadeOf = (year) => year - (year % 10);

// Months are counted from year 0, so that stepping and comparing them is plain arithmetic.
function monthOf(day) {
	const [year, month] = dayParts(day);
	return year * 12 + month - 1;
}

function Cell({ label, name, selected, className, ...props }) {
	return (
		<Touchable
			aria-label={name}
			className={[
				'items-center justify-center rounded-card',
				selected && 'bg-primary-fill',
				className,
			]}
			{...props}
		>
			<Text maxFontSizeMultiplier={1.5} className="text-[16px] leading-[24px]">
				{label}
			</Text>
		</Touchable>
	);
}

function Day({ date, state, marking, onPress }) {
	return (
		<Cell
			label={date.day}
			name={formatDay(date.dateString)}
			selected={marking?.selected}
			disabled={state === 'disabled'}
			onPress={() => onPress(date)}
			className="w-full"
		/>
	);
}

function Grid({ values, labelOf = String, selected, onPick }) {
	return (
		<View className="flex-row flex-wrap">
			{values.map((value) => (
				<Cell
					key={value}
					label={labelOf(value)}
					selected={value === selected}
					onPress={() => onPick(value)}
					className="w-1/3"
				/>
			))}
		</View>
	);
}

/** Picks a day. Its title opens decades, then years, then months: any day is five taps away. */
export function DayCalendar({ value, earliest, latest, onPick }) {
	const [first, last] = [monthOf(earliest), monthOf(latest)];
	const [shown, setShown] = useState(monthOf(value ?? latest));
	const [level, setLevel] = useState('days');
	const year = Math.floor(shown / 12);
	const nameOf = (month) => MONTH_NAMES[month % 12];

	function show(month, nextLevel) {
		setShown(Math.min(Math.max(month, first), last));
		setLevel(nextLevel);
	}
	const showYear = (next, nextLevel) => show(next * 12 + (shown % 12), nextLevel);

	const levels = {
		decades: () => (
			<Grid
				values={range(decadeOf(yearOf(earliest)), decadeOf(yearOf(latest)), 10)}
				labelOf={(decade) => `${decade}s`}
				selected={decadeOf(year)}
				onPick={(decade) => showYear(decade, 'years')}
			/>
		),
		years: () => (
			<Grid
				values={range(
					Math.max(decadeOf(year), yearOf(earliest)),
					Math.min(decadeOf(year) + 9, yearOf(latest)),
				)}
				onPick={(next) => showYear(next, 'months')}
			/>
		),
		months: () => (
			<Grid
				values={range(Math.max(year * 12, first), Math.min(year * 12 + 11, last))}
				labelOf={nameOf}
				onPick={(month) => show(month, 'days')}
			/>
		),
		days: () => (
			<>
				<View aria-hidden className="flex-row py-1">
					{WEEKDAYS.map((weekday) => (
						<Text
							key={weekday}
							variant="badge"
							maxFontSizeMultiplier={1.5}
							className="flex-1 text-center text-muted"
						>
							{weekday}
						</Text>
					))}
				</View>
				<Calendar
					key={shown}
					initialDate={toDay(year, (shown % 12) + 1, 1)}
					minDate={earliest}
					maxDate={latest}
					firstDay={1}
					hideExtraDays
					markedDates={value ? { [value]: { selected: true } } : {}}
					onDayPress={({ dateString }) => onPick(dateString)}
					customHeader={NoHeader}
					dayComponent={Day}
					theme={THEME}
				/>
			</>
		),
	};

	const title = (label, name, nextLevel) => (
		<Touchable
			aria-label={`${name}: ${label}`}
			aria-expanded={level === nextLevel}
			onPress={() => setLevel(level === nextLevel ? 'days' : nextLevel)}
			className="justify-center px-2"
		>
			<Text variant="title" style={{ color: COLORS.primary }}>
				{label}
			</Text>
		</Touchable>
	);

	return (
		// Wider than the form, so that seven days of 44 fit on the narrowest phone.
		<View role="group" aria-label="Calendar" className="-mx-4 rounded-card bg-card py-1">
			<View className="flex-row items-center">
				<IconButton
					label="Previous month"
					icon={BackIcon}
					disabled={shown <= first}
					onPress={() => show(shown - 1, 'days')}
				/>
				<View className="flex-1 flex-row flex-wrap justify-center">
					{title(nameOf(shown), 'Month', 'months')}
					{title(year, 'Year', 'decades')}
				</View>
				<IconButton
					label="Next month"
					icon={ForwardIcon}
					disabled={shown >= last}
					onPress={() => show(shown + 1, 'days')}
				/>
			</View>
			{levels[level]()}
		</View>
	);
}
