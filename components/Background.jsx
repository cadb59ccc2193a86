import BackupChores from '@/components/backup/BackupChores';
import PhotoChores from '@/components/photos/PhotoChores';
import ShareChores from '@/components/share/ShareChores';
import { ToastHost } from '@/components/ui/toast';

/** What runs beside the screens, from just after the first one is up. */
export default function Background() {
	return (
		<>
			<PhotoChores />
			<ShareChores />
			<BackupChores />
			<ToastHost />
		</>
	);
}
