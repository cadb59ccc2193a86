import { useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ADD_BUTTON_CLEARANCE } from '@/components/ui/add-button';
import { KEYBOARD_SCROLL_PROPS } from '@/components/ui/screen';
import { ReadFailure } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useExamList } from '@/hooks/useHistory';
import { yearOf } from '@/lib/dates';
import { isFiltered, NO_FILTERS } from '@/lib/examFilters';
import { isRepeated } from '@/lib/repetition';

import ExamFilters from './ExamFilters';
import ExamRow from './ExamRow';
import Overview from './Overview';

/** The overview, the filters and the exams, as one list that draws only the rows near the screen. */
export default function HistoryList({ profileId, ...overview }) {
	const [filters, setFilters] = useState(NO_FILTERS);
	const matches = useExamList(profileId, filters);
	const { exams = [], count } = matches.data ?? {};
	const { repeats, lifetime } = overview.summary;

	const list = useRef(null);
	const [overviewHeight, setOverviewHeight] = useState(0);
	const { height: screenHeight } = useWindowDimensions();
	const { bottom } = useSafeAreaInsets();

	const showList = useCallback(
		() => list.current.scrollToOffset({ offset: overviewHeight }),
		[overviewHeight],
	);
	const listOnly = useCallback(
		(only) => {
			setFilters({ ...NO_FILTERS, ...only });
			showList();
		},
		[showList],
	);

	const rows = useMemo(
		() =>
			exams.map((exam, index) => ({
				exam,
				repeated: isRepeated(exam, repeats),
				startsYear: index === 0 || yearOf(exam.date) !== yearOf(exams[index - 1].date),
			})),
		[exams, repeats],
	);

	const header = (
		<>
			<View onLayout={({ nativeEvent }) => setOverviewHeight(nativeEvent.layout.height)}>
				<Overview {...overview} onFilter={listOnly} />
			</View>
			<ExamFilters
				filters={filters}
				onChange={(changed) => setFilters({ ...filters, ...changed })}
				onSearchFocus={showList}
				count={count}
				total={lifetime.count}
			/>
		</>
	);

	return (
		<FlatList
			ref={list}
			data={rows}
			keyExtractor={({ exam }) => exam.id}
			renderItem={({ item }) => <ExamRow {...item} />}
			ListHeaderComponent={header}
			ListFooterComponent={
				matches.isError ? (
					<ReadFailure error={matches.error} onRetry={matches.refetch} />
				) : count === 0 && isFiltered(filters) ? (
					<Text className="p-6 text-center text-muted">No exam matches. Try fewer filters.</Text>
				) : null
			}
			onEndReached={() => matches.hasNextPage && !matches.isFetching && matches.fetchNextPage()}
			initialNumToRender={2}
			maxToRenderPerBatch={5}
			windowSize={5}
			// Room for the filters to stay at the top, however few exams match.
			contentContainerStyle={{
				minHeight: overviewHeight + screenHeight,
				paddingBottom: ADD_BUTTON_CLEARANCE + bottom,
			}}
			{...KEYBOARD_SCROLL_PROPS}
		/>
	);
}
