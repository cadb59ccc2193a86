import { useLocalSearchParams } from 'expo-router';

import { lateView } from '@/components/lateView';
import { WithExam } from '@/components/RecordGate';

const ExamForm = lateView('ExamForm');

export default function SameExamAgainRoute() {
	const { id } = useLocalSearchParams();
	return (
		<WithExam id={id}>
			{(exam, profile) => <ExamForm earlierExam={exam} profile={profile} />}
		</WithExam>
	);
}
