import { msg } from '@lingui/core/macro';

import type { RefusalReason } from '@/errors/refusal-error';
import type { UnreadableReason } from '@/errors/unreadable-error';
import { localised } from '@/utils/localised';

export const TROUBLE_WORDS = localised({
	saveFailed: msg`Couldn't save — your text is still here`,
	full: {
		phone: msg`Storage is full. Free some space on this phone, then try again.`,
		browser: msg`Storage is full. Back up in Settings, then delete a matter that you no longer need.`,
	},
	corrupt: msg`The database is corrupt. Back up, then erase all data and restore that backup.`,
	leftovers: msg`It's removed, but some of it couldn't be cleared from storage. Setdown will try again when it next opens.`,
	opening: msg`Opening your journal`,
	unreadable: msg`Couldn't open your journal`,
	untouched: msg`Nothing has been changed.`,
	stillUnreadable: msg`It still won't open.`,
	waysOut: msg`Other things to try`,
	openRemains: msg`Open what can be read`,
	openRemainsLine: msg`Your newest writing may be missing. Nothing is removed.`,
	saveStored: msg`Save what is stored`,
	saveStoredLine: msg`As it is, in an unencrypted file.`,
	elsewhere: msg`Setdown is open elsewhere`,
	elsewhereLine: msg`Close the other tab, and this one takes over.`,
	crashed: msg`This screen couldn't be shown`,
	crashedLine: msg`What you have saved is safe.`,
	notFound: msg`There's nothing here`,
	notFoundLine: msg`It may have been deleted.`,
	home: msg`Back to Focus`,
});

export const UNREADABLE_CAUSES: Readonly<Record<UnreadableReason, string>> = localised({
	unavailable: msg`This device's storage couldn't be read just now.`,
	corrupt: msg`This device's database is corrupt, and can't be opened.`,
	damaged: msg`Part of what is stored is damaged.`,
	missing: msg`Part of what was stored is missing.`,
	newer: msg`Your journal was saved by a newer version of Setdown. Update the app to open it.`,
	migration: msg`Your journal couldn't be brought up to date for this version. The device may be short of room.`,
	insecure: msg`A browser runs Setdown only from localhost or over HTTPS.`,
});

export const REFUSALS: Readonly<Record<RefusalReason, string>> = localised({
	gone: msg`That isn't here any more.`,
	'invalid-text': msg`That text is past its limit, so nothing was saved.`,
	'wrong-status': msg`This matter has changed since, so nothing was done.`,
	'not-in-focus': msg`This matter isn't in Focus any more.`,
	'day-ended': msg`A new day has begun, so the earlier one stays as it was.`,
});
