import { ROOT_KEY } from '@/db/keys';

import { generateJournal } from './journals/generate';
import { backupText, type WebApp } from './web-app';

type Way = (app: WebApp) => Promise<unknown>;

/** A scene's name, the way to it from the scene before, and text that shows it has arrived. */
export type Scene = readonly [name: string, way: Way, sign: string | RegExp];

const SEALED_BACKUP = '{"format":"setdown-backup-encrypted","version":1,"keyId":"0","data":""}';

const go =
	(path: string): Way =>
	(app) =>
		app.page.goto(path);
const tab =
	(...names: string[]): Way =>
	(app) =>
		app.tab(...names);
const press =
	(name: string | RegExp): Way =>
	(app) =>
		app.button(name).first().click();
const answer =
	(name: string): Way =>
	(app) =>
		app.answer(name);
const type =
	(name: string, text: string): Way =>
	(app) =>
		app.field(name).fill(text);
const search =
	(text: string): Way =>
	(app) =>
		app.page.getByRole('searchbox').fill(text);
const pick =
	(text: string): Way =>
	(app) =>
		app.pickBackup(text);
const scrollTo =
	(name: string): Way =>
	(app) =>
		app.page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
			heading.style.scrollMarginTop = '12px';
			heading.scrollIntoView();
		});
const via =
	(...ways: Way[]): Way =>
	async (app) => {
		for (const way of ways) await way(app);
	};

const breakStorage: Way = (app) =>
	app.page.evaluate('void (Storage.prototype.setItem = () => { throw new Error("Full"); })');

/** From a new install. */
export const EMPTY_SCENES: readonly Scene[] = [
	['first-launch', go('/'), 'Nothing set down yet'],
	['no-matters', tab('Matters'), 'No active matters.'],
	['none-done', tab('Done'), 'No done matters.'],
	['none-archived', tab('Archived'), 'No archived matters.'],
	['no-drafts', tab('Drafts'), 'No drafts.'],
	['blank-capture', press('Set something down'), 'Keep as draft'],
	[
		'only-drafts',
		via(type('Title', 'Rent'), press('Keep as draft'), tab('Focus')),
		'See your draft',
	],
	[
		'not-saved',
		via(breakStorage, press('Set something down'), type('Title', 'Tax'), press('Close')),
		'Not saved',
	],
	['empty-picker', go('/picker'), 'No active matters.'],
	['not-found', go('/matter?id=gone'), "There's nothing here"],
	[
		'launch-error',
		via((app) => app.page.evaluate((key) => localStorage.setItem(key, '{'), ROOT_KEY), go('/')),
		'Try again',
	],
];

/** From Focus, on a journal with drafts and a focused matter that has a log and a long note edit. */
export const JOURNAL_SCENES: readonly Scene[] = [
	['focus', tab('Focus'), 'I took a step'],
	['picker', press('Choose a different matter'), /^Choose a matter$/],
	[
		'recorded',
		via(
			answer('Close'),
			type('Note for today', 'Offered Tuesday or Friday.'),
			press('I took a step'),
		),
		'Undo',
	],
	['changing', press("Change today's answer"), 'Keep my answer'],
	[
		'capture',
		via(press('Set something down'), type('Title', 'What if the scan finds something')),
		'Keep as draft',
	],
	['drafts', via(press('Keep as draft'), go('/drafts')), 'What if the scan'],
	['draft-editor', press(/^What if the scan/), 'Save as matter'],
	['delete-draft', press('Delete draft'), 'Delete this draft?'],
	[
		'field-messages',
		via(
			answer('Cancel'),
			type('Title', ''),
			type('First step', 'Ring them. '.repeat(20)),
			press('Save as matter'),
		),
		'needs a title',
	],
	['leave-draft', press('Back'), 'Leave without the rest?'],
	['matters', via(answer('Discard'), tab('Matters')), 'In focus'],
	['search', search('not'), /match(es)? in/],
	['no-match', search('zzzz'), 'Nothing matches'],
	['matter', via(search(''), press(/In focus$/)), 'See all History'],
	['calendar', via(press(/^12 March, s/), scrollTo('Daily log')), 'March 2027'],
	['history', scrollTo('History'), 'See all History'],
	['before-and-after', press('Show before and after'), /^Before$/],
	['delete-matter', press('Delete'), 'Delete this matter?'],
	['whole-log', via(answer('Cancel'), press('See the whole log')), '18 March'],
	['whole-history', via(press('Back'), press('See all History')), 'Took a step on 18'],
	['matter-editor', via(press('Back'), press('Edit')), 'Earlier wording stays'],
	['discard-edits', via(type('Note', 'Changed'), press('Back')), 'Discard your changes?'],
	['choose', via(answer('Discard'), press('Remove from Focus'), go('/')), 'Choose one matter'],
];

/** From any journal. */
export const SETTINGS_SCENES: readonly Scene[] = [
	['settings', go('/settings'), 'only on this device'],
	['settings-end', scrollTo('Appearance'), 'Erase all data'],
	['erase', press('Erase all data'), 'Erase all data?'],
	['erase-last', via(answer('Continue'), type('Type ERASE', 'ERASE')), "This can't be undone"],
	['backup', via(answer('Cancel'), press('Back up')), 'Encrypt the file'],
	['new-key', answer('Save backup'), 'Copy key'],
	['check-key', (app) => app.confirmNewKey(), 'Check your key'],
	['kept-key', via(answer('Save backup'), press('Show recovery key')), 'Copy key'],
	['readable-copy', via(answer('Close'), press('Make a readable copy')), 'Include History'],
	['restore-refused', via(answer('Close'), pick('Shopping list')), "isn't a Setdown backup"],
	[
		'restore-key',
		via(answer('Close'), pick(SEALED_BACKUP), type('Recovery key', 'QPZR'), answer('Continue')),
		'typing slip',
	],
	[
		'restore',
		via(answer('Close'), pick(backupText(generateJournal({ seed: 1, days: 60 })))),
		'It will add',
	],
	[
		'long-picker',
		via(answer('Restore'), (app) => app.text('is restored').waitFor(), go('/picker')),
		/^Choose a matter$/,
	],
	['licences', via(go('/settings/licences'), press(/dm-serif/)), 'Open Font License'],
];

/** Visits each scene in turn. */
export async function tour(
	app: WebApp,
	scenes: readonly Scene[],
	visit: (name: string) => Promise<unknown>,
): Promise<void> {
	for (const [name, way, sign] of scenes) {
		await way(app);
		await app.text(sign).first().waitFor();
		// A pressed button takes this long to fade back.
		await app.page.waitForTimeout(300);
		await visit(name);
	}
}
