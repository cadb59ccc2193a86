import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useOnboarded } from '@/hooks/useOnboarding';

/** Takes the splash screen down once the first screen knows what to show. */
export default function SplashEnd() {
	const { isPending } = useOnboarded();
	useEffect(() => {
		if (!isPending) SplashScreen.hide();
	}, [isPending]);
	return null;
}
