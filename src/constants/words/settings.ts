export const SETTINGS_WORDS = {
	title: 'Settings',
	appearance: 'Appearance',
	appearances: { system: 'System', light: 'Light', dark: 'Dark' },
	changing: { notDone: "The setting wasn't changed." },
	privacy: 'Privacy',
	statement: 'All your data is stored only on this device. It is never synced or collected.',
	removal: {
		phone: "It's left out of iCloud and Google backups, and removing the app removes it. A backup of your own is the only other copy.",
		browser:
			"It lives in this browser, and clearing the site's data removes it, as removing the app does on a phone. A backup of your own is the only other copy.",
	},
	journal: 'Your journal',
	about: 'About',
	appName: 'Setdown',
	version: (version: string): string => `Version ${version}`,
	licences: 'Open-source licences',
	openingLicences: {
		working: 'Opening the licences',
		failed: "Couldn't open the licences. Go back and try again.",
	},
	licencesTitle: 'Licences',
	licencesLine: 'Setdown is made with these fonts and libraries.',
} as const;

export const BROWSER_WORDS = {
	install:
		"A browser may clear a tab's journal. Before you write, choose Install or Add to Home Screen in its menu.",
	inTab: "A browser may clear a tab's journal, so choose Install or Add to Home Screen in its menu. From Safari, bring your journal along in a backup.",
	nearlyFull: {
		title: "This browser's storage is over three quarters full",
		line: 'When it is full, nothing more can be saved. To make room, back up and then delete matters that you no longer need.',
	},
} as const;

export const ERASE_WORDS = {
	action: 'Erase all data',
	askFirst: {
		title: 'Erase all data?',
		body: 'Every draft, matter, daily log and History is removed from this device. Backups that you have saved elsewhere stay.',
		verb: 'Continue',
	},
	keyWarning:
		"Your recovery key is forgotten too. Your encrypted backups can't be opened without it, so keep a copy first.",
	askLast: {
		title: "This can't be undone",
		body: 'To confirm, write the word below in capitals.',
		verb: 'Erase',
	},
	field: 'Type ERASE',
	word: 'ERASE',
	done: 'Everything is erased',
	notDone: 'Nothing was erased.',
} as const;
