import { fireEvent, screen } from '@testing-library/react-native';

import { launchWithFocus, phone } from '../support/phone';

let clock = 0;

/** A touch this long after the last one, always on one spot of the glass. */
const touch = (after, more) => ({
	nativeEvent: { timestamp: (clock += after), pageX: 200, pageY: 400, ...more },
});

const backdrops = () =>
	screen.container.queryAll(({ props }) => props['aria-hidden'] && props.onResponderRelease);

async function tap(name, event) {
	await fireEvent.press(screen.getByRole('button', { name }), event);
	await phone.wait();
}

const tapBackdrop = (event) => phone.do(() => backdrops()[0].props.onResponderRelease(event));

test.each([
	['Choose a different matter', null],
	['Erase all data', '/settings'],
	['Delete', '/matter'],
])('a double tap on "%s" leaves it open, and a later tap outside closes it', async (name, path) => {
	await launchWithFocus({ title: 'Rent' }, path);
	await tap(name, touch(1000));
	await tapBackdrop(touch(200));
	expect(backdrops()).toHaveLength(1);
	await tapBackdrop(touch(1000));
	expect(backdrops()).toHaveLength(0);
});

test.each([
	['on the same page', {}, {}],
	['in a modal with its own origin', { screenY: 400, pageY: 340 }, { screenY: 400 }],
])('the second tap does not answer a dialog, after a first %s', async (_where, first, second) => {
	await launchWithFocus({ title: 'Rent' }, '/settings');
	await tap('Erase all data', touch(1000, first));
	await tap('Continue', touch(200, second));
	expect(screen.queryByLabelText('Type ERASE')).toBeNull();
	await tap('Continue', touch(1000, second));
	expect(screen.getByLabelText('Type ERASE')).toBeOnTheScreen();
});
