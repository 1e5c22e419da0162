import { useState } from 'react';

import { useAttempt } from '@/hooks/ui/use-attempt';
import { toMatterText, invalidField } from '@/rules/writing';
import type { MatterField, Writing } from '@/types/journal';

/** A new object at each refusal, so that the field takes the caret each time. */
export interface FieldError {
	readonly field: MatterField;
}

interface MatterSubmission {
	readonly fieldError: FieldError | null;
	readonly hasFailed: boolean;
	readonly submit: (write: () => Promise<void>) => Promise<void>;
}

/** Checks that the text can be a matter before it is written. */
export function useMatterSubmission(writing: Writing): MatterSubmission {
	const attempt = useAttempt();
	const [fieldError, setFieldError] = useState<FieldError | null>(null);
	const [hasFailed, setHasFailed] = useState(false);

	async function submit(write: () => Promise<void>): Promise<void> {
		const field = invalidField(toMatterText(writing));
		setFieldError(field ? { field } : null);
		if (field) return;
		await attempt(() =>
			write().catch((error: unknown) => {
				setHasFailed(true);
				throw error;
			}),
		);
	}

	return { fieldError, hasFailed, submit };
}
