import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { COLORS } from '@/constants/theme';

const BAR_WIDTH = 26;

// Solid against outlined, so that the two parts differ by more than colour.
export const BAR_LOOKS = {
	calculated: { color: COLORS.primary, borderColor: COLORS.primary, borderWidth: 1.5 },
	estimated: {
		color: COLORS['primary-wash'],
		borderColor: COLORS['primary-soft'],
		borderWidth: 1.5,
	},
};

function stacksOf({ calculatedHeight, estimatedHeight }) {
	const parts = [
		{ value: calculatedHeight, ...BAR_LOOKS.calculated },
		{ value: estimatedHeight, ...BAR_LOOKS.estimated },
	].filter(({ value }) => value > 0);
	return parts.length > 0 ? parts : [{ value: 0, color: 'transparent' }];
}

/** The bars alone, in pixels. Their labels and taps belong to the columns laid over them. */
export default function YearBars({ bars, columnWidth, height }) {
	const gap = columnWidth - BAR_WIDTH;
	return (
		<View
			aria-hidden
			inert
			className="pointer-events-none overflow-hidden"
			style={{ height: height + 1 }}
		>
			<BarChart
				stackData={bars.map((bar) => ({ stacks: stacksOf(bar) }))}
				height={height}
				maxValue={height}
				noOfSections={1}
				width={columnWidth * bars.length}
				barWidth={BAR_WIDTH}
				spacing={gap}
				initialSpacing={gap / 2}
				endSpacing={0}
				yAxisExtraHeight={0}
				yAxisLabelWidth={0}
				yAxisThickness={0}
				xAxisColor={COLORS.border}
				animationDuration={0}
				hideYAxisText
				hideRules
				disablePress
				disableScroll
			/>
		</View>
	);
}
