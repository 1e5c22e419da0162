import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { DRAFT_WORDS } from '@/constants/words/drafts';
import { type DraftForm, useDraftForm } from '@/hooks/draft/use-draft-form';
import { useEscape } from '@/hooks/ui/use-escape';
import { useShowToast } from '@/providers/toast';
import { isBlankWriting, NO_WRITING } from '@/rules/writing';
import { saveCapture } from '@/state/writes';

interface Capture extends DraftForm {
	readonly close: () => Promise<void>;
}

export function useCapture(): Capture {
	const showToast = useShowToast();
	const [id] = useState(randomUUID);
	const draft = useDraftForm(id, NO_WRITING, saveCapture);

	async function close(): Promise<void> {
		if (!(await draft.mayLeave())) return;
		if (!isBlankWriting(draft.form.read())) showToast(DRAFT_WORDS.kept);
		draft.exit.leave(router.back);
	}

	useEscape(close);
	return { ...draft, close };
}
