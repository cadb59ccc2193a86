import { Image } from 'react-native';

import mark from '@/assets/icon/mark.png';

export default function AppMark() {
	return (
		<Image source={mark} aria-hidden style={{ width: 180, height: 180, marginVertical: -28 }} />
	);
}
