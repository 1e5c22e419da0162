import { shallowEqual } from 'react-redux';

import { unsavedTexts } from '@/rules/commands/unsaved';
import { toWriting } from '@/rules/writing';
import { useAppSelector } from '@/state/store';
import type { Draft, Matter, Writing } from '@/types/journal';

/** What an editor opens with: the record's words, or any unsaved text in their place. */
export function useStoredWriting(record: Draft | Matter): Writing {
	return useAppSelector(
		(state) => toWriting({ ...record, ...unsavedTexts(state.journal, { ownerId: record.id }) }),
		shallowEqual,
	);
}
