import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { FOCUS_WORDS } from '@/constants/words/focus';
import type { UnsavedNote } from '@/hooks/focus/use-unsaved-notes';
import { useAppStateChange } from '@/hooks/ui/use-app-state-change';
import { useTask } from '@/hooks/ui/use-task';
import { entryOn } from '@/rules/open-journal';
import { announce, playHaptic } from '@/services/feedback';
import { useAppDispatch, useAppSelector } from '@/state/store';
import { recordEntry, removeEntry } from '@/state/writes';
import type { DailyEntry, Outcome } from '@/types/journal';
import { countExcess } from '@/utils/characters';

export interface TodaysAnswer {
	readonly entry: DailyEntry | undefined;
	readonly note: string;
	readonly isNoteUnsaved: boolean;
	readonly isChanging: boolean;
	readonly toggleChanging: () => void;
	readonly answer: (outcome: Outcome) => Promise<void>;
	readonly editNote: (text: string) => void;
	readonly saveNote: () => void;
	readonly undo: () => Promise<void>;
}

export function useTodaysAnswer(matterId: string, unsaved: UnsavedNote): TodaysAnswer {
	const dispatch = useAppDispatch();
	const task = useTask();
	const entry = useAppSelector((state) => entryOn(state.journal, matterId, state.clock.today));
	const [changingId, setChangingId] = useState<string | null>(null);

	const note = unsaved.text ?? entry?.note ?? '';
	const isNoteUnsaved = note.trim() !== (entry?.note ?? '');
	const isChanging = changingId === entry?.id;
	const target = { matterId, shownDate: entry?.localDate };

	function record(outcome: Outcome, result?: string): Promise<boolean> {
		return task.run({ done: result }, () =>
			dispatch(recordEntry({ ...target, outcome, note: unsaved.text })).then(
				unsaved.markSaved,
			),
		);
	}

	async function answer(outcome: Outcome): Promise<void> {
		if (!(await record(outcome))) return;
		setChangingId(null);
		playHaptic();
		announce(FOCUS_WORDS.results[outcome]);
	}

	function saveNote(): void {
		// Text that only repeats the entry's note must not be carried into another day.
		if (!isNoteUnsaved) unsaved.markSaved();
		else if (entry) void record(entry.outcome, FOCUS_WORDS.noteSaved);
	}

	async function undo(): Promise<void> {
		if (await task.run(FOCUS_WORDS.undoing, () => dispatch(removeEntry(target))))
			unsaved.set(note);
	}

	function saveOnLeaving(isPresent: boolean): void {
		if (!isPresent && countExcess(note, LIMITS.entryNote) === 0) saveNote();
	}
	const handleScreenFocus = useEffectEvent(saveOnLeaving);
	const isScreenFocused = useIsFocused();
	useEffect(() => handleScreenFocus(isScreenFocused), [isScreenFocused]);
	useAppStateChange(saveOnLeaving);

	return {
		entry,
		note,
		isNoteUnsaved,
		isChanging,
		answer,
		saveNote,
		undo,
		editNote: unsaved.set,
		toggleChanging: () => setChangingId(entry && !isChanging ? entry.id : null),
	};
}
