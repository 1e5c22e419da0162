import groupBy from 'lodash/groupBy';

import { DOCUMENT_WORDS } from '@/constants/words/copy';
import { FIELD_NAMES } from '@/constants/words/writing';
import { caption, section, writing } from '@/rules/files/readable-copy/blocks';
import { matterBlocks } from '@/rules/files/readable-copy/matter-blocks';
import { spanOf } from '@/rules/files/readable-copy/period';
import { mattersIn, orderDrafts, SEGMENTS } from '@/rules/views/lists';
import type { CopyBlock, CopyChoices } from '@/types/copy';
import type { Draft, WholeJournal, LocalDate, Matter } from '@/types/journal';
import type { Region } from '@/types/region';
import { createDateFormats, type DateFormats } from '@/utils/date-format';
import { toOneLine } from '@/utils/text';

export function mattersInCopyOrder(matters: readonly Matter[], focusId: string | null): Matter[] {
	return SEGMENTS.flatMap((segment) => mattersIn(matters, segment, focusId));
}

function draftBlocks(draft: Draft, dates: DateFormats): CopyBlock[] {
	return [
		{ kind: 'heading', text: toOneLine(draft.title) || DOCUMENT_WORDS.untitled },
		caption(() => [DOCUMENT_WORDS.draft, DOCUMENT_WORDS.began(dates.dayOf(draft.createdAt))]),
		...writing(draft.note),
		...section(FIELD_NAMES.firstStep, writing(draft.firstStep)),
	];
}

/** What the preview, the PDF and the Markdown all show. Empty if the choices take nothing in. */
export function composeCopy(
	journal: WholeJournal,
	{ matterIds, period, hasDrafts, hasHistory }: CopyChoices,
	region: Region,
	today: LocalDate,
): CopyBlock[] {
	const dates = createDateFormats(region);
	const span = spanOf(period, today, region);
	const scope = { span, dates, hasHistory };
	const entries = groupBy(journal.entries, (entry) => entry.matterId);
	const events = groupBy(journal.events, (event) => event.matterId);

	const matters = mattersInCopyOrder(journal.matters, journal.focusMatterId)
		.filter(({ id }) => matterIds.has(id))
		.flatMap((matter) =>
			matterBlocks(matter, entries[matter.id] ?? [], events[matter.id] ?? [], scope),
		);
	const drafts = orderDrafts(hasDrafts ? journal.drafts : [])
		.filter(({ createdAt }) => span.hasInstant(createdAt))
		.flatMap((draft) => draftBlocks(draft, dates));
	if (matters.length + drafts.length === 0) return [];

	const lastDay = dates.day(today, 'long');
	const covered = span.firstDay
		? DOCUMENT_WORDS.span(dates.day(span.firstDay, 'long'), lastDay)
		: DOCUMENT_WORDS.asOf(lastDay);
	return [
		{ kind: 'title', text: DOCUMENT_WORDS.title },
		caption(() => [covered]),
		...matters,
		...drafts,
	];
}
