import { DAMAGE_WORDS } from '@/constants/words/damage';
import { PREVIEW_WORDS } from '@/constants/words/restore';
import type { DamagedValue } from '@/types/damage';
import type { ChangeEvent } from '@/types/journal';
import type { DateFormats } from '@/utils/date-format';
import { separator } from '@/utils/language';

const COUNTED = ['matters', 'drafts', 'entries', 'events'] as const;

/** Where a damaged page belongs in a matter's History. */
interface HistoryGap {
	readonly id: string;
	readonly gap: DamagedValue;
}

export type HistoryLine = ChangeEvent | HistoryGap;

/** "2 matters · 61 daily entries", or as much as is known. */
export function describeContents({ kind, summary }: DamagedValue): string {
	if (!summary) return DAMAGE_WORDS.parts[kind];
	return COUNTED.filter((table) => summary[table] > 0)
		.map((table) => PREVIEW_WORDS.rows[table](summary[table]))
		.concat(summary.unsaved > 0 ? DAMAGE_WORDS.unsaved : [])
		.join(separator());
}

export function describePeriod({ summary }: DamagedValue, dates: DateFormats): string | undefined {
	return summary
		? DAMAGE_WORDS.period(dates.dayOf(summary.from), dates.dayOf(summary.to))
		: undefined;
}

/** A matter's events, newest first, with a gap for each damaged page that held some. */
export function historyLines(
	matterId: string,
	events: readonly ChangeEvent[],
	damaged: readonly DamagedValue[],
): HistoryLine[] {
	const lines: HistoryLine[] = [...events];
	for (const gap of damaged.filter(({ historyOf }) => historyOf.includes(matterId))) {
		const start = gap.summary?.from ?? '';
		const place = lines.findIndex((line) => 'at' in line && line.at > start);
		lines.splice(place < 0 ? lines.length : place, 0, { id: gap.name, gap });
	}
	return lines.reverse();
}
