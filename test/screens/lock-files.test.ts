import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createBackupFile } from '@/services/backup';

import { sampleJournal } from '../../dev/journals/sample';
import { files } from '../support/device/files';
import { device } from '../support/device/lock';
import { launchWithFocus, phone } from '../support/phone';

async function unlock() {
	phone.sees('Setdown is locked');
	device.respond = async () => ({ success: true });
	await phone.run('Unlock');
}

/** The lock engages while the share sheet or picker that this button opens is showing. */
async function pressAndGetLocked(name) {
	const close = phone.holdSystemScreen();
	await phone.press(name);
	await phone.leave();
	await close();
	await phone.comeBack();
	await unlock();
}

async function openPlainBackup() {
	await phone.press('Back up');
	await phone.flip('Encrypt the file');
}

beforeEach(async () => {
	await launchWithFocus({ title: 'Rent' }, '/settings');
	await phone.flip('Lock Setdown');
	device.respond = async () => ({ success: false, error: 'user_cancel' });
});

test.each([
	'Save unencrypted backup',
	...(Platform.OS === 'android' ? ['Save to this phone'] : []),
])('"%s" finishes though the lock engages', async (name) => {
	await openPlainBackup();
	await pressAndGetLocked(name);
	phone.sees('Your backup is made');
	await phone.press('Done');
	phone.sees('Last made on 3 Apr.');
});

test('a readable copy finishes though the lock engages, and another can follow', async () => {
	const close = phone.holdSystemScreen();
	await phone.press('Make a readable copy', 'Save as Markdown');
	await phone.leave();
	device.respond = async () => ({ success: true });
	await close().then(phone.comeBack);
	phone.sees('Preparing the file', 0);
	await phone.run('Save as Markdown');
	expect(files.shared).toHaveLength(2);
});

test('a restore goes on after unlocking', async () => {
	files.toPick = (await createBackupFile(sampleJournal(), null)).text;
	await pressAndGetLocked('Restore from backup');
	await phone.run('Restore');
	phone.sees('Your backup is restored');
	expect(files.cache.size).toBe(0);
});

test('a file that is ready after the person has left is not offered above the lock', async () => {
	await openPlainBackup();
	await fireEvent.press(screen.getByRole('button', { name: 'Save unencrypted backup' }));
	await phone.leave().then(phone.comeBack);
	expect(files.shared).toEqual([]);
	await unlock();
	expect(files.shared).toHaveLength(1);
});
