import debounce from 'lodash/debounce';
import { useEffect, useRef, useState } from 'react';

import { useAppStateChange } from '@/hooks/ui/use-app-state-change';
import { useShowToast } from '@/providers/toast';
import { fittingPart } from '@/rules/writing';
import { useAppDispatch } from '@/state/store';
import { saveDraft } from '@/state/writes';
import type { Submission, Writing } from '@/types/journal';
import { describeFailure } from '@/utils/describe-failure';

const AUTOSAVE_MS = 1000;

interface DraftSaving {
	/** What the store last accepted. */
	readonly saved: Writing;
	readonly hasFailed: boolean;
	readonly saveSoon: (writing: Writing) => void;
	/** Resolves to whether the write succeeded. */
	readonly saveNow: (writing: Writing) => Promise<boolean>;
	readonly cancelAutosave: () => void;
}

/** Writes the part of a draft that fits: a second after typing, or at once when the form goes. */
export function useDraftSaving(draft: Submission): DraftSaving {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const [saved, setSaved] = useState<Writing>(draft);
	const [hasFailed, setHasFailed] = useState(false);
	const hasWarned = useRef(false);
	const [autosave] = useState(() => debounce((write: () => void) => write(), AUTOSAVE_MS));

	useEffect(() => () => autosave.flush(), [autosave]);
	useAppStateChange(() => autosave.flush());

	async function write(writing: Writing): Promise<boolean> {
		const fitting = fittingPart(writing);
		try {
			await dispatch(saveDraft({ id: draft.id, ...fitting }));
			setSaved(fitting);
			if (hasFailed) showToast(null);
			hasWarned.current = false;
		} catch (error) {
			if (!hasWarned.current) showToast(describeFailure(error));
			hasWarned.current = true;
		}
		setHasFailed(hasWarned.current);
		return !hasWarned.current;
	}

	return {
		saved,
		hasFailed,
		cancelAutosave: autosave.cancel,
		saveSoon: (writing) => autosave(() => void write(writing)),
		saveNow(writing) {
			autosave.cancel();
			hasWarned.current = false;
			return write(writing);
		},
	};
}
