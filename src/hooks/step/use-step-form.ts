import { router } from 'expo-router';

import { STEP_WORDS } from '@/constants/words/steps';
import { type MatterFieldForm, useMatterField } from '@/hooks/matter/use-matter-field';
import { type FormExit, useFormExit } from '@/hooks/writing/use-form-exit';
import { announce, playHaptic } from '@/services/feedback';
import { saveStep } from '@/state/writes';
import type { Matter } from '@/types/journal';

interface StepForm {
	readonly field: MatterFieldForm;
	readonly exit: FormExit;
	/** Stays open if what is typed can't be stored. */
	readonly close: () => Promise<void>;
}

export function useStepForm({ id, firstStep }: Matter): StepForm {
	const exit = useFormExit();
	const field = useMatterField(id, 'nextStep', {
		write: (nextStep) => saveStep({ matterId: id, finishedStep: firstStep, nextStep }),
		onSaved() {
			playHaptic();
			announce(STEP_WORDS.saved);
			exit.leave(router.back);
		},
	});

	return {
		field,
		exit,
		async close() {
			if (await field.form.keepNow()) exit.leave(router.back);
		},
	};
}
