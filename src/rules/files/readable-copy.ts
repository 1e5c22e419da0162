import groupBy from 'lodash/groupBy';

import { COPY_WORDS } from '@/constants/words/backup';
import { DRAFT_WORDS } from '@/constants/words/drafts';
import { HISTORY_WORDS } from '@/constants/words/history';
import { LOG_WORDS } from '@/constants/words/log';
import { MATTER_WORDS } from '@/constants/words/matters';
import { FIELD_NAMES } from '@/constants/words/writing';
import { describeEvent } from '@/rules/views/history';
import { mattersIn, orderDrafts, orderEntries, SEGMENTS } from '@/rules/views/lists';
import type { ChangeEvent, DailyEntry, Draft, Matter, Journal } from '@/types/journal';
import type { DateFormats } from '@/utils/date-format';
import { escapeMarkdown } from '@/utils/markdown';
import { toOneLine } from '@/utils/text';

function line(text: string): string {
	return escapeMarkdown(toOneLine(text));
}

function heading(depth: number, text: string): string {
	return `${'#'.repeat(depth)} ${line(text)}`;
}

/** Nothing, where there is no body. */
function section(depth: number, title: string, body: string): string {
	return body && `${heading(depth, title)}\n\n${body}`;
}

function list(items: readonly (readonly string[])[]): string {
	return items.map((parts) => `- ${line(parts.filter(Boolean).join(' · '))}`).join('\n');
}

function blocks(parts: readonly string[]): string {
	return parts.filter(Boolean).join('\n\n');
}

function writingCopy({ note, firstStep }: Draft | Matter, depth: number): string {
	return blocks([
		escapeMarkdown(note),
		section(depth, FIELD_NAMES.firstStep, escapeMarkdown(firstStep ?? '')),
	]);
}

/** One matter as Markdown, oldest day first. It has a History section only if given events. */
export function matterCopy(
	matter: Matter,
	entries: readonly DailyEntry[],
	events: readonly ChangeEvent[],
	dates: DateFormats,
	depth = 1,
): string {
	const log = orderEntries(entries)
		.reverse()
		.map(({ localDate, outcome, note }) => [
			dates.day(localDate, 'long'),
			LOG_WORDS.outcomes[outcome],
			note,
		]);
	const history = events.map((event) => [
		describeEvent(event, dates),
		dates.dayAndTime(event.at),
	]);

	return blocks([
		heading(depth, matter.title),
		line(
			`${MATTER_WORDS.statuses[matter.status]} · ${MATTER_WORDS.created(dates.dayOf(matter.createdAt))}`,
		),
		writingCopy(matter, depth + 1),
		section(depth + 1, LOG_WORDS.title, list(log)),
		section(depth + 1, HISTORY_WORDS.title, list(history)),
	]);
}

export function journalCopy(journal: Journal, dates: DateFormats): string {
	const entries = groupBy(journal.entries, (entry) => entry.matterId);
	const events = groupBy(journal.events, (event) => event.matterId);
	const matters = SEGMENTS.flatMap((segment) =>
		mattersIn(journal.matters, segment, journal.focusMatterId),
	);
	const drafts = orderDrafts(journal.drafts).map((draft) =>
		blocks([heading(3, toOneLine(draft.title) || COPY_WORDS.untitled), writingCopy(draft, 4)]),
	);

	return blocks([
		heading(1, COPY_WORDS.heading),
		...matters.map((matter) =>
			matterCopy(matter, entries[matter.id] ?? [], events[matter.id] ?? [], dates, 2),
		),
		section(2, DRAFT_WORDS.title, blocks(drafts)),
	]);
}
