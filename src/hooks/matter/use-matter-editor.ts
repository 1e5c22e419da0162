import { router } from 'expo-router';
import { useState } from 'react';

import { MATTER_WORDS } from '@/constants/words/matters';
import { type FormExit, useFormExit } from '@/hooks/writing/use-form-exit';
import { type FieldError, useMatterSubmission } from '@/hooks/writing/use-matter-submission';
import { useStoredWriting } from '@/hooks/writing/use-stored-writing';
import { type TextForm, useTextForm } from '@/hooks/writing/use-text-form';
import { useAsk } from '@/providers/questions';
import { editedFields } from '@/rules/writing';
import { saveMatter } from '@/state/writes';
import type { Matter, MatterField, Writing } from '@/types/journal';

interface MatterEditor {
	readonly form: TextForm<MatterField>;
	readonly exit: FormExit;
	readonly fieldError: FieldError | null;
	readonly hasFailed: boolean;
	/** It opened on edits that were typed earlier and never saved. */
	readonly isResumed: boolean;
	readonly isGuarded: (typed: Writing) => boolean;
	readonly mayLeave: () => Promise<boolean>;
	readonly save: () => Promise<void>;
	readonly cancel: () => void;
}

export function useMatterEditor(matter: Matter): MatterEditor {
	const { id } = matter;
	const ask = useAsk();
	const exit = useFormExit();
	const form = useTextForm({ ownerId: id }, useStoredWriting(matter));
	const { fieldError, task, submit } = useMatterSubmission();
	const isEdited = (typed: Writing): boolean => editedFields(matter, typed).length > 0;
	const [isResumed] = useState(() => isEdited(form.read()));
	const close = (): void => exit.leave(() => router.dismissTo(`/matter?id=${id}`));

	return {
		form,
		exit,
		fieldError,
		isResumed,
		hasFailed: form.hasFailed || task.failure !== null,
		isGuarded: isEdited,
		async mayLeave() {
			if (!(await ask(MATTER_WORDS.askDiscard))) return false;
			form.discard();
			return true;
		},
		save: () =>
			submit(form.read(), () =>
				form.save((typed) => saveMatter({ id, ...typed })).then(close),
			),
		cancel() {
			form.discard();
			close();
		},
	};
}
