import FileUp from 'lucide-react-native/icons/file-up';
import type { JSX } from 'react';
import { View } from 'react-native';

import { KeyField, ShownKey } from '@/components/backup/recovery-key';
import { AppText } from '@/components/ui/app-text';
import { OpeningRow } from '@/components/ui/opening-row';
import { PillButton } from '@/components/ui/pill-button';
import { SwitchRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { TaskStatus } from '@/components/ui/task-status';
import { BACKUP_WORDS, KEY_WORDS } from '@/constants/words/backup';
import { type BackupFlow, useBackup } from '@/hooks/use-backup';

function Options({ isEncrypted, setIsEncrypted, task, save }: BackupFlow): JSX.Element {
	return (
		<>
			<AppText className="text-muted">{BACKUP_WORDS.introduction}</AppText>
			<SwitchRow
				title={BACKUP_WORDS.encrypt}
				line={isEncrypted ? BACKUP_WORDS.encryptedLine : BACKUP_WORDS.plainLine}
				isOn={isEncrypted}
				onChange={setIsEncrypted}
				className="bg-background"
			/>
			<TaskStatus {...task} />
			<PillButton
				label={isEncrypted ? BACKUP_WORDS.save : BACKUP_WORDS.savePlain}
				onPress={save}
			/>
		</>
	);
}

function NewKey({ newKey, goTo }: BackupFlow): JSX.Element {
	return (
		<>
			<ShownKey recoveryKey={newKey} />
			<PillButton label={KEY_WORDS.kept} onPress={() => goTo('check-key')} />
		</>
	);
}

function CheckKey({ typedKey, setTypedKey, task, confirmKey, goTo }: BackupFlow): JSX.Element {
	return (
		<>
			<AppText className="text-muted">{KEY_WORDS.confirmLine}</AppText>
			<KeyField text={typedKey} onEdit={setTypedKey} onSubmitEditing={confirmKey} />
			<TaskStatus {...task} />
			<View className="gap-2">
				<PillButton label={BACKUP_WORDS.save} onPress={confirmKey} />
				<PillButton
					variant="ghost"
					label={KEY_WORDS.showAgain}
					onPress={() => goTo('new-key')}
				/>
			</View>
		</>
	);
}

const STEPS = {
	options: { title: BACKUP_WORDS.action, Step: Options },
	'new-key': { title: KEY_WORDS.title, Step: NewKey },
	'check-key': { title: KEY_WORDS.confirmTitle, Step: CheckKey },
};

interface BackupSheetProps {
	readonly onClose: () => void;
}

function BackupSheet({ onClose }: BackupSheetProps): JSX.Element {
	const flow = useBackup(onClose);
	const { title, Step } = STEPS[flow.step];
	return (
		<Sheet title={title} onClose={onClose}>
			<Step {...flow} />
		</Sheet>
	);
}

export function BackupRow(): JSX.Element {
	return (
		<OpeningRow icon={FileUp} title={BACKUP_WORDS.action} line={BACKUP_WORDS.actionLine}>
			{(close) => <BackupSheet onClose={close} />}
		</OpeningRow>
	);
}
