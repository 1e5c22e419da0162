export const BACKUP_WORDS = {
	action: 'Back up',
	actionLine: 'One file, to keep or move.',
	lastMade: (day: string): string => `Last made on ${day}.`,
	introduction: 'Your journal goes into one file. It leaves this device only where you send it.',
	encrypt: 'Encrypt the file',
	encryptedLine: 'Only your recovery key opens it.',
	plainLine: 'Anyone who gets the file can read it.',
	save: 'Save backup',
	savePlain: 'Save unencrypted backup',
	made: 'Your backup is made',
	madeLine: {
		phone: "Setdown can't see where it went, so check that it arrived.",
		browser: 'Look for it in your downloads.',
		folder: 'It is in the folder that you chose.',
	},
	withDamage: 'It holds all that can be read',
	withDamageLine: 'Keep your earlier backups too. They may hold the rest.',
	keyNotStored: "This device couldn't store your key",
	keyNotStoredLine:
		'The key that you kept opens this file. A later backup may come with a new one.',
} as const;

export const FILE_WORDS = {
	working: 'Preparing the file',
	failed: {
		share: "Couldn't make the file. Your journal is unchanged.",
		folder: "Couldn't save the file there. Your journal is unchanged, and you can try another folder.",
	},
	toFolder: 'Save to this phone',
	toFolderLine: 'The same file, in a folder that you choose.',
	inFolder: 'Saved in the folder that you chose.',
} as const;

export const KEY_WORDS = {
	field: 'Recovery key',
	show: 'Show recovery key',
	title: 'Your recovery key',
	explanation:
		'This key opens your backups on a new device. Keep it somewhere else, such as on paper or in a password manager. Nobody can replace it.',
	copy: 'Copy key',
	copied: 'Copied.',
	copyFailed: "Couldn't copy it. You can select it, or write it down.",
	kept: "I've kept it",
	confirmTitle: 'Check your key',
	confirmLine: 'Type or paste it from where you kept it. This is asked only once.',
	showAgain: 'Show it again',
	none: 'No recovery key yet',
	noneLine: 'You get one with your first encrypted backup.',
	damaged: 'The stored key is damaged',
	damagedRowLine: 'The one stored here is damaged.',
	damagedLine:
		"The recovery key on this device isn't as it was written, so it can't be used. The key that you kept still opens your earlier backups.",
	makeNew: 'Make a new key',
	typeKept: 'Type the key I kept',
	typeKeptTitle: 'The key that you kept',
	typeKeptLine: 'Type or paste it, and your backups will go on using it.',
	notStored: "Couldn't store the key. This device may be short of room.",
} as const;
