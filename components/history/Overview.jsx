import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import BenefitNote from '@/components/exams/BenefitNote';
import TypeIcon from '@/components/exams/TypeIcon';
import { MenuRow } from '@/components/ui/menu-row';
import { Text } from '@/components/ui/text';
import { examTitle, whenAndWhere } from '@/lib/examLabels';
import { countOf } from '@/lib/text';

import CountsPanel from './CountsPanel';
import RepeatsPanel from './RepeatsPanel';
import TotalFigure from './TotalFigure';
import YearChart from './YearChart';

function Total({ label, total }) {
	return (
		<TotalFigure
			role="group"
			aria-label={label}
			label={label}
			total={total}
			variant="total"
			className="rounded-panel border border-border bg-card px-4 py-3"
		>
			<Text variant="secondary">{countOf(total.count, 'exam')}</Text>
		</TotalFigure>
	);
}

/** A history at a glance. `onFilter` gets the filters that list what was tapped. */
function Overview({ summary, latestExam, adultFactors, onFilter }) {
	const { recent, lifetime, repeats, years, byType, byZone } = summary;
	return (
		<View className="gap-4 p-4">
			<View className="gap-3">
				<View className="flex-row flex-wrap gap-3">
					<Total label="Last 12 months" total={recent} />
					<Total label="Lifetime" total={lifetime} />
				</View>
				<BenefitNote adultFactors={adultFactors} />
			</View>
			{latestExam ? (
				<>
					<MenuRow
						title={`Latest: ${examTitle(latestExam)}`}
						detail={whenAndWhere(latestExam)}
						leading={<TypeIcon type={latestExam.type} />}
						onPress={() => router.navigate(`/exam/${latestExam.id}`)}
					/>
					{repeats.length > 0 ? <RepeatsPanel repeats={repeats} onFilter={onFilter} /> : null}
					<YearChart years={years} onFilter={onFilter} />
					<CountsPanel byType={byType} byZone={byZone} onFilter={onFilter} />
				</>
			) : null}
		</View>
	);
}

export default memo(Overview);
