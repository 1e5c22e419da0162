import { LIMITS } from '@/constants/limits';
import type { History } from '@/rules/files/merge/event-order';
import type { Change, Part } from '@/rules/files/merge/part';
import type { Matter } from '@/types/journal';
import { countExcess } from '@/utils/characters';

/** Reopen clears the words, and so do those that another device wrote without sight of it. */
function changesIn(history: History): Change<string | null>[] {
	let isReopened = false;
	return history.flatMap((event) => {
		const { kind, before, after } = event;
		if (kind === 'completed' || kind === 'ended') isReopened = false;
		if (kind === 'reopened') isReopened = true;
		if (kind !== 'reopened' && kind !== 'closing_words_changed') return [];
		// A line edited by hand may hold more than a matter can.
		if (countExcess(after ?? '', LIMITS.closingWords) > 0) return [];
		return { event, before, after: isReopened ? null : after };
	});
}

export const CLOSING_WORDS_PART: Part<Matter, string | null> = {
	valueIn: (matter) => matter.closingWords ?? null,
	firstValue: () => null,
	changesIn,
	valuesIn: (history) =>
		history
			.filter(({ kind }) => kind === 'closing_words_changed')
			.flatMap(({ before, after }) => [null, before, after]),
	lineFor: ({ id, updatedAt, closingWords = null }, before) => ({
		matterId: id,
		at: updatedAt,
		kind: 'closing_words_changed',
		before,
		after: closingWords,
	}),
};
