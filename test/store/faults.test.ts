import { Platform } from 'react-native';

import { toWriting } from '@/rules/writing';
import { succeeds } from '@/utils/async';

import { generateJournal } from '../../dev/journals/generate';
import { countIdsFrom } from '../support/device/crypto';
import { installStorage, storage, storedText } from '../support/device/storage';
import { draftOf, newStore, openStore, storedJournal, storeJournal } from '../support/journals';

// Small pages give a small journal many volumes, so each operation meets spills and copies.
jest.mock('@/db/sizes', () => ({ ROOT_SIZE: 1500, VOLUME_SIZE: 2000, RESERVE_SIZE: 8000 }));

const SEEDS = { ios: 15, android: 22, web: 2 };
const NOW = new Date('2026-12-31T22:00:00Z');
const NEW_DRAFT = draftOf({ title: 'New', note: 'long '.repeat(300) });
const LATER_DRAFT = draftOf({ title: 'Written after the fault' });

const retitle = (journal) => ({
	...journal,
	matters: journal.matters.map((matter) => ({ ...matter, title: `${matter.title}.` })),
});

const OPERATIONS = {
	'first draft': { isFresh: true, run: (store) => store.saveDraft(NEW_DRAFT) },
	'first restore': { isFresh: true, run: (store, journal) => store.restore(journal) },
	'new draft': { run: (store) => store.saveDraft(NEW_DRAFT) },
	'edit draft': { run: (store, { drafts }) => store.saveDraft({ ...drafts[0], note: 'Edited' }) },
	'delete draft': { run: (store, { drafts }) => store.deleteDraft(drafts[1].id) },
	'promote draft': { run: (store, { drafts }) => store.promoteDraft(drafts[2]) },
	'edit matter': {
		run: (store, { matters }) =>
			store.saveMatter({ id: matters[0].id, ...toWriting(NEW_DRAFT) }),
	},
	'set status': { run: (store, { focusMatterId }) => store.setStatus(focusMatterId, 'complete') },
	'set focus': { run: (store) => store.setFocus(null) },
	record: {
		run: (store, { focusMatterId }) =>
			store.recordEntry({ matterId: focusMatterId, outcome: 'skipped', note: 'New' }),
	},
	undo: { run: (store, { focusMatterId }) => store.removeEntry({ matterId: focusMatterId }) },
	'delete matter': { run: (store, { focusMatterId }) => store.deleteMatter(focusMatterId) },
	restore: { run: (store) => store.restore(generateJournal({ seed: 'backup', days: 3 })) },
	erase: { run: (store) => store.eraseAll() },
	migrate: { migrations: [retitle], run: (store) => store.open() },
};

/** Tries every fault at every step of one operation, and returns how many that was. */
async function tryEveryFault(platform, seed, { isFresh, migrations, run }) {
	const journal = generateJournal({
		seed,
		days: 6 + (seed % 7),
		language: seed % 2 ? 'chinese' : 'english',
	});
	installStorage(platform);
	if (!isFresh)
		await (await storeJournal(journal)).saveDraft(draftOf({ note: 'x'.repeat(1 + seed * 70) }));
	const { disk } = storage();

	const start = async () => {
		installStorage(platform, disk);
		countIdsFrom(0);
		return migrations ? newStore(migrations) : openStore();
	};
	const reopen = async () => {
		storage().relaunch();
		return JSON.stringify(await storedJournal(migrations));
	};

	const before = await reopen();
	const rehearsal = await start();
	storage().steps = 0;
	await run(rehearsal, journal);
	const { steps } = storage();
	const after = await reopen();
	if (!migrations) expect(after).not.toBe(before);

	async function thenRelaunch() {
		const reopened = await reopen();
		expect([before, after]).toContain(reopened);
		// The launch finishes any clearing up that the kill cut short.
		if (!isFresh && !reopened.includes(journal.focusMatterId)) {
			expect(storedText()).not.toContain(journal.focusMatterId);
		}
	}

	// Opening again without a relaunch is where iOS serves a failed write from its cache.
	async function thenOpenAgain(_store, isDone) {
		expect(JSON.stringify(await storedJournal(migrations))).toBe(isDone ? after : before);
		expect(await reopen()).toBe(isDone ? after : before);
	}

	async function thenRetry(store, isDone) {
		countIdsFrom(0);
		if (!isDone && !migrations) expect(JSON.stringify(await store.readAll())).toBe(before);
		if (!isDone) await run(store, journal);
		expect(JSON.stringify(await store.readAll())).toBe(after);
		await store.saveDraft(LATER_DRAFT);
		const inMemory = JSON.stringify(await store.readAll());
		expect(await reopen()).toBe(inMemory);
	}

	const trials = [
		['kill', thenRelaunch],
		['fail', thenRetry],
		['fail-on', thenRetry],
		['fail-on', thenOpenAgain],
	];
	for (const [kind, check] of trials) {
		for (let step = 0; step < steps; step++) {
			const store = await start();
			storage().injectFault(kind, step);
			const isDone = await succeeds(run(store, journal));
			storage().fault = null;
			await check(store, isDone);
		}
	}
	return steps * trials.length;
}

test('on iOS, a write that fails and is tried again survives a kill straight after its commit', async () => {
	const backup = generateJournal({ seed: 1, days: 3 });
	installStorage('ios');
	await (await openStore()).saveDraft(LATER_DRAFT);
	const { disk } = storage();

	for (let failing = 0; failing < 12; failing++) {
		for (let killing = 0; killing < 12; killing++) {
			installStorage('ios', disk);
			const store = await openStore();
			for (const fault of [
				['fail-on', failing],
				['kill', killing],
			]) {
				storage().injectFault(...fault);
				await succeeds(store.restore(backup));
			}
			storage().relaunch();
			expect([0, backup.events.length]).toContain((await storedJournal()).events.length);
		}
	}
});

describe.each([Platform.OS, 'web'])('on %s storage', (platform) => {
	let points = 0;

	test.each(Object.keys(OPERATIONS))(
		'a fault anywhere in "%s" leaves the journal from before or after',
		async (name) => {
			jest.useFakeTimers({ now: NOW });
			for (let seed = 0; seed < SEEDS[platform]; seed++)
				points += await tryEveryFault(platform, seed, OPERATIONS[name]);
		},
	);

	test('the fault points tried are as many as docs/testing.md says', () => {
		expect(points).toBe({ ios: 7828, android: 5836, web: 1092 }[platform]);
	});
});
