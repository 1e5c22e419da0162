import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { device } from '../support/device/lock';
import { setAppState } from '../support/device/views';
import { launchWithFocus, phone } from '../support/phone';

test('a new Activity is hidden in the switcher too, and that can still be turned off', async () => {
	await phone.launch();
	// The flag dies with its window, while JavaScript's modules live on.
	device.isHiddenInSwitcher = false;
	await phone.launch('/settings');
	expect(device.isHiddenInSwitcher).toBe(true);
	await phone.flip('Hide in the app switcher');
	expect(device.isHiddenInSwitcher).toBe(false);
});

if (Platform.OS === 'ios') {
	test('the page is blank in the switcher, whether or not the blur arrives', async () => {
		await launchWithFocus({ title: 'Rent' });
		await phone.do(() => setAppState('inactive'));
		expect(screen.getByText('Rent')).not.toBeVisible();
		await phone.comeBack();
		expect(screen.getByText('Rent')).toBeVisible();

		await phone.press('Settings');
		await phone.flip('Hide in the app switcher');
		await phone.press('Back');
		await phone.leave();
		expect(screen.getByText('Rent')).toBeVisible();
	});
}
