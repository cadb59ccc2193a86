import { Pressable } from 'react-native';

import { pressOnSpace } from '@/device/keys';
import { classNames } from '@/lib/classNames';

/** The base of every control: large enough for a thumb, and dimmed while it is pressed. */
export function Touchable({ role = 'button', className, ...props }) {
	return (
		<Pressable
			role={role}
			className={classNames(
				'min-h-11 min-w-11 active:opacity-60',
				props.disabled && 'opacity-40',
				className,
			)}
			{...(role !== 'button' && pressOnSpace(props.onPress))}
			{...props}
		/>
	);
}
