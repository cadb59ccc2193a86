import { Text } from './text';

export function Badge({ label, highlighted = false }) {
	return (
		<Text
			variant="badge"
			className={[
				'ml-0.5 max-w-full self-center overflow-hidden rounded-panel px-2 py-0.5',
				highlighted ? 'bg-primary-wash text-primary-soft' : 'bg-border',
			]}
		>
			{label}
		</Text>
	);
}
