import { DRAFT_WORDS } from '@/constants/words/drafts';
import { useDeletionQuestion } from '@/hooks/damage/use-deletion-question';
import { useTask } from '@/hooks/ui/use-task';
import { useAppDispatch } from '@/state/store';
import { deleteDraft } from '@/state/writes';

/** Asks first, and resolves to whether the draft was deleted. */
export function useDraftDeletion(id: string): () => Promise<boolean> {
	const dispatch = useAppDispatch();
	const task = useTask();
	const ask = useDeletionQuestion([id], () => DRAFT_WORDS.askDelete);
	return async () =>
		(await ask()) && task.run(DRAFT_WORDS.deleting, () => dispatch(deleteDraft(id)));
}
