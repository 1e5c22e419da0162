import compact from 'lodash/compact';
import debounce from 'lodash/debounce';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { WRITING_WORDS } from '@/constants/words/writing';
import { useAppStateChange } from '@/hooks/ui/use-app-state-change';
import { useEdits } from '@/hooks/ui/use-edits';
import { useTask } from '@/hooks/ui/use-task';
import { useShowToast } from '@/providers/toast';
import { type AppThunk, useAppDispatch } from '@/state/store';
import { discardText, keepText } from '@/state/writes';
import type { TextField, TextOwner, Texts } from '@/types/unsaved-text';
import { describeFailure } from '@/utils/describe-failure';
import type { Edits } from '@/utils/edits';

const PAUSE_MS = 1000;

/** Leaves a write time to finish, so that a kill costs under three seconds of typing. */
const LONGEST_WAIT_MS = 2500;

export interface TextForm<Field extends TextField> {
	readonly edits: Edits<Field>;
	readonly hasFailed: boolean;
	/** What the fields hold at this moment. */
	readonly read: () => Texts<Field>;
	readonly edit: (field: Field, text: string) => void;
	/** Resolves to whether all that is typed is in storage. */
	readonly keepNow: () => Promise<boolean>;
	/**
	 * The same, but empties the fields first, so that the next key starts a new text. If the write
	 * fails they get their words back, above any typed since.
	 */
	readonly keepAndEmpty: () => Promise<boolean>;
	/** Runs a write that puts the text in its record. The fields then show what is stored. */
	readonly save: <Result>(write: (texts: Texts<Field>) => AppThunk<Result>) => Promise<Result>;
	/** Drops the unsaved text, here and in storage. */
	readonly discard: () => void;
}

/**
 * The one way that typed text is kept: a second after the last key, every few seconds while typing
 * goes on, and at once when the form or the app is left. A field shows `stored` until it is typed in.
 */
export function useTextForm<Field extends TextField>(
	owner: TextOwner,
	stored: Texts<Field>,
	keep: (texts: Texts<Field>) => AppThunk<unknown> = (texts) => keepText(owner, texts),
): TextForm<Field> {
	const dispatch = useAppDispatch();
	const showToast = useShowToast();
	const task = useTask();
	const edits = useEdits<Field>();
	const [schedule] = useState(() =>
		debounce((write: () => void) => write(), PAUSE_MS, { maxWait: LONGEST_WAIT_MS }),
	);

	const read = (): Texts<Field> => ({ ...stored, ...edits.texts });
	const write = (): Promise<void> => edits.keep(() => dispatch(keep(read())));

	function autosave(): void {
		if (edits.isPending) void task.run({ isAutomatic: true }, write);
	}

	const handleUnmount = useEffectEvent(() => {
		schedule.cancel();
		autosave();
	});
	useEffect(() => () => handleUnmount(), []);
	useAppStateChange(autosave);

	function forget(): void {
		edits.clear();
		task.forgetFailure();
	}

	async function keepAndEmpty(): Promise<boolean> {
		schedule.cancel();
		if (!edits.isPending) {
			forget();
			return true;
		}
		const typed = read();
		const fields = Object.keys(edits.texts) as Field[];
		// As edits, the blanks are pending, so the form can't be left until the write is done.
		fields.forEach((field) => edits.set(field, ''));
		if (await task.run({}, () => edits.keep(() => dispatch(keep(typed))))) return true;
		for (const field of fields)
			edits.set(field, compact([typed[field], edits.texts[field]]).join('\n'));
		return false;
	}

	return {
		edits,
		read,
		keepAndEmpty,
		hasFailed: task.failure !== null,
		keepNow: async () => !edits.isPending || task.run({}, write),
		edit(field, text) {
			edits.set(field, text);
			schedule(autosave);
		},
		async save(saveTexts) {
			const { texts } = edits;
			const result = await dispatch(saveTexts(read()));
			if (edits.texts === texts) forget();
			return result;
		},
		discard() {
			forget();
			showToast(null);
			dispatch(discardText(owner, Object.keys(stored) as Field[])).catch((error: unknown) =>
				showToast(describeFailure(error, WRITING_WORDS.notDiscarded)),
			);
		},
	};
}

/** Something about a form's text. Only a change in it redraws the component that asks. */
export function useTyped<Field extends TextField, Value extends string | boolean | undefined>(
	form: TextForm<Field>,
	select: (texts: Texts<Field>) => Value,
): Value {
	return useSyncExternalStore(form.edits.subscribe, () => select(form.read()));
}
