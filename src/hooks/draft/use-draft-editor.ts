import { router } from 'expo-router';
import { useState } from 'react';

import { useDraftDeletion } from '@/hooks/draft/use-draft-deletion';
import { type DraftForm, useDraftForm } from '@/hooks/draft/use-draft-form';
import { type FieldError, useMatterSubmission } from '@/hooks/writing/use-matter-submission';
import { titleFromNote } from '@/rules/writing';
import { useAppDispatch } from '@/state/store';
import { promoteDraft } from '@/state/writes';
import type { Draft } from '@/types/journal';
import { isBlank } from '@/utils/text';

interface DraftEditor extends DraftForm {
	readonly fieldError: FieldError | null;
	readonly isTitleOffered: boolean;
	readonly promote: () => Promise<void>;
	readonly remove: () => Promise<void>;
}

export function useDraftEditor(draft: Draft): DraftEditor {
	const dispatch = useAppDispatch();
	const form = useDraftForm(draft);
	const { fieldError, submit } = useMatterSubmission(form.writing);
	const confirmAndDelete = useDraftDeletion(draft.id);
	const [offeredTitle, setOfferedTitle] = useState<string | null>(null);

	function promote(): Promise<void> {
		// This press still submits the blank title, so the offer waits for a second one.
		const offer = isBlank(form.writing.title) && titleFromNote(form.writing.note);
		if (offer) {
			form.edit('title', offer);
			setOfferedTitle(offer);
		}
		return submit(async () => {
			const { added } = await dispatch(promoteDraft({ ...form.writing, id: draft.id }));
			form.leave(() => router.replace(`/matter?id=${added?.matters?.[0]?.id}`));
		});
	}

	async function remove(): Promise<void> {
		if (await confirmAndDelete()) form.leave(router.back);
	}

	return {
		...form,
		fieldError,
		isTitleOffered: form.writing.title === offeredTitle,
		promote,
		remove,
	};
}
