import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { COLORS } from '@/constants/theme';

const BAR_WIDTH = 26;

// Dark against pale, so that the two parts differ by more than hue.
export const BAR_COLORS = { calculated: COLORS['primary-fill'], estimated: COLORS['primary-soft'] };

function stacksOf({ calculatedHeight, estimatedHeight }) {
	const parts = [
		{ value: calculatedHeight, color: BAR_COLORS.calculated },
		{ value: estimatedHeight, color: BAR_COLORS.estimated },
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
			className="pointer-events-none overflow-hidden border-b border-border"
			style={{ height: height + 1, paddingLeft: gap / 2 }}
		>
			<BarChart
				stackData={bars.map((bar) => ({ stacks: stacksOf(bar) }))}
				height={height}
				maxValue={height}
				noOfSections={1}
				width={columnWidth * bars.length}
				barWidth={BAR_WIDTH}
				spacing={gap}
				initialSpacing={0}
				endSpacing={0}
				yAxisExtraHeight={0}
				yAxisLabelWidth={0}
				yAxisThickness={0}
				xAxisThickness={0}
				hideAxesAndRules
				animationDuration={0}
				hideYAxisText
				disablePress
				disableScroll
			/>
		</View>
	);
}
