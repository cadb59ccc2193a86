import { useController } from 'react-hook-form';

import { Field } from './input';
import { Picker } from './picker';

/** A labelled picker of the surrounding form. `onChange` replaces the plain setting of its value. */
export function PickerField({ name, label, optional, onChange, ...props }) {
	const { field, fieldState } = useController({ name });
	return (
		<Field label={label} optional={optional} error={fieldState.error?.message}>
			<Picker
				label={label}
				value={field.value}
				onChange={onChange ?? field.onChange}
				invalid={fieldState.invalid}
				{...props}
			/>
		</Field>
	);
}
