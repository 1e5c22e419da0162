import { BackupError, type BackupFault } from '@/errors/backup-error';
import { findJsonMistake, type JsonMistake } from '@/utils/json-mistake';
import { exceededJsonLimit } from '@/utils/json-size';

const OPENING = '{"format":"setdown-backup';

/** Loose about quotation marks, which an editor may have changed. */
const BACKUP_MARK = /format["'”]?\s*:\s*["'“”]?setdown-backup/;
const STORED_VALUES_MARK = /"format"\s*:\s*"setdown-stored-values"/;

/** In any language, its title holds the app's name. */
const READABLE_COPY_TITLE = /^# .{0,30}Setdown/;
/** A zip or a PDF can hold a backup's text without being one. */
const OTHER_KIND = /^%PDF|[\0-\x08]/;

const GLANCE = 2048;

function isMeantAsBackup(text: string): boolean {
	const at = text.search(BACKUP_MARK);
	return at >= 0 && !OTHER_KIND.test(text.slice(0, Math.min(at, GLANCE)));
}

/** The ASCII at a file's two ends, where a backup names itself in any encoding. */
function asciiAtEnds(bytes: Uint8Array): string {
	const ends = [...bytes.subarray(0, GLANCE), ...bytes.subarray(-GLANCE)];
	return String.fromCharCode(...ends.filter((byte) => byte > 0 && byte < 0x80));
}

function wrongFileFault(bytes: Uint8Array): BackupFault {
	const ends = asciiAtEnds(bytes);
	return ends.trimStart().startsWith('{') && isMeantAsBackup(ends) ? 'not-utf8' : 'foreign';
}

function wrongTextFault(text: string): BackupFault | null {
	if (text.trim() === '') return 'empty';
	if (text.length < GLANCE && OPENING.startsWith(text.replace(/\s/g, ''))) return 'cut-short';
	if (READABLE_COPY_TITLE.test(text)) return 'readable-copy';
	return STORED_VALUES_MARK.test(text) ? 'stored-values' : null;
}

function decode(bytes: Uint8Array): string {
	try {
		// `stream` lets a file that stops inside a character through, to be reported as cut short.
		return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
	} catch {
		throw new BackupError(wrongFileFault(bytes));
	}
}

function toError(text: string, { fault, at }: JsonMistake): BackupError {
	// A backup is written as one line, and "line 1" would then tell nobody anything.
	if (fault === 'cut-short' || !text.trim().includes('\n')) return new BackupError(fault);
	let line = 1;
	for (let end = text.indexOf('\n'); end >= 0 && end < at; end = text.indexOf('\n', end + 1))
		line++;
	return new BackupError(fault, { line });
}

/** The JSON in a file that is meant as a backup, or a `BackupError` that says what it is instead. */
export function readBackupJson(bytes: Uint8Array): unknown {
	const text = decode(bytes).trimEnd();
	if (!isMeantAsBackup(text))
		throw new BackupError(wrongTextFault(text) ?? wrongFileFault(bytes));

	const limit = exceededJsonLimit(text);
	if (limit) {
		// After a lost quotation mark, the brackets and commas in a person's notes are counted too.
		const earlier = findJsonMistake(text.slice(0, limit.at));
		throw earlier.fault === 'cut-short' ? new BackupError(limit.fault) : toError(text, earlier);
	}

	try {
		return JSON.parse(text.trimStart());
	} catch {
		throw toError(text, findJsonMistake(text));
	}
}
