import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { DRAFT_WORDS } from '@/constants/words/drafts';
import { type DraftForm, useDraftForm } from '@/hooks/draft/use-draft-form';
import { useShowToast } from '@/providers/toast';
import { isBlankWriting, NO_WRITING, spillTitle } from '@/rules/writing';

interface Capture extends DraftForm {
	readonly keep: () => Promise<void>;
}

export function useCapture(): Capture {
	const showToast = useShowToast();
	const [draft] = useState(() => ({ id: randomUUID(), ...NO_WRITING }));
	const form = useDraftForm(draft, spillTitle);

	async function keep(): Promise<void> {
		if (!(await form.settle())) return;
		if (!isBlankWriting(form.writing)) showToast(DRAFT_WORDS.kept);
		form.leave(router.back);
	}

	return { ...form, keep };
}
