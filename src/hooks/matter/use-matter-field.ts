import { ASK_DISCARD_TEXT } from '@/constants/words/matter-field';
import { useTask } from '@/hooks/ui/use-task';
import { type TextForm, useTextForm } from '@/hooks/writing/use-text-form';
import { useAsk } from '@/providers/questions';
import { unsavedTexts } from '@/rules/commands/unsaved';
import { type AppThunk, useAppSelector } from '@/state/store';
import type { Texts } from '@/types/unsaved-text';

type Name = 'nextStep' | 'closingWords';

interface MatterFieldOptions {
	readonly saved?: string;
	readonly write: (text: string) => AppThunk<unknown>;
	readonly onSaved: () => void;
}

export interface MatterFieldForm {
	readonly name: Name;
	readonly form: TextForm<Name>;
	readonly hasFailed: boolean;
	readonly save: () => Promise<void>;
	readonly retry: () => Promise<unknown>;
	readonly askToDiscard: () => Promise<void>;
	readonly discard: () => void;
}

export function useUnsavedText(ownerId: string, name: Name): string | undefined {
	return useAppSelector((state) => unsavedTexts(state.journal, { ownerId })[name]);
}

/** A form of one field, which is saved to a matter without opening its editor. */
export function useMatterField(
	ownerId: string,
	name: Name,
	{ saved = '', write, onSaved }: MatterFieldOptions,
): MatterFieldForm {
	const ask = useAsk();
	const task = useTask();
	const stored = { [name]: useUnsavedText(ownerId, name) ?? saved } as Texts<Name>;
	const form = useTextForm({ ownerId }, stored);

	async function save(): Promise<void> {
		if (await task.run({}, () => form.save((texts) => write(texts[name])))) onSaved();
	}

	function discard(): void {
		task.forgetFailure();
		form.discard();
	}

	return {
		name,
		form,
		save,
		discard,
		hasFailed: form.hasFailed || task.failure !== null,
		// Where only keeping the text failed, nobody has asked for it to be saved.
		retry: task.failure === null ? form.keepNow : save,
		async askToDiscard() {
			if (await ask(ASK_DISCARD_TEXT)) discard();
		},
	};
}
