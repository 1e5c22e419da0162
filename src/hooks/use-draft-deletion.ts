import { DRAFT_WORDS } from '@/constants/words/drafts';
import { useAttempt } from '@/hooks/use-attempt';
import { useAsk } from '@/providers/questions';
import { useAppDispatch } from '@/state/store';
import { deleteDraft } from '@/state/writes';

/** Asks first, and resolves to whether the draft was deleted. */
export function useDraftDeletion(id: string): () => Promise<boolean> {
	const dispatch = useAppDispatch();
	const attempt = useAttempt();
	const ask = useAsk();
	return async () =>
		(await ask(DRAFT_WORDS.askDelete)) &&
		attempt(() => dispatch(deleteDraft(id)), DRAFT_WORDS.deleted);
}
