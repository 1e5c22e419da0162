import * as v from 'valibot';

import { LARGEST_BACKUP_MB } from '@/constants/limits';
import { BackupError } from '@/errors/backup-error';
import { type BackupContents, placeOf } from '@/rules/files/backup-contents';
import { readBackupJson } from '@/rules/files/backup-json';
import type { Instant, WholeJournal } from '@/types/journal';
import { FORMAT_VERSION } from '@/types/schema';
import { splitWaiting } from '@/utils/waiting';

const PLAIN_FORMAT = 'setdown-backup';
const SEALED_FORMAT = 'setdown-backup-encrypted';

export interface Backup {
	readonly exportedAt: Instant;
	/** With any entries and History that wait for their matter. */
	readonly journal: WholeJournal;
}

export interface SealedBackup {
	/** Tells a file that needs another key from one that was altered. */
	readonly keyId: string;
	/** Base64 of the nonce, the encrypted text of a plain backup, and the tag. */
	readonly data: string;
}

const headerSchema = v.object({
	format: v.picklist([PLAIN_FORMAT, SEALED_FORMAT]),
	version: v.optional(v.unknown()),
});
const version = v.pipe(v.number(), v.integer(), v.minValue(1));
const anyObject = v.looseObject({});
const sealedSchema = v.object({ version, keyId: v.string(), data: v.string() });
const plainSchema = v.object({
	version,
	exportedAt: v.unknown(),
	journal: anyObject,
	waiting: v.nullish(anyObject, { entries: [], events: [] }),
});

/** A plain backup of this format or an earlier one, whose contents are yet to be checked. */
export type UncheckedBackup = v.InferOutput<typeof plainSchema>;

export function isTooLarge(bytes: number): boolean {
	return bytes > LARGEST_BACKUP_MB * 1_000_000;
}

export function contentsText({ exportedAt, journal, waiting }: BackupContents): string {
	return JSON.stringify({
		format: PLAIN_FORMAT,
		version: FORMAT_VERSION,
		exportedAt,
		journal,
		waiting: waiting.entries.length + waiting.events.length > 0 ? waiting : undefined,
	});
}

export function plainBackupText({ exportedAt, journal }: Backup): string {
	return contentsText({ exportedAt, ...splitWaiting(journal) });
}

export function sealedBackupText({ keyId, data }: SealedBackup): string {
	return JSON.stringify({ format: SEALED_FORMAT, version: FORMAT_VERSION, keyId, data });
}

function parseFields<Output>(schema: v.GenericSchema<unknown, Output>, json: unknown): Output {
	const result = v.safeParse(schema, json, { abortEarly: true });
	if (!result.success) throw new BackupError('malformed', placeOf(result.issues[0]));
	return result.output;
}

/** Reads what surrounds the journal in a file, or throws a `BackupError`. */
export function parseBackup(bytes: Uint8Array): UncheckedBackup | SealedBackup {
	const json = readBackupJson(bytes);
	if (!v.is(headerSchema, json)) throw new BackupError('foreign');
	if (typeof json.version === 'number' && json.version > FORMAT_VERSION)
		throw new BackupError('newer');
	return json.format === SEALED_FORMAT
		? parseFields(sealedSchema, json)
		: parseFields(plainSchema, json);
}
