import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { InfoIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';

export default function DoseHelp() {
	const [open, setOpen] = useState(false);
	return (
		<>
			<Button
				label="Where do I find this?"
				variant="plain"
				icon={InfoIcon}
				aria-expanded={open}
				onPress={() => setOpen(!open)}
			/>
			{open ? (
				<View className="gap-2 rounded-card bg-card p-3">
					<Text className="text-sm">
						On a CT report, look near the end or under “Technique” for DLP (also PDL or DPL), in
						mGy·cm. If there are several, take the total.
					</Text>
					<View className="gap-1 rounded-panel border border-border bg-background p-3">
						<Text variant="secondary">CTDIvol 11.2 mGy (not this one)</Text>
						<Text className="font-semibold text-sm text-primary">
							Total DLP 430 mGy·cm (this one)
						</Text>
					</View>
					<Text className="text-sm">
						You can paste the whole line. Many reports give no dose, or give it in units that cannot
						be converted. Then choose None.
					</Text>
				</View>
			) : null}
		</>
	);
}
