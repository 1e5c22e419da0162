import { DRAFT_WORDS } from '@/constants/words/drafts';
import { useDeletionQuestion } from '@/hooks/damage/use-deletion-question';
import { useAttempt } from '@/hooks/ui/use-attempt';
import { useAppDispatch } from '@/state/store';
import { deleteDraft } from '@/state/writes';

/** Asks first, and resolves to whether the draft was deleted. */
export function useDraftDeletion(id: string): () => Promise<boolean> {
	const dispatch = useAppDispatch();
	const attempt = useAttempt();
	const ask = useDeletionQuestion(id, DRAFT_WORDS.askDelete);
	return async () =>
		(await ask()) && attempt(() => dispatch(deleteDraft(id)), DRAFT_WORDS.deleted);
}
