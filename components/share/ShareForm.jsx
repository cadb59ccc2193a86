import { ShareIcon } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/sheet';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useExamDays } from '@/hooks/useShare';

import ShareChoices from './ShareChoices';

export default function ShareForm({ profile }) {
	return (
		<Sheet title="Share">
			<Loaded query={useExamDays(profile.id)}>
				{(days) =>
					days.length > 0 ? (
						<ShareChoices profile={profile} days={days} />
					) : (
						<EmptyState
							icon={ShareIcon}
							title="Nothing to share yet"
							message={`Add an exam for ${profile.name} first.`}
						/>
					)
				}
			</Loaded>
		</Sheet>
	);
}
