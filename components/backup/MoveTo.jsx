import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/input';
import { ErrorText } from '@/components/ui/notice';
import { Picker } from '@/components/ui/picker';
import { Text } from '@/components/ui/text';

export const personOptions = (profiles) =>
	profiles.map(({ id, name }) => ({ value: id, label: name }));

/** Picks one of `options`, and hands it to `onMove`. `move` is the mutation that this starts. */
export default function MoveTo({ label, options, noOptions, action, move, onMove }) {
	const [choice, setChoice] = useState(null);
	const isChosen = options.some(({ value }) => value === choice);

	if (options.length === 0) return <Text variant="secondary">{noOptions}</Text>;
	return (
		<>
			<Field label={label}>
				<Picker
					label={label}
					placeholder="Choose"
					options={options}
					value={choice}
					onChange={setChoice}
				/>
			</Field>
			<ErrorText>{move.error?.message}</ErrorText>
			{isChosen ? (
				<Button label={action} busy={move.isPending} onPress={() => onMove(choice)} />
			) : null}
		</>
	);
}
