import type { JSX } from 'react';

import { KeyField } from '@/components/backup/key-field';
import { FlowPage } from '@/components/layout/flow-page';
import { PageTitle } from '@/components/layout/page-title';
import { PillButton } from '@/components/ui/pill-button';
import { TaskStatus } from '@/components/ui/task-status';
import { COMMON_WORDS } from '@/constants/words/common';
import { RESTORE_WORDS } from '@/constants/words/restore';
import { useEdits } from '@/hooks/ui/use-edits';
import type { Task } from '@/hooks/ui/use-task';

interface RestoreKeyProps {
	readonly task: Task;
	readonly onSubmit: (typedKey: string) => void;
}

export function RestoreKey({ task, onSubmit }: RestoreKeyProps): JSX.Element {
	const edits = useEdits();
	const submit = (): void => onSubmit(edits.texts.text ?? '');

	return (
		<FlowPage footer={<PillButton label={COMMON_WORDS.continue} onPress={submit} />}>
			<PageTitle title={RESTORE_WORDS.action} line={RESTORE_WORDS.needsKey} />
			<KeyField
				edits={edits}
				problem={task.failure}
				onEdit={task.forgetFailure}
				onSubmitEditing={submit}
			/>
			<TaskStatus progress={task.progress} failure={null} />
		</FlowPage>
	);
}
