import { router } from 'expo-router';

/** Goes back, or to `fallback` when the screen was opened by a link and nothing is behind it. */
export function goBack(fallback = '/') {
	if (router.canGoBack()) router.back();
	else router.replace(fallback);
}
