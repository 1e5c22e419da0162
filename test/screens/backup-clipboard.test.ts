import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { phone } from '../support/phone';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const isKeySelectable = () => screen.getByText(/^(\w{4} ){7}\w{4}$/).props.selectable;

test('Android copies the key as sensitive, and lets it be selected only if that fails', async () => {
	await phone.launch('/settings/backup');
	await phone.press('Save backup', 'Copy key');
	expect(setStringAsync.mock.lastCall[1]).toEqual({ android: { isSensitive: true } });
	expect(isKeySelectable()).toBe(Platform.OS !== 'android');

	setStringAsync.mockRejectedValueOnce(new Error('No clipboard'));
	await phone.press('Copy key');
	expect(isKeySelectable()).toBe(true);
});
