import minBy from 'lodash/minBy';

import { generateJournal } from '../journals/generate';
import { backupText } from '../web-app';
import type { Scene } from './tour';
import { go, pick, press, scrollTo, tab, via, type Way } from './ways';

const JOURNAL = generateJournal({ seed: 1, days: 300 });
const NOTICE = /^Part of your journal can't be read/;

/** An early matter with so little History that its page shows all of it. */
const BRIEF_MATTER = minBy(
	JOURNAL.matters.slice(0, 8),
	({ id }) => JOURNAL.events.filter(({ matterId }) => matterId === id).length,
);

const cutShort =
	(kind: 'rows' | 'history'): Way =>
	async (app) =>
		app.store(await app.oldestPageKey(kind), '[');

/** From a new install, into which it restores a journal that is long enough to have pages. */
export const DAMAGE_SCENES: readonly Scene[] = [
	[
		'history-gap',
		via(
			(app) => app.load(JOURNAL),
			cutShort('history'),
			go(`/matter?id=${BRIEF_MATTER?.id}`),
			scrollTo('History'),
		),
		"Some History can't be read",
	],
	['delete-with-damage', press('Delete'), 'given up too'],
	['damage-notice', via(cutShort('rows'), go('/')), NOTICE],
	['damage-notice-matters', tab('Matters'), NOTICE],
	['damage', press(NOTICE), "What can't be read"],
	['give-up-damage', press('Give it up'), /^Cancel$/],
	[
		'backup-made-with-damage',
		via(
			go('/settings/backup'),
			press('Save backup'),
			(app) => app.confirmNewKey(),
			press('Save backup'),
		),
		'all that can be read',
	],
	['restore-mending', via(go('/damage'), pick(backupText(JOURNAL))), 'It mends'],
	['restored', press('Restore'), 'Your backup is restored'],
	['no-damage', press('Done'), 'Nothing is damaged'],
];
