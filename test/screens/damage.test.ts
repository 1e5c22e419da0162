import { generateJournal } from '../../dev/journals/generate';
import { files } from '../support/device/files';
import { storedText } from '../support/device/storage';
import { storeJournal } from '../support/journals';
import { phone } from '../support/phone';
import { harm, historyPageWith, rowsPageWith, storedValue } from '../support/stored-values';

const NOTICE = "Part of your journal can't be read";
const journal = generateJournal({ seed: 1, days: 400, habit: 'one matter' });
const [matter] = journal.matters;
const cutShort = (text) => text.slice(0, -40);

beforeEach(() => storeJournal(journal));

describe('with a damaged page of entries', () => {
	let key;

	beforeEach(async () => {
		key = rowsPageWith(journal.entries[0].id);
		harm(key, cutShort);
		await phone.launch();
	});

	test('the app opens as usual and takes writing, under a notice on each tab', async () => {
		phone.sees(matter.title);
		await phone.press('I took a step');
		phone.sees('Undo');
		for (const tab of ['Matters', 'Drafts', 'Focus']) {
			await phone.tab(tab);
			phone.sees(NOTICE);
		}
	});

	test('its page says what is affected, and can save what is stored', async () => {
		await phone.press(/^Part of your journal/);
		phone.sees(/^\d+ daily entries$/);
		phone.sees(/^Written between 27 Nov 2025 and \d+ \w+ 2026\.$/);
		await phone.press(/^Save what is stored/);
		expect(JSON.parse(files.shared[0].text).values[key]).toBe(storedValue(key));
	});

	test('giving it up asks first, and then takes the page and the notice away', async () => {
		await phone.press(/^Part of your journal/, /^Give it up/);
		await phone.answer('Cancel');
		expect(storedValue(key)).not.toBeNull();

		await phone.press(/^Give it up/);
		await phone.answer('Give it up');
		expect(storedValue(key)).toBeNull();
		await phone.press('Back to Focus');
		phone.sees(NOTICE, 0);
	});
});

describe('with a History page cut short', () => {
	beforeEach(async () => {
		harm(historyPageWith(journal.events.at(-1).id), cutShort);
		await phone.launch(`/matter?id=${matter.id}`);
	});

	test("the matter's page works, and its History says what is missing", async () => {
		phone.sees('Remove from Focus');
		phone.sees(/^Written between .* and 31 Dec 2026\.$/);
		await phone.press(/^Some History can't be read/);
		phone.sees(/^\d+ lines of History$/);
	});

	test('deleting the matter says that the page goes too, and finishes', async () => {
		await phone.press('Delete');
		phone.sees(/that part is given up too/);
		await phone.answer('Delete');
		phone.sees('Matter deleted');
		expect(storedText()).not.toContain(matter.id);
	});
});
