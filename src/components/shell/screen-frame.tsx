import type { JSX, PropsWithChildren } from 'react';

import { LockCover } from '@/components/shell/lock-cover';
import { DialogBox } from '@/components/ui/dialog-box';
import { PillButton } from '@/components/ui/pill-button';
import { QuestionProvider, useOpenQuestion } from '@/providers/questions';

function QuestionDialog(): JSX.Element | null {
	const question = useOpenQuestion();
	if (!question) return null;
	const { answer, offer, ...words } = question;
	return (
		<DialogBox {...words} onAgree={() => answer('verb')} onClose={() => answer(null)}>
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
