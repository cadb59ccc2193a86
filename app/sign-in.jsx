import { lateView } from '@/components/lateView';

export default lateView('SignInForm');
