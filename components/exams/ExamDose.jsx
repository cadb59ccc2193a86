import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { DOSE_SOURCE_LABELS } from '@/constants/exams';
import { formatDose } from '@/lib/dose';

import DoseFigure from './DoseFigure';

/** One exam's dose with its source badge. */
export default function ExamDose({ exam: { doseMSv, doseSource }, variant }) {
	return (
		<View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
			<DoseFigure
				figure={formatDose(doseMSv)}
				estimated={doseSource === 'ESTIMATED'}
				variant={variant}
			/>
			<Badge label={DOSE_SOURCE_LABELS[doseSource]} />
		</View>
	);
}
