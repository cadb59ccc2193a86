import { View } from 'react-native';

import { Text } from './text';

/** `label` is what a screen reader says, and `caption` what is shown. */
export function ProgressBar({ label, caption = label, percent }) {
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="gap-2"
		>
			<Text variant="secondary">{caption}</Text>
			<View className="h-1.5 overflow-hidden rounded-full bg-border">
				<View className="h-full bg-primary" style={{ width: `${percent}%` }} />
			</View>
		</View>
	);
}
