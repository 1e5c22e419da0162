import { files } from '../support/device/files';
import { launchWithFocus, phone } from '../support/phone';

test.each(['launch', 'erase'])(
	'shared files stay for the apps that read them, until the next %s',
	async (step) => {
		await launchWithFocus({ title: 'Rent' }, '/settings');
		await phone.press('Back up');
		await phone.flip('Encrypt the file');
		await phone.run('Save unencrypted backup');
		await phone.press('Done', 'Make a readable copy');
		await phone.run('Save as Markdown');
		expect(files.shared).toHaveLength(2);
		expect([...files.cache.values()].map(String)).toEqual(files.shared.map(({ text }) => text));

		await phone.follow('/settings');
		await phone[step]();
		expect([...files.cache.keys()]).toEqual([]);
	},
);
