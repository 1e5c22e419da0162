import { saveClosingWords } from '@/rules/commands/closing-words';
import { recordEntry } from '@/rules/commands/entries';
import { setFocus } from '@/rules/commands/focus';
import { saveMatter } from '@/rules/commands/matters';
import { setStatus } from '@/rules/commands/status';
import { saveStep } from '@/rules/commands/steps';
import { MATTER_FIELDS, toWriting } from '@/rules/writing';
import type { LocalDate, WholeJournal } from '@/types/journal';
import { daysFrom, shiftDays } from '@/utils/local-date';

import { type Language, writeProse } from './prose';
import { Recorder } from './recorder';

/** Matters and edits a day, and the usual length of a note. */
const HABITS = {
	usual: { matters: 100 / 365, edits: 200 / 365, note: 200 },
	heavy: { matters: 1, edits: 3, note: 1300 },
	'one matter': { matters: 0, edits: 20 / 365, note: 200 },
};

const MOST_ACTIVE = 12;

export interface JournalRecipe {
	readonly seed: string | number;
	readonly days: number;
	readonly language?: Language;
	readonly habit?: keyof typeof HABITS;
	readonly lastDay?: LocalDate;
}

/** A journal with an entry for each day, 60% of them with a note, and three drafts. */
export function generateJournal(recipe: JournalRecipe): WholeJournal {
	const { seed, days, language = 'english', habit = 'usual', lastDay = '2026-12-31' } = recipe;
	const rates = HABITS[habit];
	const recorder = new Recorder(seed);
	const { random } = recorder;
	const lengths = { title: 28, note: rates.note, firstStep: 32 };
	const active: string[] = [];

	const pick = <Item>(items: readonly Item[]): Item =>
		items[Math.floor(random() * items.length)]!;
	const prose = (length: number): string =>
		writeProse(random, language, Math.ceil(length * (0.5 + random())));
	const repeat = (rate: number, act: () => void): void => {
		for (let count = Math.floor(rate + random()); count > 0; count--) act();
	};

	function closeOldest(): void {
		const id = active.shift()!;
		recorder.run((state, context) =>
			setStatus(state, id, pick(['complete', 'complete', 'end']), context),
		);
		if (random() < 0.5)
			recorder.run((state, context) => saveClosingWords(state, id, prose(70), context));
		if (random() < 0.3)
			recorder.run((state, context) => setStatus(state, id, 'archive', context));
	}

	function addMatter(): void {
		const id = recorder.addMatter({
			title: prose(lengths.title),
			note: prose(lengths.note),
			firstStep: prose(lengths.firstStep),
		});
		if (active.push(id) > MOST_ACTIVE) closeOldest();
		if (!recorder.state.focusMatterId || random() < 0.4)
			recorder.run((state, context) => setFocus(state, id, context));
	}

	function edit(): void {
		const id = pick(active);
		const field = habit === 'heavy' ? 'note' : pick(MATTER_FIELDS);
		const writing = toWriting(recorder.state.matters.findLast((matter) => matter.id === id)!);
		const text = prose(lengths[field]);
		recorder.run((state, context) =>
			field === 'firstStep'
				? saveStep(
						state,
						{ matterId: id, finishedStep: writing.firstStep, nextStep: text },
						context,
					)
				: saveMatter(state, { id, ...writing, [field]: text }, context),
		);
	}

	for (const date of daysFrom(shiftDays(lastDay, 1 - days), days)) {
		recorder.startDay(date);
		repeat(active.length === 0 ? 1 : rates.matters, addMatter);
		repeat(rates.edits, edit);
		const answer = {
			outcome: pick(['stepped', 'stepped', 'skipped'] as const),
			note: random() < 0.6 ? prose(55) : '',
		};
		recorder.run((state, context) =>
			recordEntry(state, { matterId: state.focusMatterId!, ...answer }, context),
		);
	}
	repeat(3, () => recorder.addDraft({ title: prose(lengths.title), note: prose(lengths.note) }));
	return recorder.journal;
}
