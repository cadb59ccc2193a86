import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ADD_BUTTON_CLEARANCE } from '@/components/ui/add-button';
import { KEYBOARD_SCROLL_PROPS } from '@/components/ui/screen';
import { ReadFailure } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useExamList } from '@/hooks/useHistory';
import { yearOf } from '@/lib/dates';
import { NO_FILTERS } from '@/lib/examFilters';
import { isRepeated } from '@/lib/repetition';

import ExamFilters from './ExamFilters';
import ExamRow from './ExamRow';
import Overview from './Overview';

const keyOf = ({ exam }) => exam.id;

const rowsOf = (exams = [], repeats) =>
	exams.map((exam, index) => ({
		exam,
		repeated: isRepeated(exam, repeats),
		startsYear: index === 0 || yearOf(exam.date) !== yearOf(exams[index - 1].date),
	}));

// The list's own onEndReached stays silent when two results happen to be equally tall.
function WhenDrawn({ action }) {
	useEffect(() => {
		action();
	}, [action]);
	return null;
}

function ListEnd({ error, count, onRetry }) {
	if (error) return <ReadFailure error={error} onRetry={onRetry} />;
	return count === 0 ? (
		<Text className="p-6 text-center text-muted">No exam matches. Try fewer filters.</Text>
	) : null;
}

/** The overview, the filters and the exams, as one list that draws only the rows near the screen. */
export default function HistoryList({ profileId, ...overview }) {
	const { repeats, lifetime } = overview.summary;
	const [filters, setFilters] = useState(NO_FILTERS);
	const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useExamList(
		profileId,
		filters,
	);
	const rows = useMemo(() => rowsOf(data?.exams, repeats), [data, repeats]);
	const lastBeforeMore = hasNextPage && !isFetching && !error ? rows.length - 1 : -1;
	const renderRow = useCallback(
		({ item, index }) => (
			<>
				<ExamRow {...item} />
				{index === lastBeforeMore ? <WhenDrawn action={fetchNextPage} /> : null}
			</>
		),
		[lastBeforeMore, fetchNextPage],
	);

	// The filters and rows start below a phone's screen, so the overview is painted before them.
	const listDrawn = useDeferredValue(true, false);
	const list = useRef(null);
	const filtersTop = useRef(0);
	const [leastHeight, setLeastHeight] = useState(0);
	const { height: screenHeight } = useWindowDimensions();
	const { bottom } = useSafeAreaInsets();

	function measureOverview({ nativeEvent: { layout } }) {
		// A screen behind another has no height on the web, and must keep its scroll position.
		if (layout.height === 0) return;
		filtersTop.current = layout.height;
		// Room for the filters to stay at the top, however few exams match.
		setLeastHeight(layout.height + screenHeight);
	}

	const showList = useCallback(
		() => list.current.scrollToOffset({ offset: filtersTop.current }),
		[],
	);
	const change = useCallback((changed) => setFilters((before) => ({ ...before, ...changed })), []);
	const listOnly = useCallback(
		(only) => {
			setFilters({ ...NO_FILTERS, ...only });
			showList();
		},
		[showList],
	);

	const header = (
		<>
			<View onLayout={measureOverview}>
				<Overview {...overview} onFilter={listOnly} />
			</View>
			{listDrawn ? (
				<ExamFilters
					filters={filters}
					onChange={change}
					onSearchFocus={showList}
					count={data?.count}
					total={lifetime.count}
				/>
			) : null}
		</>
	);

	return (
		<FlatList
			ref={list}
			data={listDrawn ? rows : []}
			keyExtractor={keyOf}
			renderItem={renderRow}
			strictMode
			ListHeaderComponent={header}
			ListFooterComponent={<ListEnd error={error} count={data?.count} onRetry={refetch} />}
			initialNumToRender={1}
			maxToRenderPerBatch={5}
			windowSize={5}
			// On Android this would drop the focus of the search box when the list changes under it.
			removeClippedSubviews={false}
			contentContainerStyle={{
				minHeight: leastHeight,
				paddingBottom: ADD_BUTTON_CLEARANCE + bottom,
			}}
			{...KEYBOARD_SCROLL_PROPS}
		/>
	);
}
