import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { EMPTY_JOURNAL } from '@/constants/empty-journal';
import { applyChange, toOpenJournal } from '@/rules/open-journal';
import type { ChangeSet } from '@/types/change-set';
import type { OpenJournal } from '@/types/journal';

export const opened = createAction<OpenJournal>('journal/opened');

export const committed = createAction<ChangeSet>('journal/committed');

/** Follows the commit that empties the journal, for all else that must be forgotten. */
export const erased = createAction('journal/erased');

/** Not a slice: the rules already copy on write, and Immer would walk every row to freeze it. */
export function journalReducer(
	state: OpenJournal = toOpenJournal(EMPTY_JOURNAL),
	action: UnknownAction,
): OpenJournal {
	if (opened.match(action)) return action.payload;
	return committed.match(action) ? applyChange(state, action.payload) : state;
}
