import { DEEPEST_NESTING, LARGEST_BACKUP_MB, YEARS } from '@/constants/limits';
import type { BackupFault, UnmadeFault } from '@/errors/backup-error';

/** Why a file or a key can't be used to restore. */
export const BACKUP_FAULTS: Readonly<Record<BackupFault, string>> = {
	'too-large': `This file is over ${LARGEST_BACKUP_MB} MB, which is too large to restore.`,
	'too-deep': `This file's brackets are nested more than ${DEEPEST_NESTING} deep, which is too deep to restore.`,
	'too-many-values':
		'This file holds far more values than a backup of its size can, which is too many to restore.',
	'not-utf8':
		"This backup isn't UTF-8 text any more. If an editor saved it, save it again as UTF-8. Otherwise, try another copy.",
	empty: 'This file is empty. It may have been cut short while copying.',
	'cut-short': 'This backup is cut short. Try copying it again.',
	comment:
		"This backup can't be read because a comment was added to it. Take the comment out, or try another copy.",
	'trailing-comma':
		"This backup can't be read because it has an extra comma before a closing bracket. Take the comma out, or try another copy.",
	'extra-text':
		"This backup can't be read because other text was added before or after it. Take that text out, or try another copy.",
	'not-json':
		"This backup can't be read because something in its text is out of place. It may have been edited or damaged, so try another copy.",
	foreign: 'This file is not a Setdown backup.',
	'stored-values':
		'This file is not a Setdown backup. It was made by "Save what is stored", for rescuing words by hand.',
	'readable-copy':
		"This file is not a Setdown backup. It is a readable copy, which can't be restored from.",
	newer: 'This backup is from a newer version of Setdown. Update the app to restore it.',
	altered: 'This backup was altered or damaged after it was made.',
	'other-key': 'This backup needs a different recovery key.',
	'key-length': 'That looks like a typing slip. A key has 8 groups of 4 characters.',
	'key-slip': 'That looks like a typing slip. Check each character.',
	'key-differs': "That's a different key from the one just shown.",
	malformed: 'Something in this backup is missing or in the wrong form.',
	'far-date': `This backup holds a date outside the years ${YEARS.first} to ${YEARS.last}.`,
	'invalid-text': 'This backup holds a matter with no title, or text that is past its limit.',
	'repeated-id': 'This backup holds two records with the same id.',
	'repeated-day': 'This backup holds two entries for one matter on the same day.',
	orphan: 'This backup holds entries or History for a matter that it lacks.',
	'wrong-focus': "This backup's focus is not on an active matter.",
	'wrong-status':
		"This backup holds a matter whose status doesn't agree with how it was closed or archived.",
	'wrong-event': "This backup holds a line of History that can't be read.",
};

/** Why no backup was made. */
export const UNMADE_FAULTS: Readonly<Record<UnmadeFault, string>> = {
	'too-large': `No backup was made, because it would be over ${LARGEST_BACKUP_MB} MB, which is too large to restore. An unencrypted backup is a quarter smaller than an encrypted one, and a readable copy has no such limit.`,
	'key-damaged':
		"No backup was made, because the recovery key stored on this device is damaged. The key that you kept wouldn't have opened the file.",
	'far-clock': `No backup was made, because this device's clock is outside the years ${YEARS.first} to ${YEARS.last}. Set its date, then try again.`,
	malformed: "No backup was made, because a record is damaged and couldn't be restored.",
	'far-date': `No backup was made, because a date outside the years ${YEARS.first} to ${YEARS.last} couldn't be restored.`,
	'invalid-text':
		"No backup was made, because a matter with no title, or text that is past its limit, couldn't be restored.",
	'repeated-id': "No backup was made, because two records with the same id couldn't be restored.",
	'repeated-day':
		"No backup was made, because two entries for one matter on the same day couldn't be restored.",
	orphan: "No backup was made, because entries or History with no matter couldn't be restored.",
	'wrong-focus': 'No backup was made, because the matter in Focus is not an active one.',
	'wrong-status':
		"No backup was made, because a matter's status doesn't agree with how it was closed or archived.",
	'wrong-event': "No backup was made, because a line of History can't be read.",
};
