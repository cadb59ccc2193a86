import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export default function ShareProgress({ percent }) {
	return (
		<View
			accessible
			role="progressbar"
			aria-label="Building the archive"
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="gap-2"
		>
			<View className="h-1.5 overflow-hidden rounded-full bg-border">
				<View className="h-full bg-primary-fill" style={{ width: `${percent}%` }} />
			</View>
			<Text variant="secondary">{`Building the archive: ${percent}%`}</Text>
		</View>
	);
}
