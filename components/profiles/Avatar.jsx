import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export default function Avatar({ profile: { name, color } }) {
	const [initial] = name;
	return (
		<View
			aria-hidden
			className="h-10 w-10 items-center justify-center rounded-full"
			style={{ backgroundColor: color }}
		>
			<Text
				allowFontScaling={false}
				className="font-semibold text-[18px] leading-[24px] text-background"
			>
				{initial.toUpperCase()}
			</Text>
		</View>
	);
}
