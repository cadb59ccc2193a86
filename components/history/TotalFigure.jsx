import { View } from 'react-native';

import DoseFigure from '@/components/exams/DoseFigure';
import { Text } from '@/components/ui/text';
import { classNames } from '@/lib/classNames';
import { estimatedPart, formatUnits } from '@/lib/totals';

/** A total under its label, with how much of it is estimated. Two sit side by side if they fit. */
export default function TotalFigure({ label, total, variant, className, children, ...props }) {
	const part = estimatedPart(total);
	return (
		<View className={classNames('max-w-full grow basis-[8rem]', className)} {...props}>
			<Text variant="label">{label}</Text>
			<DoseFigure
				figure={formatUnits(total.units)}
				estimated={total.estimatedUnits > 0}
				variant={variant}
			/>
			{part ? <Text variant="secondary">{part}</Text> : null}
			{children}
		</View>
	);
}
