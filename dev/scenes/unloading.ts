import type { Scene } from './tour';
import { answer, go, press, type, via } from './ways';

const LIST = `The damp in the bedroom
Ring Mum back
The tax return
That noise the car makes
Book the dentist`;

/** From a new install: a head full of worries becomes drafts, then matters. */
export const UNLOADING_SCENES: readonly Scene[] = [
	[
		'add-another',
		via(
			go('/capture'),
			type('Note', 'Something Sam said on Sunday'),
			press('Keep and add another'),
		),
		'1 draft kept',
	],
	['several-lines', type('Title', LIST), 'Keep as 5 drafts'],
	['none-selected', via(press('Keep as 5 drafts'), press('Select')), '0 selected'],
	['all-selected', press('Select all'), '6 selected'],
	['delete-several', press('Delete selected drafts'), 'Delete 6 drafts?'],
	['now-matters', via(answer('Cancel'), press('Save as matters')), '5 drafts are now matters'],
];
