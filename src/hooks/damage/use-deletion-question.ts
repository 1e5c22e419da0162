import { DAMAGE_WORDS } from '@/constants/words/damage';
import { type Question, useAsk } from '@/providers/questions';
import { selectHasDamage } from '@/state/damage-slice';
import { isInDamage } from '@/state/reads';
import { useAppDispatch, useAppSelector } from '@/state/store';

/** Asks before deleting drafts or a matter, and says so if a damaged page would go too. */
export function useDeletionQuestion(
	ids: readonly string[],
	question: () => Question,
): () => Promise<boolean> {
	const dispatch = useAppDispatch();
	const hasDamage = useAppSelector(selectHasDamage);
	const ask = useAsk();

	const withWarning = (): Question => ({
		...question(),
		body: `${question().body}\n\n${DAMAGE_WORDS.alsoGivesUp}`,
	});

	return async () => {
		const givesUp = await dispatch(isInDamage(ids)).catch(() => hasDamage);

		return (await ask(givesUp ? withWarning : question)) !== null;
	};
}
