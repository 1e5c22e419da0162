import { saveClosingWords } from '@/rules/commands/closing-words';
import { recordEntry } from '@/rules/commands/entries';
import { setFocus } from '@/rules/commands/focus';
import { saveMatter } from '@/rules/commands/matters';
import { setStatus } from '@/rules/commands/status';
import { saveStep } from '@/rules/commands/steps';
import type { Outcome, WholeJournal } from '@/types/journal';

import { Recorder } from './recorder';

export const SAMPLE_NOW = new Date('2027-03-18T20:40:00Z');

const DAYS: readonly (readonly [string, Outcome, string?])[] = [
	['02-26', 'stepped', 'Found the lease, in the shoebox of all places.'],
	['03-01', 'skipped'],
	['03-02', 'stepped', 'Took photos of the wall.'],
	['03-05', 'stepped'],
	['03-06', 'skipped', 'Long shift.'],
	['03-08', 'stepped', 'Read the part about repairs. It is his job.'],
	['03-09', 'stepped'],
	['03-11', 'skipped'],
	['03-12', 'stepped', 'Priya read my message and said it was fine.'],
	['03-15', 'stepped', 'Sent it.'],
	['03-16', 'skipped', 'Nothing to do but wait.'],
	['03-17', 'stepped', 'He replied. Someone can come next week.'],
];

/** The days on which a step was finished, and the step that followed. */
const NEXT_STEPS: Readonly<Record<string, string>> = {
	'02-26': 'Read what it says about repairs',
	'03-08': 'Write to him',
	'03-15': 'Offer him two mornings',
};

/** A few weeks in the life of someone made up. */
export function sampleJournal(): WholeJournal {
	const recorder = new Recorder('sample');

	recorder.startDay('2027-01-19');
	const tax = recorder.addMatter({
		title: 'The tax return',
		firstStep: 'Find last year’s login',
	});
	const reunion = recorder.addMatter({ title: 'Whether to go to the reunion' });
	const piano = recorder.addMatter({ title: 'Selling Dad’s piano', note: 'Not this year.' });
	recorder.startDay('2027-01-30');
	recorder.run((state, context) => setStatus(state, tax, 'complete', context));
	recorder.run((state, context) =>
		saveClosingWords(state, tax, 'It took one evening. They owed me forty pounds.', context),
	);
	recorder.run((state, context) => setStatus(state, reunion, 'end', context));
	recorder.run((state, context) => setStatus(state, piano, 'archive', context));
	recorder.addMatter({
		title: 'The tooth I keep ignoring',
		firstStep: 'Look up when the surgery opens',
	});
	recorder.addMatter({
		title: 'I owe Sam an apology',
		note: 'I was short with him at the café, and it was not about him at all.',
		firstStep: 'Suggest a walk',
	});
	recorder.addMatter({
		title: 'Asking to work four days a week',
		firstStep: 'Work out what it would cost',
	});

	recorder.startDay('2027-02-25');
	const first = {
		title: 'The damp',
		note: 'The patch behind the wardrobe is getting bigger. I keep putting it off because he will probably put the rent up.',
		firstStep: 'Find the lease',
	};
	const id = recorder.addMatter(first);
	recorder.run((state, context) => setFocus(state, id, context));
	for (const [day, outcome, note] of DAYS) {
		recorder.startDay(`2027-${day}`);
		recorder.run((state, context) =>
			recordEntry(state, { matterId: id, outcome, note }, context),
		);
		const nextStep = NEXT_STEPS[day];
		const finishedStep = recorder.state.matters.at(-1)!.firstStep;
		if (nextStep)
			recorder.run((state, context) =>
				saveStep(state, { matterId: id, finishedStep, nextStep }, context),
			);
	}
	const reworded = {
		title: 'Talk to the landlord about the damp',
		note: 'The patch behind the wardrobe is getting bigger. I kept putting it off because I hate asking for things, but the lease is on my side.',
		firstStep: 'Offer him two mornings',
	};
	recorder.run((state, context) => saveMatter(state, { id, ...reworded }, context));

	recorder.addDraft({ note: 'Something about how tired Mum sounded on the phone' });
	recorder.startDay('2027-03-18');
	recorder.addDraft({ title: 'Passport runs out in June?' });
	recorder.addDraft({
		title: 'I said yes to the committee and I don’t think I meant it',
		note: 'Tuesday evenings are the only quiet ones I have.',
	});
	return recorder.journal;
}
