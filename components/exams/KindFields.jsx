import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/notice';
import { optionsOf } from '@/components/ui/picker';
import { PickerField } from '@/components/ui/picker-field';
import { TYPE_LABELS, ZONE_HINTS, ZONE_LABELS } from '@/constants/exams';
import { doseModesFor } from '@/lib/dose';

import { EDIT } from './formEdits';
import FindExam from './FindExam';

const TYPE_OPTIONS = optionsOf(TYPE_LABELS);
const ZONE_OPTIONS = optionsOf(ZONE_LABELS, ZONE_HINTS);

/** What the exam was: its everyday name, type and zone. `children` go below the name. */
export default function KindFields({ children }) {
	const { getValues, setValue, clearErrors } = useFormContext();
	const [type, zone] = useWatch({ name: ['type', 'zone'] });
	const [found, setFound] = useState(null);
	const [droppedDlp, setDroppedDlp] = useState(false);

	function changeType(next) {
		const dose = getValues('dose');
		setDroppedDlp(next !== 'CT' && (droppedDlp || (dose.mode === 'DLP' && dose.DLP.trim() !== '')));
		if (!doseModesFor(next).includes(dose.mode)) {
			setValue('dose.mode', 'NONE', EDIT);
			clearErrors('dose');
		}
		setValue('type', next, EDIT);
	}

	function fillIn(match) {
		changeType(match.type);
		setValue('zone', match.zone, EDIT);
		const reason = getValues('reason').trim();
		// A reason that an earlier find filled in is not the user's own text.
		if (reason === '' || reason === found?.name) setValue('reason', match.name, EDIT);
		setFound(match);
	}

	const caveat = found?.type === type && found.zone === zone && found.caveat;
	return (
		<>
			<FindExam onFound={fillIn} />
			{caveat ? <Notice message={caveat} /> : null}
			{children}
			<PickerField
				name="type"
				label="Type"
				placeholder="Choose a type"
				options={TYPE_OPTIONS}
				onChange={changeType}
			/>
			{droppedDlp && type !== 'CT' ? (
				<Notice message="The DLP was dropped, because only a CT scan has one." />
			) : null}
			<PickerField name="zone" label="Zone" placeholder="Choose a zone" options={ZONE_OPTIONS} />
		</>
	);
}
