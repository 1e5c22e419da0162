import seedrandom from 'seedrandom';

import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { promoteDraft, saveDraft } from '@/rules/commands/drafts';
import type { CommandContext } from '@/rules/commands/events';
import { applyChange, toOpenJournal, toWholeJournal } from '@/rules/open-journal';
import { NO_WRITING } from '@/rules/writing';
import type { ChangeSet } from '@/types/change-set';
import type {
	ChangeEvent,
	OpenJournal,
	LocalDate,
	Submission,
	WholeJournal,
	Writing,
} from '@/types/journal';

const MINUTE = 60_000;

/** Builds a journal by running the app's own rules on a made-up clock, with seeded ids. */
export class Recorder {
	readonly random: () => number;
	state = toOpenJournal(EMPTY_JOURNAL);
	private readonly events: ChangeEvent[] = [];
	private time = 0;

	constructor(seed: string | number) {
		this.random = seedrandom.alea(String(seed));
	}

	get journal(): WholeJournal {
		return { ...toWholeJournal(this.state), events: [...this.events] };
	}

	startDay(date: LocalDate): void {
		this.time = Date.parse(`${date}T08:00:00Z`);
	}

	run(rule: (state: OpenJournal, context: CommandContext) => ChangeSet): void {
		this.time += Math.ceil(this.random() * 40) * MINUTE;
		const at = new Date(this.time).toISOString();
		const change = rule(this.state, { at, localDate: at.slice(0, 10), newId: this.newId });
		this.state = applyChange(this.state, change);
		this.events.push(...(change.added?.events ?? []));
	}

	addDraft(writing: Partial<Writing>): Submission {
		const draft = { id: this.newId(), ...NO_WRITING, ...writing };
		this.run((state, context) => saveDraft(state, draft, context, new Set()));
		return draft;
	}

	/** Returns the matter's id. */
	addMatter(writing: Partial<Writing>): string {
		const draft = this.addDraft(writing);
		this.run((state, context) => promoteDraft(state, draft, context));
		return this.state.matters.at(-1)!.id;
	}

	private readonly newId = (): string =>
		'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
			Math.floor(this.random() * 16).toString(16),
		);
}
