import { Inflate } from 'fflate';

import { ListError } from '@/errors/list-error';

export interface ZipEntry {
	readonly name: string;
	readonly isLocked: boolean;
	readonly method: number;
	/** What the zip claims, once unpacked. */
	readonly size: number;
	readonly packed: Uint8Array;
}

const MARKS = { end: 0x06054b50, wideEnd: 0x07064b50, entry: 0x02014b50 };
const METHODS = { stored: 0, deflated: 8 };
const END_LENGTH = 22;
const LONGEST_COMMENT = 0xffff;
/** Stands for a number that is in the entry's Zip64 field. */
const WIDE = 0xffffffff;
/** Deflate swells by 1,032 times at most, so one step gives no more than about 8 MB. */
const STEP = 8192;
/** Twice the longest stored block, which gives nothing until all of it has come. */
const LONGEST_SILENCE = 0x20000;

/**
 * fflate's own zip readers don't serve here. `unzipSync` unpacks all of an entry that lies about its
 * size, then cuts it silently. `Unzip` guesses where an entry ends when only the directory says.
 */
function readDirectory(bytes: Uint8Array): ZipEntry[] {
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
	const short = (at: number): number => view.getUint16(at, true);
	const long = (at: number): number => view.getUint32(at, true);

	let end = bytes.length - END_LENGTH;
	while (long(end) !== MARKS.end)
		if (--end < bytes.length - END_LENGTH - LONGEST_COMMENT) throw new RangeError();
	const isWide = end >= 20 && long(end - 20) === MARKS.wideEnd;
	let next = isWide ? long(long(end - 12) + 48) : long(end + 16);
	const length = isWide ? long(long(end - 12) + 32) : short(end + 10);
	if (length > 0xffff) throw new ListError('too-many-items');

	return Array.from({ length }, () => {
		const at = next;
		if (long(at) !== MARKS.entry) throw new RangeError();
		const nameEnd = at + 46 + short(at + 28);
		const extrasEnd = nameEnd + short(at + 30);
		next = extrasEnd + short(at + 32);

		let extra = nameEnd;
		while (extra < extrasEnd && short(extra) !== 1) extra += 4 + short(extra + 2);
		let widened = 0;
		const [size = 0, packedSize = 0, local = 0] = [24, 20, 42].map((field) =>
			long(at + field) === WIDE ? long(extra + 4 + 8 * widened++) : long(at + field),
		);
		const start = local + 30 + short(local + 26) + short(local + 28);
		return {
			name: new TextDecoder().decode(bytes.subarray(at + 46, nameEnd)),
			isLocked: short(at + 8) % 2 === 1,
			method: short(at + 10),
			size,
			packed: bytes.subarray(start, start + packedSize),
		};
	});
}

function inflate({ packed, size }: ZipEntry): Uint8Array {
	const bytes = new Uint8Array(size);
	let filled = 0;
	let silence = 0;
	const stream = new Inflate((part) => {
		// `set` throws at the first byte past the claimed size.
		bytes.set(part, filled);
		filled += part.length;
		silence = part.length > 0 ? 0 : silence + STEP;
	});
	for (let at = 0; at < packed.length && silence < LONGEST_SILENCE; at += STEP)
		stream.push(packed.subarray(at, at + STEP), at + STEP >= packed.length);
	return bytes.subarray(0, filled);
}

function orBroken<T>(read: () => T): T {
	try {
		return read();
	} catch (error) {
		throw error instanceof ListError ? error : new ListError('broken-zip');
	}
}

export function listEntries(zip: Uint8Array): ZipEntry[] {
	return orBroken(() => readDirectory(zip));
}

export function unpack(entry: ZipEntry): Uint8Array {
	if (entry.isLocked) throw new ListError('locked-zip');
	if (!Object.values(METHODS).includes(entry.method)) throw new ListError('other-archive');
	const bytes = entry.method === METHODS.stored ? entry.packed : orBroken(() => inflate(entry));
	if (bytes.length !== entry.size) throw new ListError('broken-zip');
	return bytes;
}
