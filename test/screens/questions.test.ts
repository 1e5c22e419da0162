import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setAppState } from '../support/device/views';
import { phone } from '../support/phone';

async function discardInCapture() {
	await phone.follow('/capture');
	await phone.type('Note', 'word '.repeat(500));
	await phone.press('Close');
	await fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
}

const formFields = () => phone.fields().filter(({ props }) => props.role !== 'searchbox');

test('on iOS, Capture closes only once the question above it has gone', async () => {
	await phone.launch();
	await discardInCapture();
	expect(formFields().length > 0).toBe(Platform.OS === 'ios');
	await phone.wait();
	expect(formFields()).toEqual([]);
});

test('an answer counts even if the lock engages as the question closes', async () => {
	await phone.launch('/settings');
	await phone.flip('Lock Setdown');
	await discardInCapture();
	await act(async () => setAppState('background'));
	await phone.wait();
	await phone.comeBack();
	expect(formFields()).toEqual([]);
	phone.sees('Erase all data');
});
