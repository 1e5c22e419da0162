import { FOCUS_WORDS } from '@/constants/words/focus';
import { useTask } from '@/hooks/ui/use-task';
import { useAsk } from '@/providers/questions';
import { useAppDispatch } from '@/state/store';
import { discardText, moveTextToDraft } from '@/state/writes';
import type { UnsavedText } from '@/types/unsaved-text';

interface EarlierNote {
	readonly keepAsDraft: () => void;
	readonly discard: () => Promise<void>;
}

export function useEarlierNote({ id, ownerId, day, field }: UnsavedText): EarlierNote {
	const dispatch = useAppDispatch();
	const ask = useAsk();
	const task = useTask();
	const { keeping, discarding } = FOCUS_WORDS.earlierNote;

	return {
		keepAsDraft: () => void task.run(keeping, () => dispatch(moveTextToDraft(id))),
		async discard() {
			if (await ask(FOCUS_WORDS.askDiscardNote))
				await task.run(discarding, () => dispatch(discardText({ ownerId, day }, [field])));
		},
	};
}
