import { ToastHost } from '@/components/ui/toast';

/** What runs beside the screens, from just after the first one is up. */
export default function Background() {
	return <ToastHost />;
}
