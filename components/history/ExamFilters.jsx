import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ClearIcon } from '@/components/ui/icons';
import { optionsOf, Picker } from '@/components/ui/picker';
import { SearchBox } from '@/components/ui/search-box';
import { Heading, Text } from '@/components/ui/text';
import { TYPE_LABELS, ZONE_LABELS } from '@/constants/exams';
import { isFiltered, NO_FILTERS } from '@/lib/examFilters';
import { countOf } from '@/lib/text';

const PICKERS = [
	{
		name: 'type',
		label: 'Filter by type',
		noneLabel: 'All types',
		options: optionsOf(TYPE_LABELS),
	},
	{
		name: 'zone',
		label: 'Filter by zone',
		noneLabel: 'All zones',
		options: optionsOf(ZONE_LABELS),
	},
];

/** The head of the exam list. `onChange` gets the filters that changed. */
export default function ExamFilters({ filters, onChange, onSearchFocus, count, total }) {
	const filtered = isFiltered(filters);
	return (
		<View className="gap-2 px-4">
			<View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
				<View className="flex-row flex-wrap items-baseline gap-x-2">
					<Heading variant="header">Exams</Heading>
					<Text role="status" aria-live="polite" variant="secondary">
						{filtered ? `${count} of ${countOf(total, 'exam')}` : countOf(total, 'exam')}
					</Text>
				</View>
				{filtered ? (
					<Button label="Clear filters" variant="plain" onPress={() => onChange(NO_FILTERS)} />
				) : null}
			</View>
			<SearchBox
				label="Search exams"
				placeholder="Reason, facility or notes"
				value={filters.search}
				onFocus={onSearchFocus}
				onChangeText={(search) => onChange({ search })}
			/>
			<View className="flex-row flex-wrap gap-2">
				{PICKERS.map(({ name, ...picker }) => (
					<View key={name} className="max-w-full grow basis-[10rem]">
						<Picker
							{...picker}
							value={filters[name]}
							onChange={(value) => onChange({ [name]: value })}
						/>
					</View>
				))}
			</View>
			{filters.period ? (
				<ChipRow>
					<Chip
						label={filters.period.label}
						aria-label={`Remove the filter ${filters.period.label}`}
						icon={ClearIcon}
						selected
						onPress={() => onChange({ period: null })}
					/>
				</ChipRow>
			) : null}
		</View>
	);
}
