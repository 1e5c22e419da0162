import type { JSX } from 'react';
import { View } from 'react-native';

import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { COMMON_WORDS } from '@/constants/words/common';
import { WRITING_WORDS } from '@/constants/words/writing';

interface NotSavedProps {
	readonly onRetry: () => void;
	readonly onDiscard: () => void;
}

export function NotSaved({ onRetry, onDiscard }: NotSavedProps): JSX.Element {
	return (
		<View className="flex-row flex-wrap items-center justify-end gap-x-2">
			<Message isProblem text={WRITING_WORDS.notSaved} className="grow px-1 font-medium" />
			<PillButton
				variant="ghost"
				label={COMMON_WORDS.discard}
				onPress={onDiscard}
				className="px-3"
			/>
			<PillButton variant="tertiary" label={COMMON_WORDS.retry} onPress={onRetry} />
		</View>
	);
}
