import type { Scene } from './tour';
import { answer, go, press, scrollTo, search, via, type Way } from './ways';

const choose =
	(role: 'radio' | 'switch', name: string): Way =>
	(app) =>
		app.page.getByRole(role, { name }).click();

/** From any journal. */
export const COPY_SCENES: readonly Scene[] = [
	['readable-copy', via(go('/settings'), press('Make a readable copy')), 'all that will go'],
	['copy-period', press('Which period'), 'The last week'],
	['copy-day', choose('radio', 'Since a day'), /^28$/],
	[
		'copy-since',
		via(answer('Previous month'), press(/^1 /), choose('switch', 'Include History')),
		'An older matter',
	],
	['copy-preview', scrollTo('Preview'), 'Setdown journal'],
	['copy-matters', press('Which matters'), 'Select none'],
	['copy-no-match', search('zzzz'), 'Nothing matches'],
	['copy-empty', via(answer('Select none'), answer('Done')), 'Nothing would go'],
];
