import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { DRAFT_WORDS } from '@/constants/words/drafts';
import { type DraftForm, isPastLimit, useDraftForm } from '@/hooks/draft/use-draft-form';
import { useEscape } from '@/hooks/ui/use-escape';
import { useTask } from '@/hooks/ui/use-task';
import { useShowToast } from '@/providers/toast';
import { draftsFromLines } from '@/rules/typed-list';
import { isBlankWriting, NO_WRITING } from '@/rules/writing';
import { addDrafts, saveCapture } from '@/state/writes';

interface Capture extends DraftForm {
	/** How many drafts "Keep and add another" has kept. */
	readonly keptCount: number;
	readonly titleFocusRequest: object | null;
	readonly close: () => Promise<void>;
	readonly keepAndAddAnother: () => Promise<void>;
	readonly keepLines: () => Promise<void>;
}

export function useCapture(): Capture {
	const showToast = useShowToast();
	const task = useTask();
	const [id, setId] = useState(randomUUID);
	const [keptCount, setKeptCount] = useState(0);
	const [titleFocusRequest, setTitleFocusRequest] = useState<object | null>(null);
	const draft = useDraftForm(id, NO_WRITING, saveCapture);
	const { form, exit } = draft;

	async function close(): Promise<void> {
		if (!(await draft.mayLeave())) return;
		if (!isBlankWriting(form.read()))
			showToast(keptCount > 0 ? DRAFT_WORDS.keptMany(keptCount + 1) : DRAFT_WORDS.kept);
		exit.leave(router.back);
	}

	async function keepAndAddAnother(): Promise<void> {
		if (isPastLimit(form.read())) {
			if (!(await draft.mayLeave())) return;
			// That may have made any number of drafts.
			setKeptCount(0);
		}
		const hasWords = !isBlankWriting(form.read());
		// The page turns before the write, since the next key won't wait for it.
		setId(randomUUID());
		setTitleFocusRequest({});
		if (!(await form.keepAndEmpty())) setId(id);
		else if (hasWords) setKeptCount((count) => count + 1);
	}

	async function keepLines(): Promise<void> {
		// With no more keys and none pending, no autosave can follow the write that replaces the draft.
		Keyboard.dismiss();
		if (!(await form.keepNow())) return;
		const drafts = draftsFromLines(form.read());
		const words = {
			done: DRAFT_WORDS.keptMany(drafts.length),
			notDone: DRAFT_WORDS.notKeptAsMany,
		};
		if (await task.run(words, () => form.save(() => addDrafts(drafts, id))))
			exit.leave(() => router.dismissTo('/drafts'));
	}

	useEscape(close);
	return { ...draft, keptCount, titleFocusRequest, close, keepAndAddAnother, keepLines };
}
