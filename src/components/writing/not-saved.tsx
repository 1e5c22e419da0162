import type { JSX } from 'react';
import { View } from 'react-native';

import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { COMMON_WORDS } from '@/constants/words/common';
import { WRITING_WORDS } from '@/constants/words/writing';
import type { DraftForm } from '@/hooks/draft/use-draft-form';

interface NotSavedProps {
	readonly form: DraftForm;
}

export function NotSaved({ form }: NotSavedProps): JSX.Element | null {
	if (!form.hasFailed) return null;
	return (
		<View className="flex-row flex-wrap items-center gap-x-2">
			<Message isProblem text={WRITING_WORDS.notSaved} className="grow px-1 font-medium" />
			<PillButton
				variant="ghost"
				label={COMMON_WORDS.discard}
				onPress={form.discard}
				className="px-3"
			/>
			<PillButton variant="tertiary" label={COMMON_WORDS.retry} onPress={form.save} />
		</View>
	);
}
