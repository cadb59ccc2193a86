import { View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Text } from './text';
import { Touchable } from './touchable';

/** The router's own bar has a fixed height, which cuts off large text. */
export function TabBar({ state, descriptors, navigation, insets }) {
	return (
		<View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
			<View role="tablist" className="w-full max-w-page flex-row self-center">
				{state.routes.map((route, index) => {
					const { title, tabBarIcon: Icon } = descriptors[route.key].options;
					const selected = index === state.index;
					const color = selected ? COLORS.primary : COLORS.muted;
					return (
						<Touchable
							key={route.key}
							role="tab"
							aria-label={title}
							aria-selected={selected}
							onPress={() => navigation.navigate(route.name)}
							className="flex-1 items-center gap-0.5 py-1.5"
						>
							<Icon size={26} strokeWidth={1.5} color={color} />
							<Text variant="badge" className="max-w-full text-center" style={{ color }}>
								{title}
							</Text>
						</Touchable>
					);
				})}
			</View>
		</View>
	);
}
