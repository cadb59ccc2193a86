import { useLocalSearchParams } from 'expo-router';

import { lateView } from '@/components/lateView';
import { WithProfile } from '@/components/RecordGate';

const ShareForm = lateView('ShareForm');

export default function ShareRoute() {
	const { id } = useLocalSearchParams();
	return <WithProfile id={id}>{(profile) => <ShareForm profile={profile} />}</WithProfile>;
}
