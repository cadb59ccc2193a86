import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/theme';

import { AddIcon } from './icons';
import { Touchable } from './touchable';

const SIZE = 56;
const BOTTOM = 24;

/** The room that a list leaves at its end, so that the button covers no row. */
export const ADD_BUTTON_CLEARANCE = SIZE + BOTTOM + 16;

export function AddButton({ label, onPress, aboveTabs = false }) {
	const insets = useSafeAreaInsets();
	return (
		<Touchable
			aria-label={label}
			onPress={onPress}
			className="absolute right-5 z-10 items-center justify-center rounded-full bg-primary-fill"
			style={{
				width: SIZE,
				height: SIZE,
				bottom: BOTTOM + (aboveTabs ? 0 : insets.bottom),
				boxShadow: `0 3px 8px ${COLORS.scrim}66`,
			}}
		>
			<AddIcon size={28} strokeWidth={2.5} color={COLORS.foreground} />
		</Touchable>
	);
}
