import { t } from '@lingui/core/macro';

/** The sentences for a change to one kind of text. */
export interface EditWords {
	readonly added: (after: string) => string;
	readonly removed: (before: string) => string;
	readonly changed: (before: string, after: string) => string;
	/** Without either wording. */
	readonly edited: () => string;
}

export const EDIT_WORDS = {
	title: {
		added: (after) => t`Title added: ''${after}''`,
		removed: (before) => t`Title removed. It read ''${before}''`,
		changed: (before, after) => t`Title changed from ''${before}'' to ''${after}''`,
		edited: () => t`Title changed`,
	},
	note: {
		added: (after) => t`Note added: ''${after}''`,
		removed: (before) => t`Note removed. It read ''${before}''`,
		changed: (before, after) => t`Note changed from ''${before}'' to ''${after}''`,
		edited: () => t`Note changed`,
	},
	/** An edit doesn't record whether its step was the first or a later one. */
	firstStep: {
		added: (after) => t`Step added: ''${after}''`,
		removed: (before) => t`Step removed. It read ''${before}''`,
		changed: (before, after) => t`Step changed from ''${before}'' to ''${after}''`,
		edited: () => t`Step changed`,
	},
	closingWords: {
		added: (after) => t`Closing words added: ''${after}''`,
		removed: (before) => t`Closing words removed. It read ''${before}''`,
		changed: (before, after) => t`Closing words changed from ''${before}'' to ''${after}''`,
		edited: () => t`Closing words changed`,
	},
	dayNote: {
		added: (after) => t`Note for the day added: ''${after}''`,
		removed: (before) => t`Note for the day removed. It read ''${before}''`,
		changed: (before, after) => t`Note for the day changed from ''${before}'' to ''${after}''`,
		edited: () => t`Note for the day changed`,
	},
} satisfies Record<string, EditWords>;

export function datedNoteWords(day: string): EditWords {
	return {
		added: (after) => t`Note for ${day} added: ''${after}''`,
		removed: (before) => t`Note for ${day} removed. It read ''${before}''`,
		changed: (before, after) => t`Note for ${day} changed from ''${before}'' to ''${after}''`,
		edited: () => t`Note for ${day} changed`,
	};
}
