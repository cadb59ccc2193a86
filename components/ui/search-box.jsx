import { COLORS } from '@/constants/theme';

import { IconButton } from './button';
import { ClearIcon, SearchIcon } from './icons';
import { Input } from './input';

const LONGEST_SEARCH = 200;

export function SearchBox({ label, value, onChangeText, ...props }) {
	const clear = (
		<IconButton
			label="Clear search"
			icon={ClearIcon}
			size={20}
			color={COLORS.muted}
			onPress={() => onChangeText('')}
		/>
	);
	return (
		<Input
			label={label}
			icon={SearchIcon}
			action={value ? clear : null}
			value={value}
			onChangeText={onChangeText}
			maxLength={LONGEST_SEARCH}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			{...props}
		/>
	);
}
