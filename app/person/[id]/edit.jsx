import { useLocalSearchParams } from 'expo-router';

import { lateView } from '@/components/lateView';
import { RecordGate, WithProfile } from '@/components/RecordGate';
import { useSeries } from '@/hooks/useHistory';

const ProfileForm = lateView('ProfileForm');

export default function EditPersonRoute() {
	const { id } = useLocalSearchParams();
	return (
		<RecordGate query={useSeries(id)} noun="person">
			{(series) => (
				<WithProfile id={id}>
					{(profile) => <ProfileForm profile={profile} series={series} />}
				</WithProfile>
			)}
		</RecordGate>
	);
}
