import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { progressWording } from '@/lib/backupWording';

export default function BackupProgress({ progress }) {
	const wording = progressWording(progress);
	if (!progress.total) return <Text variant="secondary">{wording}</Text>;
	const percent = Math.floor((100 * progress.done) / progress.total);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={wording}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="gap-2"
		>
			<Text variant="secondary">{wording}</Text>
			<View className="h-1.5 overflow-hidden rounded-full bg-border">
				<View className="h-full bg-primary" style={{ width: `${percent}%` }} />
			</View>
		</View>
	);
}
