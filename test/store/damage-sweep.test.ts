import { Platform } from 'react-native';
import seedrandom from 'seedrandom';

import { NO_DAMAGE } from '@/constants/empty-journal';
import { PAGE_PREFIX } from '@/db/keys';
import { rowsOf } from '@/db/tables';
import { createBackupFile, readBackupFile } from '@/services/backup';

import { generateJournal } from '../../dev/journals/generate';
import { installStorage, storage } from '../support/device/storage';
import { addMatter, draftOf, openStore, storedJournal, storeJournal } from '../support/journals';
import { harm, storedValue } from '../support/stored-values';

// Small pages give a small journal many values.
jest.mock('@/db/sizes', () => ({ ROOT_SIZE: 1500, VOLUME_SIZE: 2000, RESERVE_SIZE: 8000 }));

jest.setTimeout(600_000);

const JOURNALS = 18;
const LATER_DRAFT = draftOf({ title: 'Written after the damage' });

const rowTexts = (journal) =>
	rowsOf(journal)
		.map((row) => JSON.stringify(row))
		.sort();

/** A removal, then `count` changes and cuts at random places. */
function harms(random, count) {
	const below = (limit) => Math.floor(random() * limit);
	const kinds = [
		(rest) => String.fromCharCode(rest.charCodeAt(0) ^ (1 << below(7))) + rest.slice(1),
		(rest) => String.fromCharCode(rest.charCodeAt(0) ^ 1) + rest.slice(1),
		(rest) => '\0'.repeat(8) + rest.slice(8),
		() => '',
	];
	const atRandom = (_, index) => (text) => {
		const at = below(text.trimEnd().length);
		return text.slice(0, at) + kinds[index % kinds.length](text.slice(at));
	};
	return [() => null, ...Array.from({ length: count }, atRandom)];
}

/** Laid out partly by a restore, and partly by daily use. */
async function storeVariedJournal(seed) {
	const language = seed % 2 ? 'chinese' : 'english';
	const store = await storeJournal(generateJournal({ seed, days: 3 + (seed % 3), language }));
	const { id } = await addMatter(store, { title: 'Rent', note: 'Due on Friday' });
	await store.setFocus(id);
	for (let day = 1; day <= 3; day++) {
		jest.setSystemTime(Date.UTC(2027, 0, day, 12));
		await store.recordEntry({ matterId: id, outcome: 'stepped', note: `Day ${day}` });
		await store.saveDraft(draftOf({ title: `Thought ${day}`, note: 'x'.repeat(seed * 9) }));
	}
	const closed = await addMatter(store, { title: 'Tax', firstStep: 'Log in' });
	await store.saveStep({ matterId: closed.id, finishedStep: 'Log in', nextStep: 'Pay' });
	await store.setStatus(closed.id, 'complete');
	await store.saveClosingWords(closed.id, 'Less than I feared');
	return store.readAll();
}

async function throughBackupFile(journal) {
	const bytes = new Uint8Array(Buffer.from((await createBackupFile(journal, null)).text));
	return (await readBackupFile({ size: bytes.length, readBytes: async () => bytes }, null))
		.journal;
}

async function expectNoSpread(whole, key, change) {
	const original = storedValue(key);
	const damaged = harm(key, change);
	const isPage = key.startsWith(PAGE_PREFIX);
	const outside = rowTexts(whole).filter((row) => !isPage || !original.includes(row));
	const isLoss = outside.length < rowsOf(whole).length;

	const store = await openStore();
	expect(rowTexts(await store.readAll()).join()).toBe(outside.join());
	expect(store.knownDamage().values.length).toBe(isLoss ? 1 : 0);

	const [draft] = (await store.saveDraft(LATER_DRAFT)).change.added.drafts;
	const readable = await store.readAll();
	const withDraft = (rows) => [...rows, JSON.stringify(draft)].sort().join();
	expect(rowTexts(await storedJournal()).join()).toBe(withDraft(outside));

	const backup = await throughBackupFile(readable);
	expect(rowTexts(backup).join()).toBe(withDraft(outside));
	await store.restore(backup);
	if (!isLoss) return;
	expect(storedValue(key)).toBe(damaged);

	await store.restore(whole);
	const mended = await store.readAll();
	expect(rowTexts(mended).join()).toBe(withDraft(rowTexts(whole)));
	expect(mended.focusMatterId).toBe(whole.focusMatterId);
	expect(store.knownDamage()).toEqual(NO_DAMAGE);
}

test('damage to any one value costs only its rows, until a backup brings them back', async () => {
	jest.useFakeTimers();
	const random = seedrandom.alea(Platform.OS);
	let ways = 0;

	for (let seed = 0; seed < JOURNALS; seed++) {
		const platform = seed % 4 ? Platform.OS : 'web';
		installStorage(platform);
		jest.setSystemTime(Date.UTC(2027, 0, 1, 9));
		const whole = await storeVariedJournal(seed);
		const { disk } = storage();

		for (const key of storage().keys()) {
			for (const change of harms(random, key.endsWith('/journal') ? 60 : 18)) {
				installStorage(platform, disk);
				await expectNoSpread(whole, key, change);
				ways++;
			}
		}
	}
	expect(ways).toBeGreaterThanOrEqual(5000);
});
