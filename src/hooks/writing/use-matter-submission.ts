import { useState } from 'react';

import { type Task, useTask } from '@/hooks/ui/use-task';
import { invalidField, toMatterText } from '@/rules/writing';
import type { MatterField, Writing } from '@/types/journal';

/** A new object at each refusal, so that the field takes the caret each time. */
export interface FieldError {
	readonly field: MatterField;
}

interface MatterSubmission {
	readonly fieldError: FieldError | null;
	readonly task: Task;
	readonly submit: (writing: Writing, write: () => Promise<void>) => Promise<void>;
}

/** Checks that the text can be a matter before it is written. */
export function useMatterSubmission(): MatterSubmission {
	const task = useTask();
	const [fieldError, setFieldError] = useState<FieldError | null>(null);

	async function submit(writing: Writing, write: () => Promise<void>): Promise<void> {
		const field = invalidField(toMatterText(writing));
		setFieldError(field ? { field } : null);
		if (!field) await task.run({}, write);
	}

	return { fieldError, task, submit };
}
