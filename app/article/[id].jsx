import { useLocalSearchParams } from 'expo-router';

import { lateView } from '@/components/lateView';

const ArticleText = lateView('ArticleText');

export default function ArticleRoute() {
	const { id } = useLocalSearchParams();
	return <ArticleText id={id} />;
}
