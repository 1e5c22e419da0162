import { generateJournal } from '../../dev/journals/generate';
import { storage, storedText } from '../support/device/storage';
import { addMatter, openStore, storedJournal, storeJournal } from '../support/journals';

const refused = (call, reason) => expect(call).rejects.toMatchObject({ reason });
let store, id;

const saveStep = (finishedStep, nextStep) =>
	store.saveStep({ matterId: id, finishedStep, nextStep });
const storedMatter = async () => (await store.open()).matters[0];
const lines = async () =>
	(await store.listEvents(id)).slice(1).map(({ kind, before, after }) => [kind, before, after]);

beforeEach(async () => {
	store = await openStore();
	({ id } = await addMatter(store, { title: 'Rent', firstStep: 'Find the lease' }));
});

test('finishing a step writes both facts as one event, once, and records no day', async () => {
	await Promise.allSettled([
		saveStep('Find the lease', ' Ring '),
		saveStep('Find the lease', 'Ring'),
	]);
	expect(await storedMatter()).toMatchObject({ firstStep: 'Ring', hasFinishedStep: true });
	expect(await lines()).toEqual([['step_finished', 'Find the lease', 'Ring']]);
	expect((await storedJournal()).entries).toEqual([]);
});

test('the next step may stay blank, and adding one later is an edit', async () => {
	await saveStep('Find the lease', ' ');
	await saveStep(null, '');
	await saveStep(null, 'Ring');
	expect(await lines()).toEqual([
		['step_finished', 'Find the lease', null],
		['field_edited', null, 'Ring'],
	]);
});

test('a step is for an active matter, closing words are for a closed one, and each has a limit', async () => {
	await refused(saveStep('Find the lease', 'a'.repeat(201)), 'invalid-text');
	await refused(store.saveClosingWords(id, 'Fine'), 'wrong-status');
	await store.setStatus(id, 'end');
	await refused(saveStep('Find the lease', 'Ring'), 'wrong-status');
	await refused(store.saveClosingWords(id, '👍🏽'.repeat(501)), 'invalid-text');
	await store.saveClosingWords(id, '👍🏽'.repeat(500));
	expect((await storedMatter()).closingWords).toBe('👍🏽'.repeat(500));
});

test('closing words outlast archiving, and History keeps each wording after Reopen', async () => {
	await store.setStatus(id, 'complete');
	for (const words of ['Fine', ' Fine ', 'Better than fine'])
		await store.saveClosingWords(id, words);
	for (const action of ['archive', 'restore']) await store.setStatus(id, action);
	expect((await storedMatter()).closingWords).toBe('Better than fine');

	await store.setStatus(id, 'reopen');
	expect(await storedMatter()).not.toHaveProperty('closingWords');
	expect((await lines()).filter(([kind]) => kind === 'closing_words_changed')).toEqual([
		['closing_words_changed', null, 'Fine'],
		['closing_words_changed', 'Fine', 'Better than fine'],
	]);
});

test('deleting a matter leaves none of its steps or closing words', async () => {
	await saveStep('Find the lease', 'Ring');
	await store.keepText({ ownerId: id }, { nextStep: 'Half typed' });
	await store.setStatus(id, 'complete');
	await store.saveClosingWords(id, 'Fine');
	await store.restore(generateJournal({ seed: 1, days: 200, language: 'chinese' }));
	await store.deleteMatter(id);
	expect(storedText()).not.toMatch(/lease|Ring|Half typed|Fine/);
	expect(await store.listFinishedSteps(id)).toEqual([]);
});

test('the finished steps of a long journal are read from its pages once', async () => {
	const journal = generateJournal({ seed: 1, days: 400 });
	const steps = journal.events.filter(({ kind }) => kind === 'step_finished');
	const [{ matterId }] = steps;
	store = await storeJournal(journal);
	expect(await store.listFinishedSteps()).toEqual(steps);

	const { steps: stepsSoFar } = storage();
	expect(await store.listFinishedSteps(matterId)).toEqual(
		steps.filter((step) => step.matterId === matterId),
	);
	expect(storage().steps).toBe(stepsSoFar);
});
