import type { ListFault } from '@/errors/list-error';

type FileKind = 'zip' | ListFault;

const GLANCE = 2048;

const SIGNATURES: readonly (readonly [RegExp, FileKind])[] = [
	[/^PK(?:\x03\x04|\x05\x06|\x07\x08)/, 'zip'],
	[/^%PDF-/, 'pdf'],
	[/^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|II\*\0|MM\0\*|BM[^]{4}\0\0|RIFF[^]{4}WEBP)/, 'photo'],
	[/^\0[^]{3}ftyp(?:hei|hev|mif|avif)/, 'photo'],
	[/^(?:\0[^]{3}ftyp|ID3[\x02-\x04]|OggS\0|RIFF[^]{4}(?:WAVE|AVI))/, 'recording'],
	[/^(?:\xd0\xcf\x11\xe0|\{\\rtf)/, 'document'],
	[/^(?:\x1f\x8b|7z\xbc\xaf|Rar!\x1a)/, 'other-archive'],
	[/^(?:\xef\xbb\xbf)?\s*<(?:\?xml|!doctype|html)/i, 'web-page'],
	[/^(?:\xef\xbb\xbf)?\s*\{[^]*"format"\s*:\s*"setdown-backup/, 'backup'],
];

/** What a file's two ends show it to be, or null for one that may be a list in text. */
export function fileKind(bytes: Uint8Array): FileKind | null {
	const end = bytes.subarray(GLANCE).subarray(-GLANCE);
	const ends = String.fromCharCode(...bytes.subarray(0, GLANCE), ...end);
	return SIGNATURES.find(([signature]) => signature.test(ends))?.[1] ?? null;
}
