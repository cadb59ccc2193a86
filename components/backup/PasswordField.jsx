import ShowIcon from 'lucide-react-native/icons/eye';
import HideIcon from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { IconButton } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';

export default function PasswordField(props) {
	const [shown, setShown] = useState(false);
	return (
		<TextField
			name="password"
			label="Password"
			secureTextEntry={!shown}
			autoCapitalize="none"
			autoComplete="current-password"
			autoCorrect={false}
			action={
				<IconButton
					label={shown ? 'Hide password' : 'Show password'}
					icon={shown ? HideIcon : ShowIcon}
					size={20}
					onPress={() => setShown(!shown)}
				/>
			}
			{...props}
		/>
	);
}
