import { msg, t } from '@lingui/core/macro';

import { localised } from '@/utils/localised';

export const SETTINGS_WORDS = localised({
	title: msg({ message: 'Settings', comment: 'Also a large title.' }),
	appearance: msg`Appearance`,
	appearances: {
		system: msg({ message: 'System', context: 'appearance' }),
		light: msg({ message: 'Light', context: 'appearance' }),
		dark: msg({ message: 'Dark', context: 'appearance' }),
	},
	changing: { notDone: msg`The setting wasn't changed.` },
	privacy: msg`Privacy`,
	statement: msg`All your data is stored only on this device. It is never synced or collected.`,
	removal: {
		phone: msg`It's left out of iCloud and Google backups, and removing the app removes it. A backup of your own is the only other copy.`,
		browser: msg`It lives in this browser, and clearing the site's data removes it, as removing the app does on a phone. A backup of your own is the only other copy.`,
	},
	journal: msg`Your journal`,
	about: msg`About`,
	appName: 'Setdown',
	version: (version: string): string => t`Version ${version}`,
	licences: msg`Open-source licences`,
	openingLicences: {
		working: msg`Opening the licences`,
		failed: msg`Couldn't open the licences. Go back and try again.`,
	},
	licencesTitle: msg`Licences`,
	licencesLine: msg`Setdown is made with these fonts and libraries.`,
});

export const BROWSER_WORDS = localised({
	install: msg`A browser may clear a tab's journal. Before you write, choose Install or Add to Home Screen in its menu.`,
	inTab: msg`A browser may clear a tab's journal, so choose Install or Add to Home Screen in its menu. From Safari, bring your journal along in a backup.`,
	nearlyFull: {
		title: msg`This browser's storage is over three quarters full`,
		line: msg`When it is full, nothing more can be saved. To make room, back up and then delete matters that you no longer need.`,
	},
});

export const ERASE_WORDS = localised({
	action: msg`Erase all data`,
	askFirst: {
		title: msg`Erase all data?`,
		body: msg`Every draft, matter, daily log and History is removed from this device. Backups that you have saved elsewhere stay.`,
		verb: msg`Continue`,
	},
	keyWarning: msg`Your recovery key is forgotten too. Your encrypted backups can't be opened without it, so keep a copy first.`,
	askLast: {
		title: msg`This can't be undone`,
		body: msg`To confirm, write the word below in capitals.`,
		verb: msg`Erase`,
	},
	field: msg({
		message: 'Type ERASE',
		comment: 'ERASE stays in English: it is the word to type in every language.',
	}),
	word: 'ERASE',
	erasing: msg`Erasing your journal`,
	done: msg`Everything is erased`,
	notDone: msg`Nothing was erased.`,
});
