import { MOST_LIST_ITEMS, MOST_LIST_LINES, MOST_LIST_TEXT_MB } from '@/constants/limits';
import { ListError, type ListFault } from '@/errors/list-error';
import { describeFailure } from '@/utils/describe-failure';

import { faultOf, KEEP, listIn, zipOf } from '../support/list-files';

const BACKUP = '{"format":"setdown-backup","version":1}';
const TOO_MUCH = new Uint8Array(MOST_LIST_TEXT_MB * 1_000_000 + 1).fill(97);

/** Where a zip's directory holds an entry's fields. */
const FIELDS = { flags: 8, method: 10, size: 24 };

function altered(zip: Uint8Array, field: keyof typeof FIELDS, value: number): Uint8Array {
	const copy = Buffer.from(zip);
	copy.writeUInt32LE(value, copy.lastIndexOf('PK\x01\x02') + FIELDS[field]);
	return new Uint8Array(copy);
}

test.each<[ListFault, string | Uint8Array]>([
	['empty', ' \n'],
	['empty', 'Title,Note\n'],
	['photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
	['photo', '\0\0\0\x18ftypheic'],
	['recording', '\0\0\0\x18ftypM4A '],
	['pdf', '%PDF-1.7\nRent'],
	['document', '{\\rtf1 Rent}'],
	['document', zipOf({ '[Content_Types].xml': '' })],
	['web-page', '<!DOCTYPE html><p>Rent'],
	['backup', BACKUP],
	['backup', zipOf({ 'a.json': BACKUP })],
	['not-utf8', Uint8Array.of(0x43, 0x61, 0x66, 0xe9)],
	['not-text', 'R\0e\0n\0t\0'],
	['other-json', '{"name":"Rent"}'],
	['cut-short', '{"activeNotes":[{"content":"Re'],
	['comment', '// Mine\n{"activeNotes":[]}'],
	['too-deep', '['.repeat(100_000)],
	['too-many-values', `{"activeNotes":[${'0,'.repeat(100_000)}0]}`],
	['too-many-values', `Title,Note\n${'"a",'.repeat(100_000)}`],
	['too-many-items', 'Rent\n'.repeat(MOST_LIST_ITEMS + 1)],
	['too-many-lines', 'a\n'.repeat(MOST_LIST_LINES + 1)],
	['other-archive', Uint8Array.of(0x1f, 0x8b, 8)],
	['other-archive', altered(zipOf({ 'a.txt': 'Rent' }), 'method', 14)],
	['other-zip', zipOf({ 'a.png': 'Rent' })],
	['locked-zip', altered(zipOf({ 'a.txt': 'Rent' }), 'flags', 1)],
	['broken-zip', KEEP.subarray(0, -30)],
	['broken-zip', altered(zipOf({ 'a.txt': 'Rent' }), 'size', 400)],
])('wrong file %# is refused as %s', (fault, file) => {
	expect(faultOf(file)).toBe(fault);
});

test('a list at the limit is read', () => {
	expect(listIn('Rent\n'.repeat(MOST_LIST_ITEMS)).items).toHaveLength(MOST_LIST_ITEMS);
});

test('too much text is refused, packed or not, whatever size a zip claims', () => {
	const zip = zipOf({ 'a.txt': TOO_MUCH });
	expect(faultOf(TOO_MUCH)).toBe('too-much-text');
	expect(faultOf(zip)).toBe('too-much-text');
	for (const size of [0, 4, 1_000_000])
		expect(faultOf(altered(zip, 'size', size))).toBe('broken-zip');
});

test('a quotation mark that would swallow later rows is refused with its line', () => {
	const read = (): unknown => listIn('Title,Note\nRent,Late\n"Mum,Scan\nWork,Sam');
	expect(read).toThrow(expect.objectContaining({ fault: 'broken-table', line: 3 }));
	expect(describeFailure(new ListError('broken-table', 3))).toMatch(/quotation mark.* line 3\.$/);
});
