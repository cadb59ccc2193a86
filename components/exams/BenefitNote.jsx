import { View } from 'react-native';

import { BenefitIcon, InfoIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { ADULT_FACTORS_NOTE, BENEFIT_NOTE } from '@/constants/wording';

function Footnote({ icon: Icon, children }) {
	return (
		<View className="flex-row gap-2">
			<View className="pt-0.5">
				<Icon size={16} color={COLORS.muted} />
			</View>
			<Text variant="secondary" className="flex-1">
				{children}
			</Text>
		</View>
	);
}

/** Belongs on every screen that shows a dose. `adultFactors` adds the note for children. */
export default function BenefitNote({ adultFactors = false }) {
	return (
		<View className="gap-1">
			<Footnote icon={BenefitIcon}>{BENEFIT_NOTE}</Footnote>
			{adultFactors ? <Footnote icon={InfoIcon}>{ADULT_FACTORS_NOTE}</Footnote> : null}
		</View>
	);
}
