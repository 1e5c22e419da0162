import { withClosingWords } from '@/rules/commands/closing-words';
import { CLOSING_WORDS_PART } from '@/rules/files/merge/closing-words-part';
import { type History, weave } from '@/rules/files/merge/event-order';
import type { MatterRows } from '@/rules/files/merge/matter-rows';
import { mergeDays } from '@/rules/files/merge/merge-days';
import { mergeParts } from '@/rules/files/merge/merge-parts';
import type { Side } from '@/rules/files/merge/part';
import { reuseIfSame } from '@/rules/files/merge/same-rows';
import { ARCHIVED_PART, CLOSING_PART, toStatusFields } from '@/rules/files/merge/status-parts';
import { textPart } from '@/rules/files/merge/text-part';
import type { Matter } from '@/types/journal';

const MATTER_PARTS = {
	title: textPart('title', (text) => text ?? ''),
	note: textPart('note', (text) => text ?? ''),
	firstStep: textPart('firstStep', (text) => text),
	// Two parts, so that a matter completed here and then archived there is archived as completed.
	closing: CLOSING_PART,
	isArchived: ARCHIVED_PART,
	closingWords: CLOSING_WORDS_PART,
};

function mergeRecord(ours: MatterRows, theirs: MatterRows, woven: History): Side<Matter> {
	const base = ours.matter ?? theirs.matter;
	if (!base) return { row: undefined, history: woven };

	const sides = [ours, theirs].map(({ matter, events }) => ({ row: matter, history: events }));
	const { values, updatedAt, history } = mergeParts(MATTER_PARTS, base, sides, woven);
	const { closing, isArchived, closingWords, ...text } = values;
	const hasFinishedStep =
		sides.some(({ row }) => row?.hasFinishedStep) ||
		history.some(({ kind }) => kind === 'step_finished');
	const matter = {
		...base,
		...text,
		...toStatusFields(closing, isArchived),
		updatedAt,
		...(hasFinishedStep && { hasFinishedStep }),
	};
	return { row: reuseIfSame(base, withClosingWords(matter, closingWords)), history };
}

/** Looks at no other matter, so deleting one never changes how another merges. */
export function mergeMatter(ours: MatterRows, theirs: MatterRows): MatterRows {
	if (ours === theirs) return ours;

	const { row, history } = mergeRecord(ours, theirs, weave(ours.events, theirs.events));
	return { matter: row, ...mergeDays(ours, theirs, history) };
}
