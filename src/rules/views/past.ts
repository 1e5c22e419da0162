import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type {
	ChangeEvent,
	Instant,
	LocalDate,
	Matter,
	OpenJournal,
	Outcome,
} from '@/types/journal';
import type { Zone } from '@/types/region';
import { firstOfMonth, yearOf } from '@/utils/local-date';
import { localDateOf, localMonthOf } from '@/utils/time-zone';

/** All that Look back reads. Drafts are no part of it. */
export interface PastRows extends Pick<OpenJournal, 'matters' | 'entriesByYear'> {
	readonly steps: readonly ChangeEvent[];
}

/** One thing that happened to a matter, with the words that go with it. */
interface Happening {
	readonly matterId: string;
	readonly kind: Outcome | 'began' | 'finished' | 'completed' | 'ended';
	readonly at: Instant;
	readonly text: string;
}

export interface MatterDay {
	readonly matter: Matter;
	/** In the order in which they happened. */
	readonly happenings: readonly Happening[];
}

export interface PastDay {
	readonly date: LocalDate;
	readonly matters: readonly MatterDay[];
}

export interface Past {
	/** The months that hold something, newest first. */
	readonly months: readonly LocalDate[];
	/** The day on which the first matter was set down. */
	readonly since: LocalDate | undefined;
	/** Newest first. */
	readonly daysOf: (month: LocalDate) => PastDay[];
}

function beginningAndEnding(matter: Matter): Happening[] {
	const { id: matterId, createdAt, closedAt, closingWords = '' } = matter;
	const beginning: Happening = { matterId, kind: 'began', at: createdAt, text: '' };
	if (!closedAt) return [beginning];
	const kind = (matter.statusBeforeArchive ?? matter.status) === 'ended' ? 'ended' : 'completed';
	return [beginning, { matterId, kind, at: closedAt, text: closingWords }];
}

function toFinishing({ matterId, at, before }: ChangeEvent): Happening {
	return { matterId, kind: 'finished', at, text: before ?? '' };
}

/** An answer keeps the day that it was given for. The rest fall on their day in `zone`. */
export function arrangePast({ matters, entriesByYear, steps }: PastRows, zone: Zone): Past {
	const mattersById = new Map(matters.map((matter) => [matter.id, matter]));
	const byMonth = groupBy(
		matters
			.flatMap(beginningAndEnding)
			.concat(steps.filter(({ matterId }) => mattersById.has(matterId)).map(toFinishing)),
		({ at }) => localMonthOf(at, zone),
	);
	const months = new Set(Object.keys(byMonth));
	for (const entries of Object.values(entriesByYear))
		for (const { localDate } of entries) months.add(firstOfMonth(localDate));

	function byMatter(ofDay: readonly Happening[]): MatterDay[] {
		return Object.entries(groupBy(sortBy(ofDay, 'at'), 'matterId'))
			.flatMap(([id, happenings]) => {
				const matter = mattersById.get(id);
				return matter ? { matter, happenings } : [];
			})
			.reverse();
	}

	function daysOf(month: LocalDate): PastDay[] {
		const byDay = groupBy(byMonth[month], ({ at }) => localDateOf(new Date(at), zone));
		for (const entry of entriesByYear[yearOf(month)] ?? []) {
			const { matterId, localDate, outcome: kind, recordedAt: at, note: text } = entry;
			if (firstOfMonth(localDate) === month)
				(byDay[localDate] ??= []).push({ matterId, kind, at, text });
		}
		const days = Object.entries(byDay).map(([date, all]) => ({ date, matters: byMatter(all) }));
		return sortBy(days, 'date').reverse();
	}

	const first = minBy(matters, 'createdAt');
	return {
		months: [...months].sort().reverse(),
		since: first && localDateOf(new Date(first.createdAt), zone),
		daysOf,
	};
}

/** A day's answer across its matters. A step on any of them makes it a day with a step. */
export function outcomeOf({ matters }: PastDay): Outcome | undefined {
	const kinds = matters.flatMap(({ happenings }) => happenings.map(({ kind }) => kind));
	return (['stepped', 'skipped'] as const).find((outcome) => kinds.includes(outcome));
}
