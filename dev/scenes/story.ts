import type { Scene } from './tour';
import { answer, breakStorage, press, scrollTo, tab, type, via, type Way } from './ways';

const finishStep = (next: string): Way =>
	via(press('This step is done'), type('Next step', next), press('Save step'));

const chooseFirst: Way = (app) =>
	app.page.getByRole('dialog').getByRole('button').filter({ hasText: /./ }).first().click();

/** From Focus, on a journal whose focused matter has finished a few steps: its way to an ending. */
export const STORY_SCENES: readonly Scene[] = [
	['skipped', via(tab('Focus'), press('I skipped today')), 'You let it rest today'],
	['last-note', (app) => app.text(/^He replied/).scrollIntoViewIfNeeded(), 'Your last note'],
	['next-step', press('This step is done'), "What's next?"],
	['long-step', type('Next step', 'Move the wardrobe. '.repeat(12)), 'over the limit'],
	['step-begun', answer('Close'), 'You began writing a step'],
	[
		'no-step',
		via(finishStep('Move the wardrobe'), finishStep('Be in on Tuesday'), finishStep('')),
		'Add a step',
	],
	['add-step', press('Add a step'), 'Save step'],
	[
		'path',
		via(
			type('Next step', 'Let the wall dry'),
			press('Save step'),
			tab('Matters'),
			press(/In focus/),
			scrollTo('Steps'),
		),
		'See earlier steps',
	],
	['all-steps', press('See earlier steps'), 'Find the lease'],
	['ending', via(press('Back'), press('Complete')), 'This is resolved'],
	[
		'closing-words',
		via(
			type('How did it turn out?', 'It was a gutter. He never mentioned the rent.'),
			press('Save closing words'),
		),
		'Change closing words',
	],
	['change-closing-words', press('Change closing words'), 'Save closing words'],
	['next-focus', via(press('Cancel'), press('Choose a matter'), chooseFirst), 'I took a step'],
	['empty-log', press('Last 14 days'), 'are kept here'],
	[
		'step-not-saved',
		via(
			press('Back'),
			press('This step is done'),
			breakStorage,
			type('Next step', 'Ask Dana'),
			press('Save step'),
		),
		'Not saved',
	],
];
