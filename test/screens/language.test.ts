import { screen } from '@testing-library/react-native';

import { translator } from '../support/catalogues';
import { device } from '../support/device/lock';
import { setRegion } from '../support/device/region';
import { storage } from '../support/device/storage';
import { storedJournal } from '../support/journals';
import { launchWithFocus, phone } from '../support/phone';

const [german, arabic, turkish] = ['de', 'ar', 'tr'].map(translator);
const directions = () =>
	screen.container
		.queryAll(({ props }) => props.style?.direction)
		.map(({ props }) => props.style.direction);

test('a language chosen in Settings shows at once, lasts, and leaves the journal as it is', async () => {
	await launchWithFocus();
	const journal = await storedJournal();
	await phone.press('Settings', 'Language');
	phone.sees(/model-made.*not yet reviewed by native speakers/);
	await phone.tap(screen.getByRole('radio', { name: 'Deutsch' }));
	await phone.press(german('Back'), german('Back'));
	phone.sees(german('Choose a different matter'));
	phone.sees('Samstag, 3. April');

	await phone.do(() => setRegion({ languageTag: 'ar-EG' }));
	await phone.launch('/settings/language');
	expect(directions()).toEqual(['ltr']);
	await phone.tap(screen.getByRole('radio', { name: german('Same as this device') }));
	phone.sees(arabic('Same as this device'));
	expect(directions()).toEqual(['rtl']);
	expect(await storedJournal()).toEqual(journal);
});

test("text that can't be stored stays in its field when the device changes language", async () => {
	await phone.launch('/capture');
	storage().injectFault('fail-on');
	const field = screen.getByLabelText('Title');
	await phone.type('Title', 'The rent');
	await phone.do(() => setRegion({ languageTag: 'de-DE' }));
	expect(screen.getByLabelText(german('Title'))).toBe(field);
	phone.holds(german('Title'), 'The rent');
});

test("a right-to-left device that Setdown has no language for isn't mirrored", async () => {
	setRegion({ languageTag: 'he-IL' });
	await phone.launch();
	phone.sees('Nothing set down yet');
	expect(directions()).toEqual(['ltr']);
});

test('in a mirrored interface, an English paragraph keeps to its own side', async () => {
	setRegion({ languageTag: 'ar-EG' });
	await launchWithFocus({ title: 'Rent', note: 'Ring them!\nزنگ بزن!' }, '/matter');
	const isAtEnd = (text) => screen.getByText(text).props.className.includes('text-right');
	expect(['Ring them!', 'زنگ بزن!'].filter(isAtEnd)).toEqual(['Ring them!']);
});

test('Turkish labels get Turkish capitals', async () => {
	setRegion({ languageTag: 'tr-TR' });
	await launchWithFocus({ title: 'Rent' }, '/matter');
	expect(turkish('History')).toBe('Geçmiş');
	phone.sees('GEÇMİŞ');
});

test("the lock's prompt is in the interface's language", async () => {
	setRegion({ languageTag: 'de-AT' });
	await phone.launch('/settings');
	await phone.flip(german('Lock Setdown'));
	expect(device.lastPrompt).toBe(german('Unlock Setdown'));
});
