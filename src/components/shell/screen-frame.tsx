import type { JSX, PropsWithChildren } from 'react';

import { LockCover } from '@/components/shell/lock-cover';
import { DialogBox } from '@/components/ui/dialog-box';
import { PillButton } from '@/components/ui/pill-button';
import { useLanguage } from '@/hooks/ui/use-language';
import { QuestionProvider, useOpenQuestion } from '@/providers/questions';

function QuestionDialog(): JSX.Element | null {
	useLanguage();
	const question = useOpenQuestion();
	if (!question) return null;
	const { answer, afterClosing } = question;
	const { offer, ...words } = question.words();
	return (
		<DialogBox
			{...words}
			afterClosing={afterClosing}
			onAgree={() => answer('verb')}
			onClose={() => answer(null)}
		>
			{offer ? <PillButton label={offer} onPress={() => answer('offer')} /> : null}
		</DialogBox>
	);
}

/** Each screen has its own lock, dialog and toast, because iOS draws a modal above the app's root. */
export function ScreenFrame({ children }: PropsWithChildren): JSX.Element {
	return (
		<LockCover>
			<QuestionProvider>
				{children}
				<QuestionDialog />
			</QuestionProvider>
		</LockCover>
	);
}
