import { DAMAGE_SCENES } from './damage';
import { EMPTY_SCENES } from './empty';
import { JOURNAL_SCENES } from './journal';
import { SETTINGS_SCENES } from './settings';

/** Each group is toured in a browser of its own. */
export const SCENE_GROUPS = [
	{ name: 'a new install', scenes: EMPTY_SCENES, needsJournal: false },
	{ name: 'the journal', scenes: JOURNAL_SCENES, needsJournal: true },
	{ name: 'Settings', scenes: SETTINGS_SCENES, needsJournal: true },
	{ name: 'damage', scenes: DAMAGE_SCENES, needsJournal: false },
] as const;
