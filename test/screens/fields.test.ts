import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launchWithFocus, phone } from '../support/phone';

const hasLineHeight = (label) =>
	/\b(text-base|leading-)/.test(screen.getByLabelText(label).props.className);

test('a field is edited on its page, never in a full-screen editor', async () => {
	await launchWithFocus();
	expect(screen.getByLabelText('Note for today')).toHaveProp('disableFullscreenUI', true);
	await phone.tab('Matters');
	expect(screen.getByLabelText('Search matters')).toHaveProp('disableFullscreenUI', true);
});

test('only a one-line field on iOS goes without a line height', async () => {
	await launchWithFocus();
	expect(hasLineHeight('Note for today')).toBe(true);
	await phone.tab('Matters');
	expect(hasLineHeight('Search matters')).toBe(Platform.OS !== 'ios');
});
