import { saveClosingWords } from '@/rules/commands/closing-words';
import { deleteDraft } from '@/rules/commands/drafts';
import { deleteMatter } from '@/rules/commands/matters';
import { ACTIONS_BY_STATUS } from '@/rules/commands/status';
import { saveStep } from '@/rules/commands/steps';
import { MATTER_FIELDS } from '@/rules/writing';

import { DAY, MINUTE } from './device';

export const pick = ({ random }, items) => items[Math.floor(random() * items.length)];

/** No two words are alike, so a lost one can't hide behind another. */
const newWord = (world) => `<${(world.words = (world.words ?? 0) + 1)}>`;

const CLOCK_ERRORS = [0, 1, -1, 3, -3, 40, -40, 300, -300].map((minutes) => minutes * MINUTE);

export function upsetClock(device) {
	device.clockError = pick(device.world, [...CLOCK_ERRORS, DAY, -DAY, 900 * DAY, -900 * DAY]);
}

/** One thing that a person can do on this device now. */
export function doSomething(device) {
	const { world, journal } = device;
	const any = (...items) => pick(world, items);
	const word = () => newWord(world);
	const [draft, matter] = [any(...journal.drafts), any(...journal.matters)];
	const active = any(...journal.matters.filter(({ status }) => status === 'active'));
	const focused = device.matter(journal.focusMatterId);
	const field = any(...MATTER_FIELDS);
	const retyped = () =>
		any(word(), '', `${draft[field]} ${word()} `, `${draft[field]}\n${word()}`);
	const earlier = () =>
		journal.events.find((event) => event.matterId === matter.id && event.field === field)
			?.before;
	const reworded = () => any(word(), word(), earlier(), '') || (field === 'title' ? word() : '');

	const choices = [
		[journal.drafts.length < 2, 3, () => device.saveDraft({ title: word(), [field]: word() })],
		[draft, 4, () => device.saveDraft({ [field]: retyped() }, draft.id)],
		[draft, 1, () => device.run((state) => deleteDraft(state, draft.id))],
		[
			draft,
			journal.matters.length < 2 ? 6 : 1,
			() => device.promote(draft.id, draft.title.trim() ? {} : { title: word() }),
		],
		[matter, 6, () => device.edit(matter.id, { [field]: reworded() })],
		[matter, 1, () => device.edit(matter.id, { title: word(), note: word() })],
		[matter, 4, () => device.setStatus(matter.id, any(...ACTIONS_BY_STATUS[matter.status]))],
		[journal.matters[2], 1, () => device.run((state) => deleteMatter(state, matter.id))],
		[
			active,
			3,
			() =>
				device.run((state, context) =>
					saveStep(
						state,
						{
							matterId: active.id,
							finishedStep: active.firstStep,
							nextStep: any(word(), word(), ''),
						},
						context,
					),
				),
		],
		[
			matter?.closedAt,
			10,
			() =>
				device.run((state, context) =>
					saveClosingWords(state, matter.id, any(word(), word(), ''), context),
				),
		],
		[active, focused ? 1 : 8, () => device.focus(active.id)],
		[focused, 1, () => device.focus(null)],
		[focused, 12, () => device.record(any('stepped', 'skipped'), any(undefined, '', word()))],
		[focused, 4, () => device.undo()],
	];
	any(
		...choices.flatMap(([isPossible, weight, act]) => Array(isPossible ? weight : 0).fill(act)),
	)();
}

/** The journal without a run of rows, as when a page can't be read. */
export function loseRows(world, journal) {
	const table = pick(world, ['drafts', 'matters', 'entries', 'events', 'events']);
	const start = Math.floor(world.random() * journal[table].length);
	return { ...journal, [table]: journal[table].toSpliced(start, pick(world, [1, 2, 5, 30])) };
}

/** What a lost page, an edit by hand or a merge by version 1.0.0 can make of a journal. */
export function damage(world, journal) {
	if (world.random() < 0.5) return loseRows(world, journal);

	const alter = (table, fieldsFor, rows = journal[table]) => {
		const target = pick(world, rows);
		const altered = (row) => (row === target ? { ...row, ...fieldsFor(row) } : row);
		return { [table]: journal[table].map(altered) };
	};
	const edits = journal.events.filter((event) => event.kind === 'field_edited');
	const reverted = ({ id }) => {
		const edit = edits.findLast((event) => event.matterId === id);
		return edit && { [edit.field]: edit.before };
	};
	const ways = [
		() => alter('matters', () => ({ [pick(world, MATTER_FIELDS)]: newWord(world) })),
		() => alter('matters', reverted),
		() => alter('entries', () => ({ note: newWord(world) })),
		() => alter('events', () => ({ after: newWord(world) }), edits),
	];
	return { ...journal, ...pick(world, ways)() };
}
