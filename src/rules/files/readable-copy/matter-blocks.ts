import * as v from 'valibot';

import { DOCUMENT_WORDS } from '@/constants/words/copy';
import { HISTORY_WORDS } from '@/constants/words/history';
import { EDIT_WORDS } from '@/constants/words/history-edits';
import { LOG_WORDS } from '@/constants/words/log';
import { MATTER_WORDS } from '@/constants/words/matters';
import { stepName } from '@/constants/words/writing';
import { caption, datedRow, section, writing } from '@/rules/files/readable-copy/blocks';
import type { Span } from '@/rules/files/readable-copy/period';
import { describeEvent } from '@/rules/views/history';
import { orderEntries } from '@/rules/views/lists';
import type { CopyBlock } from '@/types/copy';
import type { ChangeEvent, DailyEntry, Matter } from '@/types/journal';
import { answerTextSchema } from '@/types/schema';
import type { DateFormats } from '@/utils/date-format';

interface Scope {
	readonly span: Span;
	readonly dates: DateFormats;
	readonly hasHistory: boolean;
}

/** An answer goes by the day that it was for, which travel can part from the day of its event. */
function isInSpan({ kind, at, before, after }: ChangeEvent, span: Span): boolean {
	if (!span.hasInstant(at)) return false;
	if (span.firstDay === null || !kind.startsWith('entry_')) return true;
	return span.hasDay(v.parse(answerTextSchema, after ?? before).localDate);
}

/** An edit quotes whole wordings, which on an older matter may date from before the period. */
function describeWithoutWording(event: ChangeEvent, dates: DateFormats): string {
	if (event.kind === 'field_edited') return EDIT_WORDS[event.field ?? 'note'].edited();
	if (event.kind === 'closing_words_changed') return EDIT_WORDS.closingWords.edited();
	return describeEvent(event, dates);
}

/** Nothing, unless the matter began, closed, or had a step or an answer within the period. */
export function matterBlocks(
	matter: Matter,
	allEntries: readonly DailyEntry[],
	allEvents: readonly ChangeEvent[],
	{ span, dates, hasHistory }: Scope,
): CopyBlock[] {
	const isNew = span.hasInstant(matter.createdAt);
	const closedAt = matter.closedAt && span.hasInstant(matter.closedAt) ? matter.closedAt : null;
	const events = allEvents.filter((event) => isInSpan(event, span));
	const steps = events
		.filter(({ kind }) => kind === 'step_finished')
		.map(({ at, before }) =>
			datedRow(() => dates.dayOf(at), { kind: 'writing', text: before ?? '' }),
		);
	const outcomes = { ...LOG_WORDS.outcomes };
	const log = orderEntries(allEntries.filter(({ localDate }) => span.hasDay(localDate)))
		.reverse()
		.map(({ localDate, outcome, note }) =>
			datedRow(() => dates.day(localDate, 'short'), {
				kind: 'writing',
				outcome: outcomes[outcome],
				text: note,
			}),
		);
	if (!isNew && !closedAt && steps.length + log.length === 0) return [];

	const describe = isNew ? describeEvent : describeWithoutWording;
	const history = (hasHistory ? events : []).map((event) =>
		datedRow(() => dates.dayAndTime(event.at), { kind: 'event', text: describe(event, dates) }),
	);

	return [
		{ kind: 'heading', text: matter.title },
		caption(() => [
			MATTER_WORDS.statuses[matter.status],
			isNew ? DOCUMENT_WORDS.began(dates.dayOf(matter.createdAt)) : null,
			closedAt && DOCUMENT_WORDS.closed(dates.dayOf(closedAt)),
		]),
		...writing(isNew ? matter.note : null),
		...section(DOCUMENT_WORDS.closingWords, writing(closedAt && matter.closingWords)),
		...section(DOCUMENT_WORDS.finishedSteps, steps),
		...section(stepName(matter), writing(isNew || steps.length > 0 ? matter.firstStep : null)),
		...section(LOG_WORDS.title, log),
		...section(HISTORY_WORDS.title, history),
	];
}
