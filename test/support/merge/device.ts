import seedrandom from 'seedrandom';

import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { promoteDraft, saveDraft } from '@/rules/commands/drafts';
import { recordEntry, removeEntry } from '@/rules/commands/entries';
import { setFocus } from '@/rules/commands/focus';
import { saveMatter } from '@/rules/commands/matters';
import { setStatus } from '@/rules/commands/status';
import { mergeJournals } from '@/rules/files/merge/merge-journals';
import { applyChange, toOpenJournal, toWholeJournal } from '@/rules/open-journal';
import { NO_WRITING, toWriting } from '@/rules/writing';
import { splitWaiting } from '@/utils/waiting';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const copyOf = (journal) => JSON.parse(JSON.stringify(journal));

/** The true time and the dice, which all devices of a test share. */
export const newWorld = (seed) => ({
	now: Date.parse('2026-06-01T08:00:00Z'),
	random: seedrandom.alea(String(seed)),
});

/** A journal that the app's own rules write, on a clock that is `clockError` ahead of the world's. */
export class Device {
	clockError = 0;

	constructor(world, journal = EMPTY_JOURNAL) {
		this.world = world;
		this.journal = copyOf(journal);
	}

	newId = () =>
		'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
			Math.floor(this.world.random() * 16).toString(16),
		);

	run(rule) {
		this.world.now += MINUTE;
		const at = new Date(this.world.now + this.clockError).toISOString();
		const shown = toOpenJournal(splitWaiting(this.journal).journal);
		const change = rule(shown, { at, localDate: at.slice(0, 10), newId: this.newId });
		const events = this.journal.events
			.filter((event) => event.matterId !== change.deletedMatterId)
			.concat(change.added?.events ?? []);
		this.journal = {
			...toWholeJournal(applyChange(toOpenJournal(this.journal), change)),
			events,
		};
		return change;
	}

	draft(id) {
		return this.journal.drafts.find((draft) => draft.id === id);
	}

	matter(id) {
		return this.journal.matters.find((matter) => matter.id === id);
	}

	saveDraft(fields, id = this.newId()) {
		const writing = { id, ...NO_WRITING, ...this.draft(id), ...fields };
		this.run((state, context) => saveDraft(state, writing, context, new Set()));
		return id;
	}

	/** Returns the matter's id. */
	promote(id, fields) {
		const writing = { ...this.draft(id), ...fields };
		return this.run((state, context) => promoteDraft(state, writing, context)).added.matters[0]
			.id;
	}

	edit(id, fields) {
		const writing = { id, ...toWriting(this.matter(id)), ...fields };
		this.run((state, context) => saveMatter(state, writing, context));
	}

	setStatus(id, action) {
		this.run((state, context) => setStatus(state, id, action, context));
	}

	focus(id) {
		this.run((state, context) => setFocus(state, id, context));
	}

	record(outcome, note) {
		const answer = { matterId: this.journal.focusMatterId, outcome, note };
		this.run((state, context) => recordEntry(state, answer, context));
	}

	undo() {
		this.run((state, context) =>
			removeEntry(state, { matterId: state.focusMatterId }, context),
		);
	}

	/** Returns the summary. */
	restore(backup) {
		const { journal, summary } = mergeJournals(this.journal, copyOf(backup));
		this.journal = journal;
		return summary;
	}
}

/** Two devices with one journal: a draft, and a focused matter whose day is recorded. */
export function twoDevices() {
	const a = new Device(newWorld('examples'));
	const matterId = a.promote(a.saveDraft({ title: 'The boiler', note: 'It knocks.' }));
	const draftId = a.saveDraft({ title: 'Call Mum', note: 'About Sunday.' });
	a.focus(matterId);
	a.record('stepped', 'Rang them');
	return { a, b: new Device(a.world, a.journal), matterId, draftId };
}
