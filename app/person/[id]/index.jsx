import { useLocalSearchParams } from 'expo-router';

import { lateView } from '@/components/lateView';
import { WithProfile } from '@/components/RecordGate';

const Dashboard = lateView('Dashboard');

export default function DashboardRoute() {
	const { id } = useLocalSearchParams();
	return <WithProfile id={id}>{(profile) => <Dashboard profile={profile} />}</WithProfile>;
}
