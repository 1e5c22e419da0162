import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { useDraftDeletion } from '@/hooks/draft/use-draft-deletion';
import { type DraftForm, useDraftForm } from '@/hooks/draft/use-draft-form';
import { type FieldError, useMatterSubmission } from '@/hooks/writing/use-matter-submission';
import { useStoredWriting } from '@/hooks/writing/use-stored-writing';
import { spillTitle } from '@/rules/long-text';
import { titleFromNote } from '@/rules/writing';
import { promoteDraft, saveDraft } from '@/state/writes';
import type { Draft } from '@/types/journal';
import { isBlank } from '@/utils/text';

interface DraftEditor extends DraftForm {
	readonly fieldError: FieldError | null;
	readonly offeredTitle: string | null;
	/** Repeats the write that failed. Null while none has. */
	readonly retry: (() => Promise<unknown>) | null;
	readonly promote: () => Promise<void>;
	readonly remove: () => Promise<void>;
}

export function useDraftEditor(draft: Draft): DraftEditor {
	const { id } = draft;
	const [offeredTitle, setOfferedTitle] = useState<string | null>(null);
	// An autosave that was scheduled before the offer must know of it too, and leave it out.
	const offer = useRef<string | null>(null);
	const draftForm = useDraftForm(id, useStoredWriting(draft), (typed) =>
		saveDraft(typed.title === offer.current ? { ...typed, title: '' } : typed),
	);
	const { form, exit } = draftForm;
	const { fieldError, task, submit } = useMatterSubmission();
	const confirmAndDelete = useDraftDeletion(id);

	function promote(): Promise<void> {
		const typed = form.read();
		// This press still submits the blank title, so the offer waits for a second one.
		const title = isBlank(typed.title) && titleFromNote(typed.note);
		if (title) {
			offer.current = title;
			setOfferedTitle(title);
			form.edit('title', title);
		}
		return submit(spillTitle(typed), async () => {
			const { added } = await form.save((texts) => promoteDraft({ id, ...texts }));
			exit.leave(() => router.replace(`/matter?id=${added?.matters?.[0]?.id}`));
		});
	}

	async function remove(): Promise<void> {
		if (!(await confirmAndDelete())) return;
		form.edits.clear();
		exit.leave(router.back);
	}

	const retryKeeping = form.hasFailed ? form.keepNow : null;
	const retry = task.failure ? promote : retryKeeping;
	return { ...draftForm, fieldError, offeredTitle, retry, promote, remove };
}
