import { useController } from 'react-hook-form';

import { Field, Input } from './input';

/** The props that tie an Input to a field of react-hook-form. */
export const inputPropsOf = ({ ref, value, onChange, onBlur }) => ({
	ref,
	value,
	onBlur,
	onChangeText: onChange,
});

/** A labelled text box of the surrounding form. `children` go below the box. */
export function TextField({ name, label, optional, children, ...props }) {
	const { field, fieldState } = useController({ name });
	return (
		<Field label={label} optional={optional} error={fieldState.error?.message}>
			<Input label={label} invalid={fieldState.invalid} {...inputPropsOf(field)} {...props} />
			{children}
		</Field>
	);
}
