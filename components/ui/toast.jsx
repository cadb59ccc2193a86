import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { ADD_BUTTON_CLEARANCE } from './add-button';
import { Text } from './text';

const TAB_BAR_HEIGHT = 56;

const config = {
	success: ({ text1, isVisible }) =>
		isVisible ? (
			<View
				role="status"
				aria-live="polite"
				style={{ pointerEvents: 'none' }}
				className="mx-4 rounded-card bg-border px-4 py-3"
			>
				<Text className="font-medium text-sm">{text1}</Text>
			</View>
		) : null,
};

/** A passing confirmation. On iOS a sheet would cover it, so sheets use a Notice. */
export const showToast = (message) => Toast.show({ text1: message });

export function ToastHost() {
	const { bottom } = useSafeAreaInsets();
	return (
		<View className="pointer-events-none absolute inset-0 overflow-hidden">
			<Toast
				config={config}
				position="bottom"
				bottomOffset={bottom + TAB_BAR_HEIGHT + ADD_BUTTON_CLEARANCE}
				visibilityTime={2500}
				swipeable={false}
			/>
		</View>
	);
}
