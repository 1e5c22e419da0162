import { useAppSelector } from '@/state/store';
import type { LocalDate, Matter } from '@/types/journal';
import { localDateOf } from '@/utils/time-zone';

/** The day on which the matter was set down. No day before it could have had an entry. */
export function useFirstDay({ createdAt }: Matter): LocalDate {
	const clock = useAppSelector((state) => state.clock);
	return localDateOf(new Date(createdAt), clock);
}
