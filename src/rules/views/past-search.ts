import chunk from 'lodash/chunk';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';

import { orderEntries } from '@/rules/views/lists';
import type { PastRows } from '@/rules/views/past';
import {
	type Search,
	searchDailyNotes,
	searchFinishedSteps,
	searchWholeMatters,
} from '@/rules/views/search';
import type { Instant, LocalDate, Matter, Outcome } from '@/types/journal';
import type { Zone } from '@/types/region';
import { localDateOf } from '@/utils/time-zone';

interface MatchLine {
	readonly kind: Outcome | 'finished' | 'note' | 'step' | 'closingWords';
	readonly text: string;
}

/** A matter, a daily note or a finished step that holds every word of a search. */
export interface Match {
	readonly id: string;
	readonly matter: Matter;
	readonly date: LocalDate;
	/** All that was searched in it, apart from a title. */
	readonly lines: readonly MatchLine[];
}

export interface PastSearch {
	/** The newest `most` matches, newest first. */
	readonly find: (query: string, most: number) => Match[];
	/** A row's first search is its slow one. These small tasks get that over before a key needs it. */
	readonly warmUps: () => (() => void)[];
}

const ROWS_PER_WARM_UP = 50;

function linesOf({ note, firstStep, closingWords }: Matter): MatchLine[] {
	return [
		{ kind: 'note', text: note },
		{ kind: 'step', text: firstStep ?? '' },
		{ kind: 'closingWords', text: closingWords ?? '' },
	];
}

function inSlices<Row>(search: Search<Row>, rows: readonly Row[]): (() => void)[] {
	return chunk(rows, ROWS_PER_WARM_UP).map((slice) => () => search(slice, 'any'));
}

export function createPastSearch(rows: PastRows, zone: Zone): PastSearch {
	const dayOf = (at: Instant): LocalDate => localDateOf(new Date(at), zone);
	// Left until it is needed, so that the page opens without it.
	const prepare = once(() => {
		const mattersById = new Map(rows.matters.map((matter) => [matter.id, matter]));
		const steps = rows.steps.filter(({ matterId }) => mattersById.has(matterId));
		const entries = Object.values(rows.entriesByYear).flat();
		return {
			mattersById,
			matters: sortBy(rows.matters, 'createdAt').reverse(),
			entries: orderEntries(entries.filter(({ note }) => note)),
			steps: sortBy(steps, 'at').reverse(),
		};
	});

	function find(query: string, most: number): Match[] {
		const { mattersById, matters, entries, steps } = prepare();
		const found: Match[] = [];
		function add(id: string, matterId: string, date: LocalDate, lines: MatchLine[]): void {
			const matter = mattersById.get(matterId);
			if (matter) found.unshift({ id, matter, date, lines });
		}

		for (const { id, matterId, at, before } of searchFinishedSteps(steps, query, most))
			add(id, matterId, dayOf(at), [{ kind: 'finished', text: before ?? '' }]);
		for (const { id, matterId, localDate, outcome, note } of searchDailyNotes(
			entries,
			query,
			most,
		))
			add(id, matterId, localDate, [{ kind: outcome, text: note }]);
		for (const matter of searchWholeMatters(matters, query, most))
			add(matter.id, matter.id, dayOf(matter.createdAt), linesOf(matter));
		return sortBy(found, 'date').reverse().slice(0, most);
	}

	function warmUps(): (() => void)[] {
		const { matters, entries, steps } = prepare();
		return [
			...inSlices(searchWholeMatters, matters),
			...inSlices(searchDailyNotes, entries),
			...inSlices(searchFinishedSteps, steps),
		];
	}

	return { find, warmUps };
}
