import type { LocalDate, OpenJournal } from '@/types/journal';
import type { UnsavedText } from '@/types/unsaved-text';
import { isBlank } from '@/utils/text';

/** The unsaved notes whose day has passed, or whose matter has left Focus. Newest first. */
export function earlierNotes(
	{ unsaved, focusMatterId }: OpenJournal,
	today: LocalDate,
): UnsavedText[] {
	return unsaved
		.filter(({ field, text }) => field === 'entryNote' && !isBlank(text))
		.filter(({ ownerId, day }) => ownerId !== focusMatterId || day !== today)
		.reverse();
}
