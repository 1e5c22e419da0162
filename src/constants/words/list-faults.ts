import { msg } from '@lingui/core/macro';

import {
	DEEPEST_NESTING,
	LARGEST_LIST_MB,
	MOST_LIST_ITEMS,
	MOST_LIST_LINES,
	MOST_LIST_TEXT_MB,
} from '@/constants/limits';
import type { ListFault } from '@/errors/list-error';
import { localised } from '@/utils/localised';

/** What a file is when it can't be read as a list, and what to do. */
export const LIST_FAULTS: Readonly<Record<ListFault, string>> = localised({
	'too-large': msg`This file is over ${{ limit: LARGEST_LIST_MB }} MB, which is too large to read. Export only your notes or tasks, and choose that file.`,
	'too-much-text': msg`This file holds over ${{ limit: MOST_LIST_TEXT_MB }} MB of text, which is too much to read at once. Bring it in as smaller parts.`,
	'too-many-items': msg`This list has more than ${{ limit: MOST_LIST_ITEMS }} items, which is too many to read at once. Bring it in as smaller parts.`,
	'too-many-lines': msg`This file has more than ${{ limit: MOST_LIST_LINES }} lines, which is too many to read at once. Bring it in as smaller parts.`,
	'too-many-values': msg`This file holds far more values than a list does. Export your list as text or CSV, and choose that file.`,
	'too-deep': msg`This file's brackets are nested more than ${{ limit: DEEPEST_NESTING }} deep, which is too deep for a list. Export your list as text or CSV, and choose that file.`,
	empty: msg`This file has no items in it. Export your list again, or choose another file.`,
	photo: msg`This file is a photo or a picture, and Setdown can't read words from it. Type or paste them into a new draft instead.`,
	recording: msg`This file is a recording, and Setdown can't take words from it. Type them into a new draft instead.`,
	pdf: msg`This file is a PDF, which Setdown can't read. Copy its text, and paste that into a new draft.`,
	document: msg`This file is a document or a spreadsheet in a form that Setdown can't read. Save it as plain text or CSV, and choose that file.`,
	'web-page': msg`This file is a web page or XML, which Setdown can't read. If it came in a zip, choose the zip. Otherwise, paste its text into a new draft.`,
	backup: msg`This file is a Setdown backup, not a list. To bring it in, restore from it in Settings.`,
	'not-utf8': msg`This file isn't UTF-8 text. If it is a list, save it again as UTF-8, which a spreadsheet calls "CSV UTF-8".`,
	'not-text': msg`This file holds null characters, which plain text never has. If it is a list, save it again as UTF-8 text.`,
	'other-json': msg`This file is JSON, but it isn't from Google Keep, Google Tasks or Simplenote. Export your list as text or CSV, and choose that file.`,
	'cut-short': msg`This JSON file is cut short. Download or export it again.`,
	comment: msg`This JSON file has a comment in it. Take the comment out, or export your list again.`,
	'trailing-comma': msg`This JSON file has an extra comma before a closing bracket. Take the comma out, or export your list again.`,
	'extra-text': msg`This JSON file has other text before or after it. Take that text out, or export your list again.`,
	'not-json': msg`Something in this JSON file is out of place. Export your list again, and choose the file without editing it.`,
	'broken-table': msg`This CSV file has a quotation mark that is out of place or never closed. Correct it, or export your list again.`,
	'other-archive': msg`This file is packed in a way that Setdown can't open. Export it as an ordinary zip, or unpack it and choose the list inside.`,
	'other-zip': msg`This zip holds no list that Setdown can read. Unpack it, and choose a text, CSV or JSON file from inside.`,
	'locked-zip': msg`This zip is locked with a password. Unpack it, and choose the list inside.`,
	'broken-zip': msg`This zip is damaged or cut short. Download or export it again.`,
});
