import { ListError } from '@/errors/list-error';
import { joinLists } from '@/rules/files/lists/found-list';
import { readKeepNote } from '@/rules/files/lists/google-keep';
import { readGoogleTasks } from '@/rules/files/lists/google-tasks';
import { readSimplenote } from '@/rules/files/lists/simplenote';
import type { FoundList } from '@/types/list';
import { findJsonMistake } from '@/utils/json-mistake';
import { exceededJsonLimit } from '@/utils/json-size';

/** A text list may open with "[ ]" or "[[a link]]". */
const OPENING = /^(?:[[\s]*\{\s*(?:["'“}/]|\w+:|$)|\[[[\s]*"[^"]*"\s*(?:,|\]\s*$)|(?:\[\s*){3})/;

/** Finds an export that has a comment or other text before it. */
const EXPORT_FIELD = /"(?:isTrashed|activeNotes)"\s*:|"kind"\s*:\s*"tasks#/;

const GLANCE = 2048;

export function isMeantAsJson(text: string): boolean {
	const start = text.trimStart().slice(0, GLANCE);
	return OPENING.test(start) || EXPORT_FIELD.test(start);
}

function parse(text: string): unknown {
	const limit = exceededJsonLimit(text);
	if (limit) throw new ListError(limit.fault);
	try {
		return JSON.parse(text.trim());
	} catch {
		const { fault, at } = findJsonMistake(text);
		if (fault === 'cut-short') throw new ListError(fault);
		throw new ListError(fault, text.slice(0, at).split('\n').length);
	}
}

export function readJsonList(text: string): FoundList {
	const lists = [parse(text)]
		.flat()
		.flatMap(
			(json) => readSimplenote(json) ?? readGoogleTasks(json) ?? readKeepNote(json) ?? [],
		);
	if (lists.length === 0) throw new ListError('other-json');
	return joinLists(lists);
}
