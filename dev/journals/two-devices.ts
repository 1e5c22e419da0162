import { promoteDraft, saveDraft } from '@/rules/commands/drafts';
import { recordEntry, removeEntry } from '@/rules/commands/entries';
import { setFocus } from '@/rules/commands/focus';
import type { WholeJournal } from '@/types/journal';

import { Recorder } from './recorder';

const TITLES = ['The noise the boiler makes', 'Whether to tell Jo', 'The letter from the bank'];

/**
 * One journal, as each of two devices has it after working apart. Both reworded the same drafts. The
 * other device also undid a day, and saved a draft as a matter.
 */
export function divergedJournal(device: 'this' | 'other', rewordedDrafts: number): WholeJournal {
	const recorder = new Recorder('two devices');
	recorder.startDay('2027-01-04');
	const drafts = Array.from({ length: rewordedDrafts }, (_, index) =>
		recorder.addDraft({ title: TITLES[index] ?? `Worry ${index + 1}` }),
	);
	const promoted = recorder.addDraft({ title: 'Book the eye test' });
	const matterId = recorder.addMatter({ title: 'Sort the parking fine' });
	recorder.startDay('2027-02-01');
	recorder.run((state, context) => setFocus(state, matterId, context));
	recorder.run((state, context) => recordEntry(state, { matterId, outcome: 'stepped' }, context));

	if (device === 'other') {
		recorder.run((state, context) => removeEntry(state, { matterId }, context));
		recorder.run((state, context) => promoteDraft(state, promoted, context));
	}
	const note = device === 'this' ? 'It can wait until Monday.' : 'Ask Priya what she would do.';
	for (const draft of drafts)
		recorder.run((state, context) => saveDraft(state, { ...draft, note }, context, new Set()));
	return recorder.journal;
}
