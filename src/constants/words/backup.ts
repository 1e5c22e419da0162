import { msg, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';
import { oneStop } from '@/utils/text';

export const BACKUP_WORDS = localised({
	action: msg({
		message: 'Back up',
		comment: 'A verb: a row in Settings, and the title of its page.',
	}),
	actionLine: msg`One file, to keep or move.`,
	lastMade: (day: string): string => oneStop(t`Last made on ${day}.`),
	introduction: msg`Your journal goes into one file. It leaves this device only where you send it.`,
	encrypt: msg`Encrypt the file`,
	encryptedLine: msg`Only your recovery key opens it.`,
	plainLine: msg`Anyone who gets the file can read it.`,
	save: msg`Save backup`,
	savePlain: msg`Save unencrypted backup`,
	made: msg`Your backup is made`,
	madeLine: {
		phone: msg`Setdown can't see where it went, so check that it arrived.`,
		browser: msg`Look for it in your downloads.`,
		folder: msg`It is in the folder that you chose.`,
	},
	withDamage: msg`It holds all that can be read`,
	withDamageLine: msg`Keep your earlier backups too. They may hold the rest.`,
	keyNotStored: msg`This device couldn't store your key`,
	keyNotStoredLine: msg`The key that you kept opens this file. A later backup may come with a new one.`,
});

export const FILE_WORDS = localised({
	working: msg`Preparing the file`,
	failed: {
		share: msg`Couldn't make the file. Your journal is unchanged.`,
		folder: msg`Couldn't save the file there. Your journal is unchanged, and you can try another folder.`,
	},
	toFolder: msg`Save to this phone`,
	toFolderLine: msg`The same file, in a folder that you choose.`,
	inFolder: msg`Saved in the folder that you chose.`,
});

export const KEY_WORDS = localised({
	field: msg`Recovery key`,
	show: msg`Show recovery key`,
	title: msg`Your recovery key`,
	explanation: msg`This key opens your backups on a new device. Keep it somewhere else, such as on paper or in a password manager. Nobody can replace it.`,
	copy: msg`Copy key`,
	copied: msg`Copied.`,
	copyFailed: msg`Couldn't copy it. You can select it, or write it down.`,
	kept: msg`I've kept it`,
	confirmTitle: msg`Check your key`,
	confirmLine: msg`Type or paste it from where you kept it. This is asked only once.`,
	showAgain: msg`Show it again`,
	none: msg`No recovery key yet`,
	noneLine: msg`You get one with your first encrypted backup.`,
	damaged: msg`The stored key is damaged`,
	damagedRowLine: msg`The one stored here is damaged.`,
	damagedLine: msg`The recovery key on this device isn't as it was written, so it can't be used. The key that you kept still opens your earlier backups.`,
	makeNew: msg`Make a new key`,
	typeKept: msg`Type the key I kept`,
	typeKeptTitle: msg`The key that you kept`,
	typeKeptLine: msg`Type or paste it, and your backups will go on using it.`,
	notStored: msg`Couldn't store the key. This device may be short of room.`,
});
