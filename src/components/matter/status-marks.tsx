import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MATTER_WORDS } from '@/constants/words/matters';
import type { MatterStatus } from '@/types/journal';

interface StatusMarksProps {
	readonly status: MatterStatus;
	readonly isInFocus: boolean;
}

/** Plain views, since HeroUI's chip is a control and would take a keyboard's focus. */
export function StatusMarks({ status, isInFocus }: StatusMarksProps): JSX.Element {
	return (
		<View className="max-w-full flex-row flex-wrap gap-2">
			<View className="rounded-full border border-separator px-3 py-1">
				<AppText kind="caption" className="font-medium">
					{MATTER_WORDS.statuses[status]}
				</AppText>
			</View>
			{isInFocus && (
				<View className="justify-center rounded-full bg-accent px-3 py-1">
					<AppText kind="caption" className="font-medium text-accent-foreground">
						{MATTER_WORDS.inFocus}
					</AppText>
				</View>
			)}
		</View>
	);
}
