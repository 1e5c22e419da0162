import { toWriting } from '@/rules/writing';

import { generateJournal } from '../../dev/journals/generate';
import { storage, storedText } from '../support/device/storage';
import { idle, storeJournal } from '../support/journals';
import { createMemoryStore } from '../support/memory-store';

const journal = generateJournal({ seed: 1, days: 5 });
const [draft] = journal.drafts;
const matter = journal.matters.find(({ id }) => id === journal.focusMatterId);
const ofMatter = { ownerId: matter.id };
let store;

beforeEach(async () => {
	store = await storeJournal(journal);
});

// The longer one outgrows the root, and so lives on a page.
describe.each([3000, 70_000])('unsaved text of %i characters', (length) => {
	const note = 'Secret '.repeat(length / 7);
	const inDraft = () => store.saveDraft({ ...draft, note });
	const inMatter = () => store.keepText(ofMatter, { note });
	const inDay = () => store.keepText({ ...ofMatter, day: '2027-01-01' }, { entryNote: note });

	test.each([
		['saving its draft', inDraft, () => store.saveDraft(draft)],
		['promoting its draft', inDraft, () => store.promoteDraft(draft)],
		['deleting its draft', inDraft, () => store.deleteDraft(draft.id)],
		[
			'saving its matter',
			inMatter,
			() => store.saveMatter({ id: matter.id, ...toWriting(matter) }),
		],
		['discarding it', inMatter, () => store.discardText(ofMatter, ['note'])],
		['deleting its matter', inMatter, () => store.deleteMatter(matter.id)],
		["deleting its day's matter", inDay, () => store.deleteMatter(matter.id)],
		['erasing', inDay, () => store.eraseAll()],
	])('is in no record or backup, and goes on %s', async (_how, type, remove) => {
		await type();
		expect(await store.readAll()).toEqual(journal);
		expect((await store.open()).unsaved).toMatchObject([{ text: note }]);

		await remove();
		await idle(store);
		expect(storedText()).not.toContain('Secret');
	});

	test('outlasts a restore, even of a backup in which its draft became a matter', async () => {
		const elsewhere = createMemoryStore(journal);
		await elsewhere.open();
		await elsewhere.promoteDraft(draft);

		await inDraft();
		await store.restore(await elsewhere.readAll());
		expect(await store.open()).toMatchObject({
			drafts: journal.drafts,
			unsaved: [{ text: note }],
		});
	});
});

test('the most that three fields take stays under 512 KB a value', async () => {
	const most = '忧'.repeat(50_000);
	await store.saveDraft({
		...draft,
		title: most,
		note: most.replaceAll('忧', '虑'),
		firstStep: most,
	});
	await idle(store);
	const sizes = [...storage().disk.values()].map((value) => Buffer.byteLength(value));
	expect(Math.max(...sizes)).toBeLessThan(512_000);
});
