import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { localDay } from '@/lib/dates';

function watchDay(onChange) {
	let timer;
	function check() {
		clearTimeout(timer);
		timer = setTimeout(check, startOfTomorrow() - Date.now());
		onChange();
	}
	check();
	// Timers stop while the app is in the background.
	const subscription = AppState.addEventListener('change', check);
	return () => {
		clearTimeout(timer);
		subscription.remove();
	};
}

/** The device's day. It moves on at midnight and on return to the app. */
export const useToday = () => useSyncExternalStore(watchDay, localDay);
