import { Button } from '@/components/ui/button';
import { Confirm } from '@/components/ui/confirm';

/** Asks what becomes of this device's records when they do not belong to the account's backup. */
export default function SignInQuestion({ question: { kind, email }, onAnswer }) {
	const choices = {
		confirmLabel: 'Erase here',
		onConfirm: () => onAnswer('erase'),
		onCancel: () => onAnswer('cancel'),
	};
	if (kind === 'otherAccount') {
		return (
			<Confirm
				title="These records belong to another account"
				message={`They are part of the backup of ${email}. To use a different account or server, erase them from this device first. That backup stays, but anything not yet synced will be lost.`}
				{...choices}
			/>
		);
	}
	return (
		<Confirm
			title="Your backup was deleted"
			message="All data was deleted on another device, but this one still has its records. Erase them here too, or keep them and back them up again."
			{...choices}
		>
			<Button label="Keep and upload" onPress={() => onAnswer('keep')} />
		</Confirm>
	);
}
