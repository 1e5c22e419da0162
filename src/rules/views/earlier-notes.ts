import { findMatter } from '@/rules/open-journal';
import type { LocalDate, OpenJournal } from '@/types/journal';
import type { UnsavedText } from '@/types/unsaved-text';
import { isBlank } from '@/utils/text';

/**
 * The unsaved texts that no field shows any more: a note whose day has passed or whose matter has
 * left Focus, a step for a matter that has closed, and closing words for one reopened. Newest first.
 */
export function earlierNotes(
	{ unsaved, matters, focusMatterId }: OpenJournal,
	today: LocalDate,
): UnsavedText[] {
	function hasNoField({ field, ownerId, day }: UnsavedText): boolean {
		if (field === 'entryNote') return ownerId !== focusMatterId || day !== today;
		if (field === 'nextStep') return findMatter(matters, ownerId)?.status !== 'active';
		return field === 'closingWords' && !findMatter(matters, ownerId)?.closedAt;
	}
	return unsaved.filter((row) => hasNoField(row) && !isBlank(row.text)).reverse();
}
