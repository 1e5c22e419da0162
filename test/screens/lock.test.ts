import { screen } from '@testing-library/react-native';

import { ROOT_KEY, SPARE_KEY } from '@/db/keys';

import { device } from '../support/device/lock';
import { storage } from '../support/device/storage';
import { setAppState } from '../support/device/views';
import { launchWithFocus, phone } from '../support/phone';

const refuse = () => (device.respond = async () => ({ success: false, error: 'user_cancel' }));
const lockSwitch = () => screen.queryByRole('switch', { name: 'Lock Setdown' });

function seesOnlyTheLock() {
	expect(screen.getAllByText(/./).map((text) => text.props.children)).toEqual([
		'Setdown is locked',
		'Everything is as you left it.',
		'Unlock',
	]);
	expect(screen.queryAllByLabelText(/./)).toEqual([]);
}

async function unlock() {
	device.respond = async () => ({ success: true });
	await phone.press('Unlock');
}

beforeEach(() => launchWithFocus({ title: 'Rent' }, '/settings'));

test('is off by default, and turning it on asks for it', async () => {
	await phone.leave().then(phone.comeBack);
	expect(device.prompts).toBe(0);
	refuse();
	await phone.flip('Lock Setdown');
	expect(lockSwitch()).not.toBeChecked();
});

test('has no row on a phone with no lock', async () => {
	device.hasPasscode = false;
	await phone.launch('/settings');
	expect(lockSwitch()).toBeNull();
});

describe('once on', () => {
	beforeEach(async () => {
		await phone.flip('Lock Setdown');
		refuse();
	});

	test('turning it off asks for it', async () => {
		expect(device.prompts).toBe(1);
		await phone.flip('Lock Setdown');
		expect(lockSwitch()).toBeChecked();
		device.respond = async () => ({ success: true });
		await phone.flip('Lock Setdown');
		expect(lockSwitch()).not.toBeChecked();
	});

	test.each([
		'/',
		'/matters',
		'/capture',
		'/picker',
		'/copy',
		'/settings/recovery-key',
		'/nowhere',
	])('it covers a launch into %s', async (link) => {
		await phone.launch(link);
		expect(device.prompts).toBe(2);
		seesOnlyTheLock();
	});

	test('it covers a link that arrives while locked, which opens after unlocking', async () => {
		await phone.leave().then(phone.comeBack);
		await phone.follow('/picker');
		seesOnlyTheLock();
		await unlock();
		phone.sees('Rent');
	});

	test('it covers a dialog, and keeps what was typed in it', async () => {
		await phone.press('Erase all data');
		await phone.answer('Continue');
		await phone.type('Type ERASE', 'ERA');
		await phone.leave();
		seesOnlyTheLock();
		await phone.comeBack().then(unlock);
		phone.holds('Type ERASE', 'ERA');
	});

	test('it keeps a half-typed edit', async () => {
		await phone.press('Back', /^Rent/, 'Edit');
		await phone.type('Note', 'Half typed');
		await phone.leave().then(phone.comeBack);
		seesOnlyTheLock();
		await unlock();
		phone.holds('Note', 'Half typed');
	});

	test('it covers the error screen and its ways out', async () => {
		storage().write([
			[ROOT_KEY, '{'],
			[SPARE_KEY, '{'],
		]);
		await phone.launch();
		seesOnlyTheLock();
		await unlock();
		phone.sees("Couldn't open your journal");
	});

	test.each([
		['on this visit', () => phone.leave().then(phone.comeBack)],
		['before Android made the Activity anew', () => phone.launch()],
	])('Unlock works after a prompt that never ended %s', async (_when, goOn) => {
		device.respond = () => new Promise(() => {});
		await phone.launch();
		await goOn();
		seesOnlyTheLock();
		await unlock();
		phone.sees('Rent');
	});

	test("the system's own passcode screen doesn't bring up a second prompt", async () => {
		device.respond = async () => {
			setAppState('background');
			return { success: false, error: 'user_cancel' };
		};
		await phone.leave().then(phone.comeBack).then(phone.comeBack);
		expect(device.prompts).toBe(2);
	});

	test('a broken sensor falls back to the passcode', async () => {
		device.hasWorkingSensor = false;
		await phone.launch();
		seesOnlyTheLock();
		await unlock();
		phone.sees('Rent');
	});

	test('a removed passcode lets the owner in', async () => {
		device.hasPasscode = false;
		await phone.launch();
		phone.sees('Rent');
	});
});
