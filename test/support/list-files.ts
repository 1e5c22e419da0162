import { zipSync } from 'fflate';

import { ListError, type ListFault } from '@/errors/list-error';
import { readList } from '@/rules/files/lists/read-list';
import type { ColumnChoice, FoundList, ListItem } from '@/types/list';

type File = string | Uint8Array;

export function bytesOf(file: File): Uint8Array {
	return typeof file === 'string' ? new Uint8Array(Buffer.from(file)) : file;
}

export function zipOf(files: Record<string, File>): Uint8Array {
	const entries = Object.entries(files).map(([name, file]) => [name, bytesOf(file)]);
	return zipSync(Object.fromEntries(entries), { mtime: '2027-01-01T12:00' });
}

export function listIn(file: File, columns?: ColumnChoice): FoundList {
	const found = readList(bytesOf(file), columns);
	if ('columns' in found) throw new Error('The columns are unclear');
	return found;
}

/** Null for a file that is read. Any error but a `ListError` fails the test. */
export function faultOf(file: File): ListFault | null {
	try {
		readList(bytesOf(file));
		return null;
	} catch (error) {
		if (error instanceof ListError) return error.fault;
		throw error;
	}
}

export function item(title: string, note = '', closedAs: ListItem['closedAs'] = null): ListItem {
	return { title, note, closedAs };
}

export const TODOIST = `TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG
meta,view_style=list,,,,,,,
section,Home,,,,,,,
task,The boiler,"It knocks, at night",4,1,,,,
note,"Rang twice [[file {""file_name"":""a.png""}]]",,,,,,,
task,Find the warranty,In the loft,4,2,,,,
task,Borrow a ladder,,4,3,,,,
,,,,,,,,
task,Rent,,4,1,,,,
`;

export const TICKTICK = `"Date: 2027-01-01+0000"
"Version: 7.1"
"Status:
0 Normal
1 Completed
2 Archived"
"List Name","Title","Content","Status","Completed Time","taskId","parentId"
"Inbox","Find the form","","1","","2","1"
"Inbox","Tax","By Friday","0","2026-12-01T10:00:00+0000","1",""
"Inbox","Old flat","","2","","3","99"
`;

export const GOOGLE_TASKS = JSON.stringify({
	kind: 'tasks#taskLists',
	items: [
		{
			title: 'Mine',
			items: [
				{ id: 'b', parent: 'a', title: 'Photos', status: 'completed' },
				{ id: 'a', title: 'Passport', notes: 'Runs out in May', status: 'needsAction' },
				{ id: 'c', title: 'Gone', deleted: true },
				{ id: 'd', title: 'Visa', status: 'completed' },
				{ id: 'd', title: 'Jabs' },
				null,
			],
		},
	],
});

export const KEEP = zipOf({
	'Takeout/Notizen/a.json': JSON.stringify({
		title: 'The\nmove',
		textContent: 'Boxes',
		attachments: [{}],
	}),
	'Takeout/Notizen/a.html': '<html>The move</html>',
	'Takeout/Notizen/b.json': JSON.stringify({
		title: '',
		isArchived: true,
		listContent: [
			{ text: 'Keys', isChecked: false },
			{ text: 'Meter', isChecked: true },
		],
	}),
	'Takeout/Notizen/c.json': JSON.stringify({ title: 'Gone', isTrashed: true }),
	'Takeout/Notizen/Labels.txt': 'Home',
	'__MACOSX/Takeout/Notizen/._a.json': '\0\x05',
});

export const SIMPLENOTE = zipOf({
	'notes/source/notes.json': JSON.stringify({
		activeNotes: [{ content: 'Sleep\r\n\r\nAwake at four' }, { content: ' ' }],
		trashedNotes: [{ content: 'Gone' }],
	}),
	'notes/Sleep.txt': 'Sleep\n\nAwake at four',
});
