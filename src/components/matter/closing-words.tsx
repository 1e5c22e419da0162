import { type JSX, useState } from 'react';
import { View } from 'react-native';

import { InlineField } from '@/components/matter/inline-field';
import type { MatterProps } from '@/components/matter/routed-matter';
import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { LIMITS } from '@/constants/limits';
import { COMMON_WORDS } from '@/constants/words/common';
import { ENDING_WORDS } from '@/constants/words/ending';
import { useMatterField, useUnsavedText } from '@/hooks/matter/use-matter-field';
import { announce } from '@/services/feedback';
import { saveClosingWords } from '@/state/writes';

export function ClosingWords({ matter: { id, closingWords } }: MatterProps): JSX.Element {
	const [isChanging, setIsChanging] = useState(useUnsavedText(id, 'closingWords') !== undefined);
	const [focusRequest, setFocusRequest] = useState<object | null>(null);
	const field = useMatterField(id, 'closingWords', {
		saved: closingWords,
		write: (text) => saveClosingWords(id, text),
		onSaved() {
			setIsChanging(false);
			announce(ENDING_WORDS.saved);
		},
	});

	function handleChange(): void {
		setIsChanging(true);
		setFocusRequest({});
	}

	function handleCancel(): void {
		field.discard();
		setIsChanging(false);
	}

	if (closingWords && !isChanging)
		return (
			<View className="gap-2 px-1">
				<AppText kind="label">{ENDING_WORDS.question}</AppText>
				<AppText selectable kind="book">
					{closingWords}
				</AppText>
				<PillButton
					variant="tertiary"
					size="sm"
					label={ENDING_WORDS.change}
					onPress={handleChange}
					className="mt-1 self-start px-4"
				/>
			</View>
		);
	return (
		<View className="gap-3">
			<InlineField
				field={field}
				label={ENDING_WORDS.question}
				placeholder={ENDING_WORDS.prompt}
				limit={LIMITS.closingWords}
				focusRequest={focusRequest}
			/>
			<View className="flex-row flex-wrap gap-1">
				<PillButton
					variant="tertiary"
					size="sm"
					label={ENDING_WORDS.save}
					onPress={field.save}
					className="px-4"
				/>
				{closingWords ? (
					<PillButton
						variant="ghost"
						size="sm"
						label={COMMON_WORDS.cancel}
						onPress={handleCancel}
						className="px-4"
					/>
				) : null}
			</View>
		</View>
	);
}
