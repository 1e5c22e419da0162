import { Platform } from 'react-native';

import { ROOT_KEY } from '@/db/keys';
import { MIGRATIONS } from '@/db/migrations';
import { toWriting } from '@/rules/writing';
import { succeeds } from '@/utils/async';

import { generateJournal } from '../../dev/journals/generate';
import { countIdsFrom } from '../support/device/crypto';
import { installStorage, storage, storedText } from '../support/device/storage';
import {
	draftOf,
	idle,
	newStore,
	openStore,
	storedJournal,
	storeJournal,
} from '../support/journals';
import { harm, turnIntoFormat1 } from '../support/stored-values';

// Small pages give a small journal many volumes, so each operation meets spills and copies.
jest.mock('@/db/sizes', () => ({ ROOT_SIZE: 1500, VOLUME_SIZE: 2000, RESERVE_SIZE: 8000 }));

jest.setTimeout(600_000);

const SEEDS = { ios: 11, android: 12, web: 2 };
const FEWEST_POINTS = { ios: 7500, android: 5800, web: 1000 };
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
	'add drafts': { run: (store) => store.addDrafts([NEW_DRAFT, NEW_DRAFT]) },
	'promote drafts': {
		run: (store, { drafts }) => store.promoteDrafts(drafts.map(({ id }) => id)),
	},
	'edit matter': {
		run: (store, { matters }) =>
			store.saveMatter({ id: matters[0].id, ...toWriting(NEW_DRAFT) }),
	},
	'set status': { run: (store, { focusMatterId }) => store.setStatus(focusMatterId, 'complete') },
	'finish step': {
		run: (store, { matters: [{ id, firstStep }] }) =>
			store.saveStep({ matterId: id, finishedStep: firstStep, nextStep: 'Next' }),
	},
	'set focus': { run: (store) => store.setFocus(null) },
	record: {
		run: (store, { focusMatterId }) =>
			store.recordEntry({ matterId: focusMatterId, outcome: 'skipped', note: 'New' }),
	},
	undo: { run: (store, { focusMatterId }) => store.removeEntry({ matterId: focusMatterId }) },
	'delete matter': { run: (store, { focusMatterId }) => store.deleteMatter(focusMatterId) },
	restore: { run: (store) => store.restore(generateJournal({ seed: 'backup', days: 3 })) },
	erase: { run: (store) => store.eraseAll() },
	'upgrade format 1': { isFormat1: true, migrations: MIGRATIONS, run: (store) => store.open() },
	'migrate rows': { migrations: [...MIGRATIONS, retitle], run: (store) => store.open() },
};

/** Tries every fault at every step of one operation, and returns how many that was. */
async function tryEveryFault(platform, seed, operation) {
	const { isFresh, isFormat1, migrations } = operation;
	// The steps that follow a commit are fault points too.
	const run = (store) => operation.run(store, journal).finally(() => succeeds(idle(store)));
	const journal = generateJournal({
		seed,
		days: 6 + (seed % 7),
		language: seed % 2 ? 'chinese' : 'english',
	});
	installStorage(platform);
	if (!isFresh) {
		const store = await storeJournal(journal);
		await store.saveDraft(draftOf({ note: 'x'.repeat(1 + seed * 140) }));
		await idle(store);
	}
	if (isFormat1) turnIntoFormat1();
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
	await run(rehearsal);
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

	// The spare may be a write behind, but it never lists a page that has gone.
	async function thenLoseRoot() {
		storage().relaunch();
		harm(ROOT_KEY, () => null);
		expect([before, after]).toContain(await reopen());
	}

	// Opening again without a relaunch is where iOS serves a failed write from its cache.
	async function thenOpenAgain(_store, isDone) {
		expect(JSON.stringify(await storedJournal(migrations))).toBe(isDone ? after : before);
		expect(await reopen()).toBe(isDone ? after : before);
	}

	async function thenRetry(store, isDone) {
		countIdsFrom(0);
		if (!isDone && !migrations) expect(JSON.stringify(await store.readAll())).toBe(before);
		if (!isDone) await run(store);
		expect(JSON.stringify(await store.readAll())).toBe(after);
		await store.saveDraft(LATER_DRAFT);
		const inMemory = JSON.stringify(await store.readAll());
		expect(await reopen()).toBe(inMemory);
	}

	const trials = [
		['kill', thenRelaunch],
		...(isFresh || isFormat1 ? [] : [['kill', thenLoseRoot]]),
		['fail', thenRetry],
		['fail-on', thenRetry],
		['fail-on', thenOpenAgain],
	];
	for (const [kind, check] of trials) {
		for (let step = 0; step < steps; step++) {
			const store = await start();
			storage().injectFault(kind, step);
			const isDone = await succeeds(run(store));
			storage().fault = null;
			await check(store, isDone);
		}
	}
	return steps * trials.length;
}

test('on iOS, a write that fails and is tried again survives a kill straight after its commit', async () => {
	const backup = generateJournal({ seed: 1, days: 3 });
	installStorage('ios');
	const first = await openStore();
	await first.saveDraft(LATER_DRAFT);
	await idle(first);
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
				await idle(store);
			}
			storage().relaunch();
			expect([0, backup.events.length]).toContain((await storedJournal()).events.length);
		}
	}
});

test.each([Platform.OS, 'web'])(
	'on %s storage, a fault anywhere leaves the journal from before or after',
	async (platform) => {
		jest.useFakeTimers({ now: NOW });
		let points = 0;
		for (const [name, operation] of Object.entries(OPERATIONS)) {
			for (let seed = 0; seed < SEEDS[platform]; seed++) {
				points += await tryEveryFault(platform, seed, operation).catch((cause) => {
					throw new Error(`In "${name}", with seed ${seed}`, { cause });
				});
			}
		}
		expect(points).toBeGreaterThanOrEqual(FEWEST_POINTS[platform]);
	},
);
