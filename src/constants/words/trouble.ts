import type { RefusalReason } from '@/errors/refusal-error';
import type { UnreadableReason } from '@/errors/unreadable-error';

export const TROUBLE_WORDS = {
	saveFailed: "Couldn't save — your text is still here",
	full: {
		phone: 'Storage is full. Free some space on this phone, then try again.',
		browser:
			'Storage is full. Back up in Settings, then delete a matter that you no longer need.',
	},
	corrupt: 'The database is corrupt. Back up, then erase all data and restore that backup.',
	leftovers:
		"It's removed, but some of it couldn't be cleared from storage. Setdown will try again when it next opens.",
	opening: 'Opening your journal',
	unreadable: "Couldn't open your journal",
	untouched: 'Nothing has been changed.',
	stillUnreadable: "It still won't open.",
	waysOut: 'Other things to try',
	openRemains: 'Open what can be read',
	openRemainsLine: 'Your newest writing may be missing. Nothing is removed.',
	saveStored: 'Save what is stored',
	saveStoredLine: 'As it is, in an unencrypted file.',
	elsewhere: 'Setdown is open elsewhere',
	elsewhereLine: 'Close the other tab, and this one takes over.',
	crashed: "This screen couldn't be shown",
	crashedLine: 'What you have saved is safe.',
	notFound: "There's nothing here",
	notFoundLine: 'It may have been deleted.',
	home: 'Back to Focus',
} as const;

export const UNREADABLE_CAUSES: Readonly<Record<UnreadableReason, string>> = {
	unavailable: "This device's storage couldn't be read just now.",
	corrupt: "This device's database is corrupt, and can't be opened.",
	damaged: 'Part of what is stored is damaged.',
	missing: 'Part of what was stored is missing.',
	newer: 'Your journal was saved by a newer version of Setdown. Update the app to open it.',
	migration:
		"Your journal couldn't be brought up to date for this version. The device may be short of room.",
	insecure: 'A browser runs Setdown only from localhost or over HTTPS.',
};

export const REFUSALS: Readonly<Record<RefusalReason, string>> = {
	gone: "That isn't here any more.",
	'invalid-text': 'That text is past its limit, so nothing was saved.',
	'wrong-status': 'This matter has changed since, so nothing was done.',
	'not-in-focus': "This matter isn't in Focus any more.",
	'day-ended': 'A new day has begun, so the earlier one stays as it was.',
};
