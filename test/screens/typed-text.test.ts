import { screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';

import { writePreference } from '@/db/preferences';

import { device } from '../support/device/lock';
import { storage, storedText } from '../support/device/storage';
import { addMatter, draftOf, idle, openStore, storedJournal } from '../support/journals';
import { phone } from '../support/phone';
import { KEPT_FIELDS, UNSTORED_FIELDS } from '../support/text-fields';

const TEXT = 'Долг, 忧 and 👨‍👩‍👧‍👦';
const DAY = 86_400_000;

beforeEach(async () => {
	const store = await openStore();
	await store.setFocus((await addMatter(store, { title: 'Rent' })).id);
	await store.saveDraft(draftOf({ title: 'Tooth' }));
	await idle(store);
	await writePreference('isLockOn', true);
	await phone.launch();
});

async function lockAndUnlock() {
	device.respond = async () => ({ success: false });
	await phone.leave().then(phone.comeBack);
	phone.sees('Setdown is locked');
	device.respond = async () => ({ success: true });
	await phone.press('Unlock');
}

/** Where leaving would drop the text it asks first, and the person stays. */
async function stayIfAsked({ question, label }) {
	if (!question) return;
	phone.sees(question);
	await phone.answer('Cancel');
	phone.holds(label, TEXT);
	await phone.wait(1000);
}

/** Each starts straight after the last key, and ends with the app being killed. */
const WAYS_OUT = {
	closing: (field) => field.close(phone).then(() => stayIfAsked(field)),
	'going back': (field) => (field.back ?? phone.systemBack)(phone).then(() => stayIfAsked(field)),
	'the background': () => phone.leave(),
	'a kill a second later': () => phone.wait(1000),

	async 'the lock'({ label }) {
		await lockAndUnlock();
		phone.holds(label, TEXT);
	},

	async 'a failed write'({ label }) {
		storage().injectFault('fail-on');
		await phone.wait(1000);
		phone.sees("Couldn't save — your text is still here");
		phone.sees('Not saved');
		phone.sees(/Kept as you type|This is saved/, 0);
		phone.holds(label, TEXT);

		storage().fault = null;
		await phone.leave().then(phone.comeBack);
		phone.sees('Not saved', 0);
	},
};

describe.each(KEPT_FIELDS)('$name', (field) => {
	const { label } = field;

	async function relaunch() {
		await phone.launch();
		await field.reopen(phone);
	}

	beforeEach(() => field.open(phone));

	test.each(Object.keys(WAYS_OUT))('outlasts %s', async (way) => {
		const { matters, entries, events } = await storedJournal();
		await phone.type(label, TEXT);
		await WAYS_OUT[way](field);
		await relaunch();
		phone.holds(label, TEXT);
		await phone.stores({ matters, entries, events });
	});

	test('outlasts a new day', async () => {
		await phone.type(label, TEXT);
		jest.setSystemTime(Date.now() + DAY);
		await phone.leave().then(phone.comeBack);
		await relaunch();
		phone.holds(label, field.isForOneDay ? '' : TEXT);
		if (field.isForOneDay) [TEXT, 'Saturday 3 April'].forEach((text) => phone.sees(text));
	});

	test('loses under three seconds of typing that never pauses', async () => {
		for (let keys = 1; keys <= 20; keys++) {
			await phone.type(label, 'x'.repeat(keys));
			await phone.wait(500);
			expect(storedText()).toContain('x'.repeat(Math.max(0, keys - 6)));
		}
		await relaunch();
		phone.holds(label, /^x{14,}$/);
	});

	test('keeps text that is past its limit', async () => {
		const long = 'It goes on. '.repeat(250).trim();
		await phone.type(label, long);
		phone.sees(/characters over the limit/);
		await phone.leave();
		await relaunch();
		expect(phone.typedText()).toContain(long);
	});

	test('takes a key with no input redrawn, and is not handed its text back', async () => {
		await phone.type(label, 'a');
		const before = phone.fields().map(({ props }) => props);
		await phone.type(label, 'ab');
		const redrawn = phone.fields().filter(({ props }, index) => props !== before[index]);
		expect(redrawn.map(({ props }) => props['aria-label'])).toEqual([]);
		expect(screen.getByLabelText(label).props.defaultValue).not.toMatch(/^ab?$/);
	});
});

test.each(UNSTORED_FIELDS)('$label outlasts the lock, and is never stored', async (field) => {
	await field.open(phone);
	await phone.type(field.label, TEXT);
	await phone.wait(3000);
	await lockAndUnlock();
	phone.holds(field.label, TEXT);
	expect(storedText()).not.toContain(TEXT);
});

test('every component with a text field has a row', () => {
	const SHARED_PARTS = ['ui/field.tsx', 'ui/text-box.tsx', 'ui/unstored-field.tsx'];
	const FIELD = /<(Field|UnstoredField|TextBox|(Steady)?Input|TextInput|SearchField)\b/;
	const withFields = readdirSync('src', { recursive: true })
		.filter((file) => file.endsWith('.tsx') && FIELD.test(readFileSync(`src/${file}`, 'utf8')))
		.map((file) => file.replaceAll('\\', '/').replace('components/', ''));
	const rows = [...KEPT_FIELDS, ...UNSTORED_FIELDS].map(({ file }) => file);
	expect(new Set(withFields)).toEqual(new Set([...rows, ...SHARED_PARTS]));
});
