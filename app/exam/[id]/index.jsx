import { useLocalSearchParams } from 'expo-router';

import { lateView } from '@/components/lateView';
import { WithExam } from '@/components/RecordGate';

const ExamDetail = lateView('ExamDetail');

export default function ExamRoute() {
	const { id } = useLocalSearchParams();
	return (
		<WithExam id={id}>
			{(exam, profile) => <ExamDetail key={exam.id} exam={exam} profile={profile} />}
		</WithExam>
	);
}
