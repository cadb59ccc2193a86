import { useLocalSearchParams } from 'expo-router';

import { lateView } from '@/components/lateView';
import { WithProfile } from '@/components/RecordGate';

const ExamForm = lateView('ExamForm');

export default function NewExamRoute() {
	const { id } = useLocalSearchParams();
	return <WithProfile id={id}>{(profile) => <ExamForm profile={profile} />}</WithProfile>;
}
