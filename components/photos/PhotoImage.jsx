import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent. Never cached, so that no copy outlives a deleted photo. */
export default function PhotoImage({ uri, ...props }) {
	return (
		<Image
			source={{ uri }}
			cachePolicy="none"
			accessibilityLabel=""
			draggable={false}
			style={StyleSheet.absoluteFill}
			{...props}
		/>
	);
}
