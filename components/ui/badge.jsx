import { Text } from './text';

export function Badge({ label, highlighted = false }) {
	return (
		<Text
			variant="badge"
			className={[
				'max-w-full overflow-hidden rounded-panel px-2 py-0.5',
				highlighted ? 'bg-primary-wash text-primary-soft' : 'bg-border',
			]}
		>
			{label}
		</Text>
	);
}
