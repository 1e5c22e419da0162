import { msg } from '@lingui/core/macro';

import { DEEPEST_NESTING, LARGEST_BACKUP_MB, YEARS } from '@/constants/limits';
import type { BackupFault, UnmadeFault } from '@/errors/backup-error';
import { localised } from '@/utils/localised';

/** Why a file or a key can't be used to restore. */
export const BACKUP_FAULTS: Readonly<Record<BackupFault, string>> = localised({
	'too-large': msg`This file is over ${{ limit: LARGEST_BACKUP_MB }} MB, which is too large to restore.`,
	'too-deep': msg`This file's brackets are nested more than ${{ limit: DEEPEST_NESTING }} deep, which is too deep to restore.`,
	'too-many-values': msg`This file holds far more values than a backup of its size can, which is too many to restore.`,
	'not-utf8': msg`This backup isn't UTF-8 text any more. If an editor saved it, save it again as UTF-8. Otherwise, try another copy.`,
	empty: msg`This file is empty. It may have been cut short while copying.`,
	'cut-short': msg`This backup is cut short. Try copying it again.`,
	comment: msg`This backup can't be read because a comment was added to it. Take the comment out, or try another copy.`,
	'trailing-comma': msg`This backup can't be read because it has an extra comma before a closing bracket. Take the comma out, or try another copy.`,
	'extra-text': msg`This backup can't be read because other text was added before or after it. Take that text out, or try another copy.`,
	'not-json': msg`This backup can't be read because something in its text is out of place. It may have been edited or damaged, so try another copy.`,
	foreign: msg`This file is not a Setdown backup.`,
	'stored-values': msg`This file is not a Setdown backup. It was made by "Save what is stored", for rescuing words by hand.`,
	'readable-copy': msg`This file is not a Setdown backup. It is a readable copy, which can't be restored from.`,
	newer: msg`This backup is from a newer version of Setdown. Update the app to restore it.`,
	altered: msg`This backup was altered or damaged after it was made.`,
	'other-key': msg`This backup needs a different recovery key.`,
	'key-length': msg`That looks like a typing slip. A key has 8 groups of 4 characters.`,
	'key-slip': msg`That looks like a typing slip. Check each character.`,
	'key-differs': msg`That's a different key from the one just shown.`,
	malformed: msg`Something in this backup is missing or in the wrong form.`,
	'far-date': msg`This backup holds a date outside the years ${{ first: String(YEARS.first) }} to ${{ last: String(YEARS.last) }}.`,
	'invalid-text': msg`This backup holds a matter with no title, or text that is past its limit.`,
	'repeated-id': msg`This backup holds two records with the same id.`,
	'repeated-day': msg`This backup holds two entries for one matter on the same day.`,
	orphan: msg`This backup holds entries or History for a matter that it lacks.`,
	'wrong-focus': msg`This backup's focus is not on an active matter.`,
	'wrong-status': msg`This backup holds a matter whose status doesn't agree with how it was closed or archived.`,
	'wrong-event': msg`This backup holds a line of History that can't be read.`,
});

/** Why no backup was made. */
export const UNMADE_FAULTS: Readonly<Record<UnmadeFault, string>> = localised({
	'too-large': msg`No backup was made, because it would be over ${{ limit: LARGEST_BACKUP_MB }} MB, which is too large to restore. An unencrypted backup is a quarter smaller than an encrypted one, and a readable copy has no such limit.`,
	'key-damaged': msg`No backup was made, because the recovery key stored on this device is damaged. The key that you kept wouldn't have opened the file.`,
	'far-clock': msg`No backup was made, because this device's clock is outside the years ${{ first: String(YEARS.first) }} to ${{ last: String(YEARS.last) }}. Set its date, then try again.`,
	malformed: msg`No backup was made, because a record is damaged and couldn't be restored.`,
	'far-date': msg`No backup was made, because a date outside the years ${{ first: String(YEARS.first) }} to ${{ last: String(YEARS.last) }} couldn't be restored.`,
	'invalid-text': msg`No backup was made, because a matter with no title, or text that is past its limit, couldn't be restored.`,
	'repeated-id': msg`No backup was made, because two records with the same id couldn't be restored.`,
	'repeated-day': msg`No backup was made, because two entries for one matter on the same day couldn't be restored.`,
	orphan: msg`No backup was made, because entries or History with no matter couldn't be restored.`,
	'wrong-focus': msg`No backup was made, because the matter in Focus is not an active one.`,
	'wrong-status': msg`No backup was made, because a matter's status doesn't agree with how it was closed or archived.`,
	'wrong-event': msg`No backup was made, because a line of History can't be read.`,
});
