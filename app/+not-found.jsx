import { NotHere } from '@/components/RecordGate';
import { Screen } from '@/components/ui/screen';
import { APP_NAME } from '@/constants/wording';

export default function NotFoundRoute() {
	return (
		<Screen title={APP_NAME}>
			<NotHere noun="page" />
		</Screen>
	);
}
