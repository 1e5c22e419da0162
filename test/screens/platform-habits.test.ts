import { screen } from '@testing-library/react-native';
import * as haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { launchWithFocus, phone } from '../support/phone';

jest.mock('expo-haptics', () => ({
	...jest.requireActual('expo-haptics'),
	selectionAsync: jest.fn(async () => {}),
	performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const IS_IOS = Platform.OS === 'ios';

test('recording gives the haptic that needs no permission', async () => {
	await launchWithFocus();
	await phone.press('I took a step');
	expect(haptics.selectionAsync).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
	expect(haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
});

test('tabs have a role that the phone knows, and keep the view that rounds the chosen one', async () => {
	await phone.launch('/matters');
	for (const name of ['Matters', 'Active']) {
		const tab = screen.getByRole(IS_IOS ? 'button' : 'tab', { name, selected: true });
		expect(tab.children[0].props.collapsable).toBe(false);
	}
});
