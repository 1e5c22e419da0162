import type { JSX, PropsWithChildren } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/ui/pill-button';
import { COMMON_WORDS } from '@/constants/words/common';

interface SelectAllOrNoneProps extends PropsWithChildren {
	readonly onAll: () => void;
	readonly onNone: () => void;
}

/** The buttons above a checklist. Its children are more of them. */
export function SelectAllOrNone({ onAll, onNone, children }: SelectAllOrNoneProps): JSX.Element {
	return (
		<View className="flex-row flex-wrap gap-2">
			<PillButton
				size="sm"
				variant="tertiary"
				label={COMMON_WORDS.selectAll}
				onPress={onAll}
			/>
			<PillButton
				size="sm"
				variant="tertiary"
				label={COMMON_WORDS.selectNone}
				onPress={onNone}
			/>
			{children}
		</View>
	);
}
