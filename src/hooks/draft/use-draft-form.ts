import { router } from 'expo-router';
import { useState } from 'react';

import { DRAFT_WORDS } from '@/constants/words/drafts';
import { useTask } from '@/hooks/ui/use-task';
import { type FormExit, useFormExit } from '@/hooks/writing/use-form-exit';
import { type TextForm, useTextForm } from '@/hooks/writing/use-text-form';
import { useAsk } from '@/providers/questions';
import { spillTitle } from '@/rules/long-text';
import { overlongField } from '@/rules/writing';
import type { AppThunk } from '@/state/store';
import { splitDraft } from '@/state/writes';
import type { MatterField, Submission, Writing } from '@/types/journal';

export interface DraftForm {
	readonly form: TextForm<MatterField>;
	readonly exit: FormExit;
	readonly isGuarded: (typed: Writing) => boolean;
	/** Stores the text, and resolves to whether the form can close without losing any unasked. */
	readonly mayLeave: () => Promise<boolean>;
	/** For text that can't be stored. It asks first. */
	readonly discardAndLeave: () => Promise<void>;
}

export function isPastLimit(typed: Writing): boolean {
	return overlongField(spillTitle(typed)) !== undefined;
}

/** What Capture and the Draft Editor share: autosave, and no way out that loses text. */
export function useDraftForm(
	id: string,
	writing: Writing,
	save: (draft: Submission) => AppThunk<unknown>,
): DraftForm {
	const ask = useAsk();
	const task = useTask();
	const exit = useFormExit();
	// Saving may move the end of the title to the note, and the fields must not follow that.
	const [opened] = useState(writing);
	const form = useTextForm({ ownerId: id }, opened, (typed) => save({ id, ...typed }));

	async function mayLeave(): Promise<boolean> {
		if (!(await form.keepNow())) return false;
		if (!isPastLimit(form.read())) return true;

		const answer = await ask(DRAFT_WORDS.askAboutExcess);
		if (answer === 'offer')
			return task.run(DRAFT_WORDS.splitting, () =>
				form.save((typed) => splitDraft({ id, ...typed })),
			);
		if (answer) form.discard();
		return answer !== null;
	}

	async function discardAndLeave(): Promise<void> {
		if (!(await ask(DRAFT_WORDS.askDiscardUnsaved))) return;
		form.discard();
		exit.leave(router.back);
	}

	const isGuarded = (typed: Writing): boolean => form.edits.isPending || isPastLimit(typed);
	return { form, exit, isGuarded, mayLeave, discardAndLeave };
}
