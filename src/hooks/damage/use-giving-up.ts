import { DAMAGE_WORDS } from '@/constants/words/damage';
import { useTask } from '@/hooks/ui/use-task';
import { useAsk } from '@/providers/questions';
import { useAppDispatch } from '@/state/store';
import { giveUpDamage } from '@/state/writes';

/** Asks first. */
export function useGivingUp(): () => Promise<void> {
	const dispatch = useAppDispatch();
	const task = useTask();
	const ask = useAsk();
	return async () => {
		if (await ask(DAMAGE_WORDS.askGiveUp))
			await task.run(DAMAGE_WORDS.givingUp, () => dispatch(giveUpDamage()));
	};
}
