import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { InfoIcon } from './icons';
import { Text } from './text';

// A browser reads out alerts and live regions as they appear. A phone has to be told.
function useAnnouncement(message) {
	useEffect(() => {
		if (message && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
}

/** Draws nothing when there is no message. */
export function ErrorText({ children: message, className }) {
	useAnnouncement(message);
	if (!message) return null;
	return (
		<Text role="alert" className={['text-sm text-destructive', className]}>
			{message}
		</Text>
	);
}

/** Something worth knowing that blocks nothing. `children` are the actions that it offers. */
export function Notice({ message, icon: Icon = InfoIcon, children }) {
	useAnnouncement(message);
	return (
		<View role="status" className="gap-2 rounded-card bg-primary-wash p-3">
			<View className="flex-row gap-2">
				<Icon size={20} color={COLORS['primary-soft']} />
				<Text className="flex-1 text-sm">{message}</Text>
			</View>
			{children}
		</View>
	);
}
