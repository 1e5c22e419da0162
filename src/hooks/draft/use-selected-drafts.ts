import { useEffect } from 'react';

import { DRAFT_WORDS, SELECTION_WORDS } from '@/constants/words/drafts';
import { useDeletionQuestion } from '@/hooks/damage/use-deletion-question';
import type { DraftSelection, StayReason } from '@/hooks/draft/use-draft-selection';
import { useTask } from '@/hooks/ui/use-task';
import { useShowToast } from '@/providers/toast';
import { whyNotAMatter } from '@/rules/commands/many-drafts';
import { useAppDispatch, useAppSelector } from '@/state/store';
import { deleteDrafts, promoteDrafts } from '@/state/writes';
import type { Draft } from '@/types/journal';

interface SelectedDrafts {
	readonly count: number;
	readonly promote: () => Promise<unknown>;
	readonly confirmAndDelete: () => Promise<void>;
}

/** A ticked draft that a search hides is neither counted nor acted on. */
export function useSelectedDrafts(
	shown: readonly Draft[],
	{ ticked, showOutcome, close }: DraftSelection,
): SelectedDrafts {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const task = useTask();
	const unsaved = useAppSelector((state) => state.journal.unsaved);
	const drafts = shown.filter(({ id }) => ticked?.has(id));
	const ids = drafts.map(({ id }) => id);
	const count = ids.length;
	const ask = useDeletionQuestion(ids, () => ({
		...DRAFT_WORDS.askDelete,
		title: SELECTION_WORDS.askDelete(count),
	}));

	// "5 drafts kept" would mislead beside "6 selected".
	useEffect(() => showToast(null), [showToast]);

	function promote(): Promise<unknown> {
		return task.run({ notDone: SELECTION_WORDS.notPromoted }, async () => {
			const { added } = await dispatch(promoteDrafts(ids));
			const stayed = new Map<Draft, StayReason>();
			for (const draft of drafts) {
				const reason = whyNotAMatter({ unsaved }, draft);
				if (reason) stayed.set(draft, reason);
			}
			showOutcome({ promoted: added?.matters?.length ?? 0, stayed });
		});
	}

	async function confirmAndDelete(): Promise<void> {
		const words = { done: SELECTION_WORDS.deleted(count), notDone: SELECTION_WORDS.notDeleted };
		if ((await ask()) && (await task.run(words, () => dispatch(deleteDrafts(ids))))) close();
	}

	return { count, promote, confirmAndDelete };
}
