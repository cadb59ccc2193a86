import { Switch, View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Text } from './text';
import { Touchable } from './touchable';

/** The whole row is the control, because a switch alone is too small for a thumb. */
export function SwitchRow({ label, value, onChange, disabled }) {
	return (
		<Touchable
			role="switch"
			aria-label={label}
			aria-checked={value}
			disabled={disabled}
			onPress={() => onChange(!value)}
			className="flex-row items-center gap-3"
		>
			<Text className="flex-1 font-medium">{label}</Text>
			<View aria-hidden inert className="pointer-events-none">
				<Switch
					value={value}
					trackColor={{ false: COLORS.muted, true: COLORS['primary-fill'] }}
					thumbColor={COLORS.foreground}
					activeThumbColor={COLORS.foreground}
				/>
			</View>
		</Touchable>
	);
}
