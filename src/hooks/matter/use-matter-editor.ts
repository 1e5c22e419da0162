import { router } from 'expo-router';
import { useState } from 'react';

import { MATTER_WORDS } from '@/constants/words/matters';
import { useLeaveGuard } from '@/hooks/writing/use-leave-guard';
import { type FieldError, useMatterSubmission } from '@/hooks/writing/use-matter-submission';
import { useAsk } from '@/providers/questions';
import { editedFields, toWriting } from '@/rules/writing';
import { useAppDispatch } from '@/state/store';
import { saveMatter } from '@/state/writes';
import type { Matter, MatterField, Writing } from '@/types/journal';

interface MatterEditor {
	readonly writing: Writing;
	readonly fieldError: FieldError | null;
	readonly hasFailed: boolean;
	readonly edit: (field: MatterField, text: string) => void;
	readonly save: () => Promise<void>;
	readonly close: () => void;
}

export function useMatterEditor(matter: Matter): MatterEditor {
	const dispatch = useAppDispatch();
	const ask = useAsk();
	const [writing, setWriting] = useState(() => toWriting(matter));
	const { fieldError, hasFailed, submit } = useMatterSubmission(writing);
	const leave = useLeaveGuard(editedFields(matter, writing).length > 0, () =>
		ask(MATTER_WORDS.askDiscard),
	);
	const close = (): void => leave(() => router.dismissTo(`/matter?id=${matter.id}`));

	return {
		writing,
		fieldError,
		hasFailed,
		close,
		edit: (field, text) => setWriting((current) => ({ ...current, [field]: text })),
		save: () => submit(() => dispatch(saveMatter({ id: matter.id, ...writing })).then(close)),
	};
}
