import * as v from 'valibot';

import { instant, journalSchema } from '@/types/schema';
import { BackupError } from '@/errors/backup-error';
import { brokenRule } from '@/rules/invariants';
import type { Instant, WholeJournal } from '@/types/journal';

const PLAIN_FORMAT = 'setdown-backup';
const SEALED_FORMAT = 'setdown-backup-encrypted';
const VERSION = 1;

export interface Backup {
	readonly exportedAt: Instant;
	readonly journal: WholeJournal;
}

export interface SealedBackup {
	/** Tells a file that needs another key from one that was altered. */
	readonly keyId: string;
	/** Base64 of the nonce, the encrypted text of a plain backup, and the tag. */
	readonly data: string;
}

const headerSchema = v.looseObject({ format: v.picklist([PLAIN_FORMAT, SEALED_FORMAT]) });
const version = v.literal(VERSION);
const plainSchema = v.object({ version, exportedAt: instant, journal: journalSchema });
const sealedSchema = v.object({ version, keyId: v.string(), data: v.string() });

export function plainBackupText({ exportedAt, journal }: Backup): string {
	return JSON.stringify({ format: PLAIN_FORMAT, version: VERSION, exportedAt, journal });
}

export function sealedBackupText({ keyId, data }: SealedBackup): string {
	return JSON.stringify({ format: SEALED_FORMAT, version: VERSION, keyId, data });
}

function decode(bytes: Uint8Array): string {
	try {
		// `stream` lets a file that stops inside a character through, to be reported as cut short.
		return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
	} catch {
		throw new BackupError('not-utf8');
	}
}

function parseJson(text: string): unknown {
	if (text === '') throw new BackupError('empty');
	try {
		return JSON.parse(text);
	} catch {
		const mayBeOurs = text.startsWith('{') || text.includes(`"${PLAIN_FORMAT}`);
		throw new BackupError(mayBeOurs ? 'cut-short' : 'foreign');
	}
}

function parseFields<Output>(schema: v.GenericSchema<unknown, Output>, json: unknown): Output {
	const result = v.safeParse(schema, json, { abortEarly: true });
	if (!result.success)
		throw new BackupError('malformed', v.getDotPath(result.issues[0]) ?? undefined);
	return result.output;
}

/** Checks all that can be checked without a key, or throws a `BackupError`. */
export function parseBackup(bytes: Uint8Array): Backup | SealedBackup {
	const json = parseJson(decode(bytes).trim());
	if (!v.is(headerSchema, json)) throw new BackupError('foreign');
	if (Number(json.version) > VERSION) throw new BackupError('newer');
	if (json.format === SEALED_FORMAT) return parseFields(sealedSchema, json);

	const { exportedAt, journal } = parseFields(plainSchema, json);
	const fault = brokenRule(journal);
	if (fault) throw new BackupError(fault);
	return { exportedAt, journal };
}
