import { EMPTY_JOURNAL, NO_BACKUPS } from '@/constants/empty-journal';
import { RESERVE_KEY } from '@/db/keys';
import { succeeds } from '@/utils/async';

import { generateJournal } from '../../dev/journals/generate';
import { installStorage, storage, storedText } from '../support/device/storage';
import {
	addMatter,
	draftOf,
	idle,
	openStore,
	storedJournal,
	storeJournal,
} from '../support/journals';

/** Two matters written in turn, so that every volume holds some of each. */
async function interleavedJournal() {
	const store = await openStore();
	const secret = await addMatter(store, { title: 'Secret' });
	const other = await addMatter(store, { title: 'Other' });
	await store.setFocus(secret.id);
	for (let day = 0; day < 120; day++) {
		jest.setSystemTime(Date.UTC(2027, 0, 1 + day, 12));
		await store.recordEntry({ matterId: secret.id, outcome: 'stepped', note: `Secret ${day}` });
		await store.saveMatter(
			draftOf({ id: other.id, title: 'Other', note: `${day}${'忧'.repeat(1990)}` }),
		);
	}
	await idle(store);
	return { store, secret, other };
}

describe.each(['ios', 'android', 'web'])('on a full %s store', (platform) => {
	beforeEach(() => {
		jest.useFakeTimers();
		installStorage(platform);
	});

	test('deleting a matter that spans more than the reserve leaves no trace of it', async () => {
		const { store, secret, other } = await interleavedJournal();
		const kept = await store.listEvents(other.id);
		storage().fill();
		await expect(store.saveDraft(draftOf({ note: 'No room '.repeat(200) }))).rejects.toThrow(
			'full',
		);

		expect(await store.deleteMatter(secret.id)).toMatchObject({ hasLeftovers: false });
		expect(storedText()).not.toMatch(new RegExp(`Secret|${secret.id}`));
		expect((await storedJournal()).events).toEqual(kept);
		expect(storage().keys()).toContain(RESERVE_KEY);
	});

	test('deleting an old draft leaves no trace of it', async () => {
		const journal = generateJournal({ seed: 3, days: 200, language: 'chinese' });
		const store = await storeJournal(journal);
		storage().fill();
		expect(await store.deleteDraft(journal.drafts[0].id)).toMatchObject({
			hasLeftovers: false,
		});
		expect(storedText()).not.toContain(journal.drafts[0].note);
	});

	test('erasing leaves nothing that was written', async () => {
		const { store } = await interleavedJournal();
		storage().fill();
		expect(await store.eraseAll()).toMatchObject({ hasLeftovers: false });
		expect(storedText()).not.toMatch(/Secret|Other|忧/);
		expect(await storedJournal()).toEqual(EMPTY_JOURNAL);
	});

	test('a restore that runs out of room gives that room back', async () => {
		const store = await storeJournal(generateJournal({ seed: 4, days: 10 }));
		const { disk } = storage();
		storage().capacity = storage().used() + 300_000;
		await expect(store.restore(generateJournal({ seed: 5, days: 730 }))).rejects.toThrow(
			'full',
		);
		expect(storage().used()).toBe(storage().used(disk));
	});
});

test.each([
	['deleting', (store, secret) => store.deleteMatter(secret.id)],
	['erasing', (store) => store.eraseAll()],
])('%s reports a failed clean-up, and the next launch finishes it', async (_name, remove) => {
	jest.useFakeTimers();
	const { store, secret } = await interleavedJournal();
	storage().injectFault('fail-on', 1);
	expect(await remove(store, secret)).toMatchObject({ hasLeftovers: true });
	expect(storedText()).toContain('Secret');

	storage().relaunch();
	expect(JSON.stringify(await storedJournal())).not.toContain(secret.id);
	expect(storedText()).not.toContain('Secret');
});

test('a deletion is not finished until the spare has lost the text', async () => {
	const store = await openStore();
	const draft = draftOf({ title: 'Secret' });
	await store.saveDraft(draft);
	await idle(store);
	storage().injectFault('fail-on', 1);
	expect(await store.deleteDraft(draft.id)).toMatchObject({ hasLeftovers: true });

	storage().relaunch();
	await openStore();
	expect(storedText()).not.toContain('Secret');
});

describe('the recovery key', () => {
	const KEPT = {
		recoveryKey: 'OLD',
		unconfirmedKey: 'NEW',
		lastBackupAt: '2027-01-01T00:00:00.000Z',
	};

	beforeEach(async () => {
		await (await storeJournal(generateJournal({ seed: 1, days: 200 }))).saveBackupState(KEPT);
	});

	test('goes with the journal, wherever erasing is killed', async () => {
		const { disk } = storage();
		let isFinished = false;
		for (let step = 0; !isFinished; step++) {
			installStorage(undefined, disk);
			const store = await openStore();
			storage().injectFault('kill', step);
			await succeeds(store.eraseAll());
			isFinished = storage().steps <= step;

			storage().relaunch();
			const reopened = await openStore();
			expect((await reopened.readAll()).matters.length > 0).toBe(step === 0);
			expect(await reopened.readBackupState()).toEqual(step === 0 ? KEPT : NO_BACKUPS);
			expect(/OLD|NEW/.test(storedText())).toBe(step === 0);
		}
	});

	test('that is made after an unfinished erase outlives the next launch', async () => {
		const store = await openStore();
		storage().injectFault('fail-on', 1);
		await store.eraseAll();
		storage().fault = null;
		await store.saveBackupState({ recoveryKey: 'LATER' });

		storage().relaunch();
		expect(await (await openStore()).readBackupState()).toEqual({
			...NO_BACKUPS,
			recoveryKey: 'LATER',
		});
	});
});
