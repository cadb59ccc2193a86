import { router } from 'expo-router';
import MissingIcon from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';

import { WarningIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PHOTO_KIND_LABELS } from '@/constants/exams';
import { COLORS } from '@/constants/theme';

import PhotoImage from './PhotoImage';

export default function PhotoTile({ photo, number }) {
	const kind = PHOTO_KIND_LABELS[photo.kind];
	return (
		<View className="w-1/3 p-1">
			<Touchable
				aria-label={`Photo ${number}`}
				accessibilityHint={kind}
				onPress={() => router.navigate(`/photo/${photo.id}`)}
				className="aspect-square items-center justify-center overflow-hidden rounded-panel bg-background"
			>
				{photo.uri ? (
					// A report is known by its heading.
					<PhotoImage
						uri={photo.uri}
						contentPosition={photo.kind === 'REPORT' ? 'top' : 'center'}
					/>
				) : (
					<MissingIcon size={24} color={COLORS.muted} />
				)}
			</Touchable>
			<View className="flex-row items-center justify-center gap-1 pt-1">
				<Text variant="badge" className="shrink text-muted">
					{kind}
				</Text>
				{photo.uploadState === 'FAILED' ? (
					<View accessible role="img" aria-label={`Backup failed for photo ${number}`}>
						<WarningIcon size={14} color={COLORS.destructive} />
					</View>
				) : null}
			</View>
		</View>
	);
}
