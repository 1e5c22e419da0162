import { router } from 'expo-router';
import { useState } from 'react';

import { DRAFT_WORDS } from '@/constants/words/drafts';
import { useDraftSaving } from '@/hooks/draft/use-draft-saving';
import { useAppStateChange } from '@/hooks/ui/use-app-state-change';
import { type Leave, useLeaveGuard } from '@/hooks/writing/use-leave-guard';
import { useAsk } from '@/providers/questions';
import { changedFields, overlongField } from '@/rules/writing';
import type { MatterField, Submission, Writing } from '@/types/journal';

export interface DraftForm {
	/** What the fields show. */
	readonly typed: Writing;
	/** What that amounts to as a draft. */
	readonly writing: Writing;
	readonly hasFailed: boolean;
	readonly edit: (field: MatterField, text: string) => void;
	readonly save: () => Promise<boolean>;
	/** Saves, and resolves to whether the form can close without losing anything unasked. */
	readonly settle: () => Promise<boolean>;
	readonly discard: () => Promise<void>;
	readonly leave: Leave;
}

/** What Capture and the Draft Editor share: autosave, and no way out that loses text. */
export function useDraftForm(
	draft: Submission,
	arrange = (typed: Writing): Writing => typed,
): DraftForm {
	const ask = useAsk();
	const [typed, setTyped] = useState<Writing>(draft);
	const { saved, hasFailed, saveSoon, saveNow, cancelAutosave } = useDraftSaving(draft);
	const writing = arrange(typed);

	const save = (): Promise<boolean> => saveNow(writing);
	const settle = async (): Promise<boolean> =>
		(await save()) && (!overlongField(writing) || ask(DRAFT_WORDS.askDiscardExcess));
	const leaveScreen = useLeaveGuard(changedFields(saved, writing).length > 0, settle);

	// The app may not come back, so text whose autosave failed gets another try.
	useAppStateChange((isInForeground) => hasFailed && !isInForeground && save());

	const leave: Leave = (navigate) => {
		cancelAutosave();
		leaveScreen(navigate);
	};

	function edit(field: MatterField, text: string): void {
		const next = { ...typed, [field]: text };
		setTyped(next);
		saveSoon(arrange(next));
	}

	async function discard(): Promise<void> {
		if (await ask(DRAFT_WORDS.askDiscardUnsaved)) leave(router.back);
	}

	return { typed, writing, hasFailed, edit, save, settle, discard, leave };
}
