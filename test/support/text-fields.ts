import { capture, createFocus } from './acceptance-checks';

/** The journal that every row's steps start from: a matter in focus, and one draft. */
export async function writeJournal(app) {
	await createFocus(app, 'Rent');
	await capture(app, 'Tooth');
	await app.sees('Draft kept');
}

const openNewestDraft = async (app) => {
	await app.tab('Drafts');
	await app.pressFirst(/Edited /);
};

const CAPTURE = {
	screen: 'Capture',
	file: 'writing/writing-field.tsx',
	open: (app) => app.press('Set something down'),
	reopen: openNewestDraft,
	close: (app) => app.press('Close'),
};
const DRAFT_EDITOR = {
	...CAPTURE,
	screen: 'the Draft Editor',
	open: openNewestDraft,
	close: (app) => app.press('Back'),
};
const MATTER_EDITOR = {
	screen: 'the Matter Editor',
	file: 'writing/writing-field.tsx',
	open: (app) => app.press(/^Rent/, 'Edit'),
	close: (app) => app.press('Back'),
	question: 'Discard your changes?',
};
const FOCUS = {
	screen: 'Focus',
	file: 'focus/todays-note.tsx',
	open: (app) => app.sees('I took a step'),
	close: (app) => app.tab('Matters'),
	back: (app) => app.press('Settings').then(app.systemBack),
	isForOneDay: true,
};
const STEP_SHEET = {
	screen: 'the step sheet',
	file: 'matter/inline-field.tsx',
	async open(app) {
		await app.press('Add a step');
		await app.type('First step', 'Find the lease');
		await app.press('Save step', 'This step is done');
	},
	reopen: (app) => app.press('This step is done'),
	close: (app) => app.press('Close'),
};
const ENDING = {
	screen: "a matter's ending",
	file: 'matter/inline-field.tsx',
	open: (app) => app.press(/^Rent/, 'Complete'),
	async reopen(app) {
		await app.tab('Matters', 'Done');
		await app.press(/^Rent/);
	},
	close: (app) => app.press('Back'),
};

const fieldsOf = (form, ...labels) =>
	labels.map((label) => ({
		reopen: form.open,
		...form,
		label,
		name: `${label} in ${form.screen}`,
	}));

/**
 * Every field that a person writes in. `open` and `reopen` lead to it from Focus, and `question` is
 * what leaving asks, where leaving would drop the text. A new field needs a row here.
 */
export const KEPT_FIELDS = [
	...fieldsOf(CAPTURE, 'Title', 'Note'),
	...fieldsOf(DRAFT_EDITOR, 'Title', 'Note', 'First step'),
	...fieldsOf(MATTER_EDITOR, 'Title', 'Note', 'First step'),
	...fieldsOf(FOCUS, 'Note for today'),
	...fieldsOf(STEP_SHEET, 'Next step'),
	...fieldsOf(ENDING, 'How did it turn out?'),
];

/** The fields whose text must never reach storage. */
export const UNSTORED_FIELDS = [
	{ label: 'Search matters', file: 'ui/search-box.tsx', open: (app) => app.tab('Matters') },
	{ label: 'Search drafts', file: 'ui/search-box.tsx', open: (app) => app.tab('Drafts') },
	{
		label: 'Search your journal',
		file: 'ui/search-box.tsx',
		open: (app) => app.press('Look back'),
	},
	{
		label: 'Type ERASE',
		file: 'settings/erase-row.tsx',
		open: (app) => app.press('Settings', 'Erase all data', 'Continue'),
	},
	{
		label: 'Recovery key',
		file: 'backup/key-field.tsx',
		open: (app) => app.press('Settings', 'Back up', 'Save backup', "I've kept it"),
	},
];
