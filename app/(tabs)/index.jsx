import { lateView } from '@/components/lateView';
import ProfileList from '@/components/profiles/ProfileList';
import { Screen } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import { useProfiles } from '@/hooks/useProfiles';

const BackupNotices = lateView('BackupNotices', { unseen: true });

export default function ProfilesRoute() {
	return (
		<Screen title="Profiles">
			<BackupNotices />
			<Loaded query={useProfiles()}>{(profiles) => <ProfileList profiles={profiles} />}</Loaded>
		</Screen>
	);
}
