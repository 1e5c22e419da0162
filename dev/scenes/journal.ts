import type { Scene } from './tour';
import { answer, go, press, scrollTo, search, tab, type, via } from './ways';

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
	['leave-draft', press('Back'), 'Keep the rest as another draft'],
	['matters', via(answer('Discard'), tab('Matters')), 'In focus'],
	['sort', press('Sort'), 'Last changed'],
	['done', via(press('Sort'), tab('Done')), 'It took one evening'],
	['search', via(tab('Active'), search('not')), /match(es)? in/],
	['found-elsewhere', search('"this year"'), 'Found in Archived'],
	['no-match', search('zzzz'), 'Nothing matches'],
	['matter', via(search(''), press(/In focus$/)), 'See all History'],
	['history', scrollTo('History'), 'See all History'],
	['before-and-after', press('Show before and after'), /^Before$/],
	['delete-matter', press('Delete'), 'Delete this matter?'],
	['whole-log', via(answer('Cancel'), press('See the whole log')), '18 March'],
	['calendar', press(/^12 March, s/), 'Priya read my message'],
	[
		'whole-history',
		via(press('Back'), press('See all History')),
		/^Took a step, with the note '.?Offered/,
	],
	['matter-editor', via(press('Back'), press('Edit')), 'Earlier wording stays'],
	['discard-edits', via(type('Note', 'Changed'), press('Back')), 'Discard your changes?'],
	[
		'earlier-note',
		via(
			answer('Discard'),
			press('Back'),
			tab('Focus'),
			type('Note for today', 'He can only do Mondays.'),
			tab('Matters'),
			press(/In focus$/),
			press('Remove from Focus'),
			go('/'),
		),
		'An earlier note',
	],
	['choose', via(press('Keep as draft'), go('/')), 'Choose one matter'],
];
