import { useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { FOCUS_WORDS } from '@/constants/words/focus';
import { useAppStateChange } from '@/hooks/ui/use-app-state-change';
import { useScreenEvent } from '@/hooks/ui/use-screen-event';
import { useTask } from '@/hooks/ui/use-task';
import { type TextForm, useTextForm } from '@/hooks/writing/use-text-form';
import { useAsk } from '@/providers/questions';
import { useShowToast } from '@/providers/toast';
import { unsavedTexts } from '@/rules/commands/unsaved';
import { entryOn } from '@/rules/open-journal';
import { announce, playHaptic } from '@/services/feedback';
import { selectDateFormats } from '@/state/selectors';
import { useAppDispatch, useAppSelector } from '@/state/store';
import { recordEntry, removeEntry } from '@/state/writes';
import type { ChangeSet } from '@/types/change-set';
import type { DailyEntry, LocalDate, Outcome } from '@/types/journal';
import { countExcess } from '@/utils/characters';
import { toOneLine } from '@/utils/text';

export interface TodaysAnswer {
	readonly entry: DailyEntry | undefined;
	readonly form: TextForm<'entryNote'>;
	readonly isChanging: boolean;
	readonly toggleChanging: () => void;
	readonly answer: (outcome: Outcome) => Promise<void>;
	readonly saveNote: () => void;
	readonly discardNote: () => Promise<void>;
	readonly undo: () => void;
}

/** For one matter on one day. Its component starts afresh when either changes. */
export function useTodaysAnswer(matterId: string, day: LocalDate): TodaysAnswer {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const ask = useAsk();
	const task = useTask();
	const dates = useAppSelector(selectDateFormats);
	const owner = { ownerId: matterId, day };
	const target = { matterId, shownDate: day };
	const entry = useAppSelector((state) => entryOn(state.journal, matterId, day));
	const unsaved = useAppSelector((state) => unsavedTexts(state.journal, owner).entryNote);
	const form = useTextForm(owner, { entryNote: unsaved ?? entry?.note ?? '' });
	const [isChanging, setIsChanging] = useState(false);

	const record = (outcome: Outcome): Promise<ChangeSet> =>
		form.save(({ entryNote }) => recordEntry({ ...target, outcome, note: entryNote }));

	async function answer(outcome: Outcome): Promise<void> {
		let recordedDay = day;
		const isRecorded = await task.run(FOCUS_WORDS.answering, async () => {
			recordedDay = (await record(outcome)).added?.entries?.[0]?.localDate ?? day;
		});
		if (!isRecorded) return;
		setIsChanging(false);
		playHaptic();
		announce(FOCUS_WORDS.results[outcome]);
		if (recordedDay !== day) showToast(FOCUS_WORDS.otherDay(dates.day(recordedDay, 'long')));
	}

	function saveNote(): void {
		if (entry) void task.run({ done: FOCUS_WORDS.noteSaved }, () => record(entry.outcome));
	}

	/** Leaving saves a note that only adds to the entry's. One that would replace words waits. */
	function saveOnLeaving(isPresent: boolean): void {
		if (isPresent) return;
		void form.keepNow();
		const note = toOneLine(form.read().entryNote);
		const onlyAdds = entry && note !== entry.note && note.includes(entry.note);
		if (onlyAdds && countExcess(note, LIMITS.entryNote) === 0) saveNote();
	}
	useScreenEvent('blur', () => saveOnLeaving(false));
	useAppStateChange(saveOnLeaving);

	return {
		entry,
		form,
		isChanging,
		answer,
		saveNote,
		toggleChanging: () => setIsChanging(!isChanging),
		undo: () => void task.run(FOCUS_WORDS.undoing, () => dispatch(removeEntry(target))),
		async discardNote() {
			if (await ask(FOCUS_WORDS.askDiscardNote)) form.discard();
		},
	};
}
