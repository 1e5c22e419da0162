import { ROOT_KEY, SPARE_KEY } from '@/db/keys';

import type { Scene } from './tour';
import { breakStorage, go, press, store, tab, type, via } from './ways';

/** From a new install. */
export const EMPTY_SCENES: readonly Scene[] = [
	['first-launch', go('/'), 'Nothing set down yet'],
	['no-matters', tab('Matters'), 'No active matters.'],
	['none-done', tab('Done'), 'Nothing rests here yet.'],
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
	['no-key', go('/settings/recovery-key'), 'No recovery key yet'],
	['restore-choose', go('/settings/restore'), 'Choose a file'],
	['launch-error', via(store(ROOT_KEY, '{'), store(SPARE_KEY, '{'), go('/')), 'Try again'],
	[
		'launch-newer',
		via(store(ROOT_KEY, '{"appState":{"schemaVersion":99}}'), press('Try again')),
		"It still won't open",
	],
];
