import { NO_DAMAGE } from '@/constants/empty-journal';
import { RESERVE_KEY, ROOT_KEY, SPARE_KEY } from '@/db/keys';
import { MIGRATIONS } from '@/db/migrations';
import { FORMAT_VERSION } from '@/types/schema';

import { generateJournal } from '../../dev/journals/generate';
import { installStorage, storage, storedText } from '../support/device/storage';
import { draftOf, openStore, sortedRows, storedJournal, storeJournal } from '../support/journals';
import {
	harm,
	historyPageWith,
	rowsPageWith,
	storedRoot,
	storedValue,
	turnIntoFormat1,
} from '../support/stored-values';

const journal = generateJournal({ seed: 6, days: 200 });
const pageKeys = () => [...storage().disk.keys()].filter((key) => key.includes('/page/'));

test('a format 1 journal that fills a browser upgrades, with no page written', async () => {
	const long = generateJournal({ seed: 1, days: 12 * 365 });
	installStorage('web');
	await storeJournal(long);
	turnIntoFormat1();
	storage().fill();
	const pages = pageKeys();

	const store = await openStore();
	expect(JSON.stringify((await store.readAll()).events) === JSON.stringify(long.events)).toBe(
		true,
	);
	expect(storedRoot().appState.schemaVersion).toBe(FORMAT_VERSION);
	expect(storedValue(SPARE_KEY)).toBe(storedValue(ROOT_KEY));
	expect(storedValue(RESERVE_KEY)).not.toBeNull();
	expect(pageKeys()).toEqual(pages);

	await store.saveDraft(draftOf({ title: 'Still room for this' }));
	await store.readAll();
	storage().fill();
	expect(await store.deleteMatter(long.matters[0].id)).toMatchObject({ hasLeftovers: false });
});

describe('a format 1 journal', () => {
	const [first] = journal.matters;

	beforeEach(async () => {
		await storeJournal(journal);
		turnIntoFormat1();
	});

	test.each([
		['rows', () => rowsPageWith(first.title)],
		['History', () => historyPageWith(first.id)],
	])('with a damaged page of %s upgrades, and a backup mends it', async (_what, findPage) => {
		const key = findPage();
		const damaged = harm(key, (text) => text.slice(0, -9));
		const store = await openStore();
		expect(store.knownDamage().values).toHaveLength(1);
		expect(storedValue(key)).toBe(damaged);

		await store.restore(journal);
		expect(store.knownDamage()).toEqual(NO_DAMAGE);
		expect(sortedRows(await store.readAll())).toEqual(sortedRows(journal));
	});

	test('with a time past the year 9999 in its root still opens', async () => {
		const far = {
			...journal.drafts[0],
			id: draftOf().id,
			updatedAt: '+010000-01-01T04:00:00.000Z',
		};
		harm(ROOT_KEY, (text) => text.replace('"drafts":[', `$&${JSON.stringify(far)}`));
		expect((await storedJournal()).drafts).toContainEqual(far);
	});

	test('finishes a deletion that damaged History had held up', async () => {
		harm(historyPageWith(first.id), (text) => text.slice(0, -9));
		harm(ROOT_KEY, (text) => text.replace('"deletedMatterIds":[', `$&"${first.id}"`));
		expect((await storedJournal()).matters).toEqual(journal.matters.slice(1));
		expect(storedText()).not.toContain(first.id);
	});
});

describe('later migrations', () => {
	const append = (mark) => (old) => ({
		...old,
		drafts: old.drafts.map((draft) => ({ ...draft, firstStep: draft.firstStep + mark })),
	});

	beforeEach(() => storeJournal(journal));

	test('run in order from the stored version, once, and write only what they change', async () => {
		const pages = pageKeys();
		await openStore([...MIGRATIONS, append('a')]);
		const steps = [...MIGRATIONS, append('a'), append('b'), append('c')];
		await openStore(steps);
		expect(await storedJournal(steps)).toMatchObject({
			events: journal.events,
			drafts: Array(3).fill({ firstStep: 'abc' }),
		});
		expect(pageKeys().filter((key) => !pages.includes(key))).toHaveLength(1);
	});

	test.each([
		['throws', () => JSON.parse('{')],
		['returns something else than a journal', (old) => ({ ...old, entries: [{}] })],
	])('one that %s leaves the stored bytes unchanged', async (_name, step) => {
		const { disk } = storage();
		await expect(openStore([...MIGRATIONS, append('a'), step])).rejects.toMatchObject({
			reason: 'migration',
		});
		expect(storage().disk).toBe(disk);
	});
});
