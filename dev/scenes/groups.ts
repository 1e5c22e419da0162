import { COPY_SCENES } from './copy';
import { DAMAGE_SCENES } from './damage';
import { EMPTY_SCENES } from './empty';
import { JOURNAL_SCENES } from './journal';
import { LIST_SCENES } from './list';
import { LOOK_BACK_SCENES } from './look-back';
import { SETTINGS_SCENES } from './settings';
import { STORY_SCENES } from './story';
import { UNLOADING_SCENES } from './unloading';

/** Each group is toured in a browser of its own. */
export const SCENE_GROUPS = [
	{ name: 'a new install', scenes: EMPTY_SCENES, needsJournal: false },
	{ name: 'unloading', scenes: UNLOADING_SCENES, needsJournal: false },
	{ name: 'the journal', scenes: JOURNAL_SCENES, needsJournal: true },
	{ name: 'Look back', scenes: LOOK_BACK_SCENES, needsJournal: true },
	{ name: 'steps and endings', scenes: STORY_SCENES, needsJournal: true },
	{ name: 'Settings', scenes: SETTINGS_SCENES, needsJournal: true },
	{ name: 'the readable copy', scenes: COPY_SCENES, needsJournal: true },
	{ name: 'bringing in a list', scenes: LIST_SCENES, needsJournal: false },
	{ name: 'damage', scenes: DAMAGE_SCENES, needsJournal: false },
] as const;
