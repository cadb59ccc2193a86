import { Stack, useLocalSearchParams } from 'expo-router';

import { lateView } from '@/components/lateView';

const PhotoViewer = lateView('PhotoViewer');

// On iOS, swiping back would take over a drag across the zoomed photo.
const OPTIONS = { gestureEnabled: false };

export default function PhotoRoute() {
	const { id } = useLocalSearchParams();
	return (
		<>
			<Stack.Screen options={OPTIONS} />
			<PhotoViewer id={id} />
		</>
	);
}
