import { BACKUP_KEYS } from '@/db/keys';

import { generateJournal } from '../journals/generate';
import { divergedJournal } from '../journals/two-devices';
import { backupText } from '../web-app';
import type { Scene } from './tour';
import { answer, breakStorage, go, pick, press, scrollTo, store, type, via } from './ways';

const SEALED_BACKUP = '{"format":"setdown-backup-encrypted","version":1,"keyId":"0","data":""}';
const LONG_BACKUP = backupText(generateJournal({ seed: 1, days: 60 }));

/** From any journal. */
export const SETTINGS_SCENES: readonly Scene[] = [
	['settings', go('/settings'), 'only on this device'],
	['settings-end', scrollTo('Appearance'), 'Erase all data'],
	['language', press('Language'), 'model-made'],
	['erase', via(press('Back'), press('Erase all data')), 'Erase all data?'],
	['erase-last', via(answer('Continue'), type('Type ERASE', 'ERASE')), "This can't be undone"],
	['backup', via(answer('Cancel'), press('Back up')), 'Encrypt the file'],
	['new-key', press('Save backup'), 'Copy key'],
	['check-key', (app) => app.confirmNewKey(), 'Check your key'],
	['backup-made', press('Save backup'), 'Your backup is made'],
	['settings-backed-up', press('Done'), 'Last made on'],
	['kept-key', press('Show recovery key'), 'Copy key'],
	['erase-warning', via(press('Back'), press('Erase all data')), 'keep a copy first'],
	['erase-key', answer('Show recovery key'), 'Copy key'],
	['restore-refused', via(answer('Cancel'), pick('Shopping list')), 'not a Setdown backup'],
	[
		'restore-key',
		via(press('Back'), pick(SEALED_BACKUP), type('Recovery key', 'QPZR'), press('Continue')),
		'typing slip',
	],
	['restore', via(press('Back'), pick(LONG_BACKUP)), 'It will add'],
	[
		'restore-nothing-new',
		via(press('Restore'), press('Done'), pick(LONG_BACKUP)),
		'already here',
	],
	[
		'restore-merging',
		via(
			(app) => app.load(divergedJournal('this', 8)),
			go('/settings'),
			pick(backupText(divergedJournal('other', 8))),
		),
		'It will update',
	],
	['restore-two-wordings', scrollTo('Kept in two wordings'), 'Show 3 more'],
	['restore-failed', via(breakStorage, press('Restore')), 'short of room'],
	['long-picker', go('/picker'), /^Choose a matter$/],
	[
		'damaged-key',
		via(store(BACKUP_KEYS.recoveryKey, 'QPZR'), go('/settings/recovery-key')),
		'The stored key is damaged',
	],
	['type-kept-key', press('Type the key I kept'), 'go on using it'],
	['licences', via(go('/settings/licences'), press(/dm-serif/)), 'Open Font License'],
];
