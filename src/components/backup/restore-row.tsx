import FolderInput from 'lucide-react-native/icons/folder-input';
import type { JSX } from 'react';

import { KeyField } from '@/components/backup/recovery-key';
import { RestoreSummary } from '@/components/backup/restore-summary';
import { AppText } from '@/components/ui/app-text';
import { DialogButtons } from '@/components/ui/dialog-box';
import { PillButton } from '@/components/ui/pill-button';
import { LinkRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { TaskStatus } from '@/components/ui/task-status';
import { RESTORE_WORDS } from '@/constants/words/backup';
import { COMMON_WORDS } from '@/constants/words/common';
import { type RestoreFlow, useRestore } from '@/hooks/use-restore';

function RestoreStep({ step, task, ...flow }: RestoreFlow): JSX.Element {
	const status = <TaskStatus {...task} />;

	if (step.name === 'key') {
		const unseal = (): void => flow.unseal(step.sealed);
		return (
			<>
				<AppText className="text-muted">{RESTORE_WORDS.needsKey}</AppText>
				<KeyField text={flow.typedKey} onEdit={flow.setTypedKey} onSubmitEditing={unseal} />
				{status}
				<PillButton label={COMMON_WORDS.continue} onPress={unseal} />
			</>
		);
	}

	if (step.name === 'preview') {
		const { isAnyChange, isReplacing } = step.backup.preview;
		return (
			<>
				<RestoreSummary backup={step.backup} />
				{status}
				{(isAnyChange || isReplacing) && !task.progress && (
					<DialogButtons
						variant={isReplacing ? 'danger' : 'primary'}
						verb={RESTORE_WORDS.verb}
						onAgree={() => flow.apply(step.backup)}
						onClose={flow.close}
					/>
				)}
			</>
		);
	}

	return (
		<>
			{status}
			{task.failure !== null && (
				<>
					<AppText className="text-muted">{RESTORE_WORDS.unchanged}</AppText>
					<PillButton label={RESTORE_WORDS.chooseAnother} onPress={flow.chooseFile} />
				</>
			)}
		</>
	);
}

interface RestoreRowProps {
	readonly line?: string;
}

export function RestoreRow({ line = RESTORE_WORDS.actionLine }: RestoreRowProps): JSX.Element {
	const flow = useRestore();
	return (
		<>
			<LinkRow
				icon={FolderInput}
				title={RESTORE_WORDS.action}
				line={line}
				onPress={flow.chooseFile}
			/>
			{flow.step.name !== 'closed' && (
				<Sheet title={RESTORE_WORDS.action} onClose={flow.close}>
					<RestoreStep {...flow} />
				</Sheet>
			)}
		</>
	);
}
