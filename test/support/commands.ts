import { randomUUID } from 'expo-crypto';
import fc from 'fast-check';

import * as writes from '@/state/writes';

import { setRegion } from './device/region';

const text = (maxLength) => fc.string({ unit: 'grapheme', maxLength, size: 'max' });
const writing = fc.record({ title: text(125), note: text(150), firstStep: text(10) });
const command = (weight, name, ...args) => ({
	weight,
	arbitrary: fc.tuple(fc.constant(name), fc.nat(20), ...args),
});

/** Anything a person can do, aimed at whichever row its number lands on. Many get refused. */
export const anyCommand = fc.oneof(
	command(8, 'newDraft', writing),
	command(3, 'saveDraft', writing),
	command(1, 'deleteDraft'),
	command(8, 'promoteDraft', writing),
	command(4, 'saveMatter', writing),
	command(4, 'setStatus', fc.constantFrom('complete', 'end', 'reopen', 'archive', 'restore')),
	command(3, 'saveStep', text(10)),
	command(3, 'saveClosingWords', text(20)),
	command(6, 'setFocus'),
	command(8, 'recordEntry', fc.constantFrom('stepped', 'skipped'), text(20)),
	command(2, 'removeEntry'),
	command(1, 'deleteMatter'),
	command(
		4,
		'travel',
		fc.integer({ min: -20, max: 60 }),
		fc.constantFrom('Asia/Tokyo', 'America/Lima'),
	),
);

/** Starts a command through Redux. It resolves when the command has been committed or has failed. */
export async function perform(app, [name, index, first, second]) {
	const { drafts, matters, focusMatterId } = app.getState().journal;
	const draftId = drafts[index % drafts.length]?.id ?? randomUUID();
	const matterId = matters[index % matters.length]?.id ?? randomUUID();

	if (name === 'travel') {
		jest.setSystemTime(Date.now() + first * 3_600_000);
		return setRegion({ timeZone: second });
	}
	const thunks = {
		newDraft: () => writes.saveDraft({ id: randomUUID(), ...first }),
		saveDraft: () => writes.saveDraft({ id: draftId, ...first }),
		deleteDraft: () => writes.deleteDraft(draftId),
		promoteDraft: () => writes.promoteDraft({ id: draftId, ...first }),
		saveMatter: () => writes.saveMatter({ id: matterId, ...first }),
		setStatus: () => writes.setStatus(matterId, first),
		saveStep: () =>
			writes.saveStep({
				matterId,
				finishedStep: matters[index % matters.length]?.firstStep,
				nextStep: first,
			}),
		saveClosingWords: () => writes.saveClosingWords(matterId, first),
		setFocus: () => writes.setFocus(index === 0 ? null : matterId),
		recordEntry: () =>
			writes.recordEntry({
				matterId: focusMatterId ?? matterId,
				outcome: first,
				note: second,
			}),
		removeEntry: () => writes.removeEntry({ matterId: focusMatterId ?? matterId }),
		deleteMatter: () => writes.deleteMatter(matterId),
		eraseAll: () => writes.eraseAll(),
	};
	return Promise.allSettled([app.dispatch(thunks[name]())]);
}
