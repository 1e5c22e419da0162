import { DAMAGE_WORDS } from '@/constants/words/damage';
import { useAttempt } from '@/hooks/ui/use-attempt';
import { useAsk } from '@/providers/questions';
import { useAppDispatch } from '@/state/store';
import { giveUpDamage } from '@/state/writes';

/** Asks first. */
export function useGivingUp(): () => Promise<void> {
	const dispatch = useAppDispatch();
	const attempt = useAttempt();
	const ask = useAsk();
	return async () => {
		if (await ask(DAMAGE_WORDS.askGiveUp)) await attempt(() => dispatch(giveUpDamage()));
	};
}
