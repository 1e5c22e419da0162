import { LARGEST_BACKUP_MB } from '@/constants/limits';
import { counted } from '@/constants/words/common';
import type { BackupFault } from '@/errors/backup-error';

export const BACKUP_WORDS = {
	action: 'Back up',
	actionLine: 'One file, to keep or move.',
	introduction:
		'Your whole journal goes into one file. It leaves this device only where you send it.',
	encrypt: 'Encrypt the file',
	encryptedLine: 'Only your recovery key opens it.',
	plainLine: 'Anyone who gets the file can read it.',
	save: 'Save backup',
	savePlain: 'Save unencrypted backup',
	working: 'Preparing the file',
	failed: "Couldn't make the file. Your journal is unchanged.",
} as const;

export const KEY_WORDS = {
	field: 'Recovery key',
	show: 'Show recovery key',
	title: 'Your recovery key',
	explanation:
		'This key opens your backups on a new phone. Keep it somewhere else, such as on paper or in a password manager. Nobody can replace it.',
	copy: 'Copy key',
	copied: 'Copied.',
	copyFailed: "Couldn't copy it. You can select it, or write it down.",
	kept: "I've kept it",
	confirmTitle: 'Check your key',
	confirmLine: 'Type or paste it from where you kept it. This is asked only once.',
	showAgain: 'Show it again',
} as const;

export const RESTORE_WORDS = {
	action: 'Restore from backup',
	actionLine: 'Adds to what is here.',
	checking: { working: 'Checking the file', failed: "Couldn't read that file." },
	restoring: {
		working: 'Restoring your journal',
		failed: "Couldn't restore it, so your journal is as it was. This device may be short of room.",
	},
	needsKey: 'This backup is encrypted. Enter the recovery key that it was made with.',
	madeOn: (when: string): string => `This backup was made on ${when}.`,
	removesNothing: 'Nothing on this device is removed.',
	replaces: "Restoring replaces what can't be read on this device. This can't be undone.",
	nothingNew: 'Everything in it is already here.',
	added: 'It will add',
	updated: 'It will update',
	rows: {
		matters: (count: number): string => counted(count, 'matter'),
		drafts: (count: number): string => counted(count, 'draft'),
		entries: (count: number): string => counted(count, 'daily entry', 'daily entries'),
		events: (count: number): string => counted(count, 'line of History', 'lines of History'),
	},
	focus: 'Which matter is in Focus',
	verb: 'Restore',
	chooseAnother: 'Choose another file',
	unchanged: 'Your journal is as it was.',
	done: 'Your backup is restored',
	place: (place: string): string => `The trouble is at ${place}.`,
} as const;

export const BACKUP_FAULTS: Readonly<Record<BackupFault, string>> = {
	'too-large': `This file is over ${LARGEST_BACKUP_MB} MB, which is too large to restore.`,
	'not-utf8':
		"This file isn't UTF-8 text, so it isn't a Setdown backup as it stands. If an editor saved it, save it again as UTF-8.",
	empty: 'This file is empty. It may have been cut short while copying.',
	'cut-short': 'This file is cut short or damaged. Try copying it again.',
	foreign: "This file isn't a Setdown backup.",
	newer: 'This backup is from a newer version of Setdown. Update the app to restore it.',
	altered: 'This backup was altered or damaged after it was made.',
	'other-key': 'This backup needs a different recovery key.',
	'key-length': 'That looks like a typing slip. A key has 8 groups of 4 characters.',
	'key-slip': 'That looks like a typing slip. Check each character.',
	'key-differs': "That's a different key from the one just shown.",
	malformed: 'Something in this backup is missing or in the wrong form.',
	'unfit-text': 'This backup holds a matter with no title, or text that is past its limit.',
	'repeated-id': 'This backup holds two records with the same id.',
	'repeated-day': 'This backup holds two entries for one matter on the same day.',
	orphan: 'This backup holds entries or History for a matter that it lacks.',
	'wrong-focus': "This backup's focus is not on an active matter.",
	'wrong-status':
		"This backup holds a matter whose status doesn't agree with how it was closed or archived.",
	'wrong-event': "This backup holds a line of History that can't be read.",
};

export const COPY_WORDS = {
	action: 'Make a readable copy',
	actionLine: 'To keep, or to show someone.',
	title: 'A readable copy',
	ofMatter:
		"This matter's title, note, first step and daily log, as a Markdown text file. It isn't encrypted.",
	ofJournal:
		"Every matter with its daily log, and your drafts, as a Markdown text file. It isn't encrypted, and can't be restored from.",
	history: 'Include History',
	historyLine: 'It holds your earlier wording too.',
	save: 'Save copy',
	heading: 'Setdown journal',
	untitled: 'Untitled',
} as const;
