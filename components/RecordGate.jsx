import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { HistoryIcon } from '@/components/ui/icons';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useExam } from '@/hooks/useExams';
import { useProfile } from '@/hooks/useProfiles';

export function NotHere({ noun }) {
	return (
		<ScrollBody>
			<EmptyState
				icon={HistoryIcon}
				title={`This ${noun} is not here`}
				message="It may have been deleted, or the link may be wrong."
			>
				<Button label="Go to Profiles" onPress={() => router.dismissTo('/')} />
			</EmptyState>
		</ScrollBody>
	);
}

/** Calls `children` with the record that a query found, or shows a screen that says why not. */
export function RecordGate({ query, noun, children }) {
	// Even if rereading it failed, since a form on screen may hold typed text.
	if (query.data) return children(query.data);
	return (
		<Screen title={noun[0].toUpperCase() + noun.slice(1)} backTo="/">
			<Loaded query={query}>{() => <NotHere noun={noun} />}</Loaded>
		</Screen>
	);
}

export function WithProfile({ id, children }) {
	return (
		<RecordGate query={useProfile(id)} noun="person">
			{children}
		</RecordGate>
	);
}

/** Calls `children` with an exam and its person. */
export function WithExam({ id, children }) {
	return (
		<RecordGate query={useExam(id)} noun="exam">
			{(exam) => (
				<WithProfile id={exam.profileId}>{(profile) => children(exam, profile)}</WithProfile>
			)}
		</RecordGate>
	);
}
