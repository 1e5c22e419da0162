import FileDown from 'lucide-react-native/icons/file-down';
import type { JSX } from 'react';

import { ActionRow } from '@/components/ui/rows';
import { TaskStatus } from '@/components/ui/task-status';
import { BACKUP_WORDS } from '@/constants/words/backup';
import { TROUBLE_WORDS } from '@/constants/words/trouble';
import { useTask } from '@/hooks/ui/use-task';
import { sendStoredValues } from '@/state/exports';
import { useAppDispatch } from '@/state/store';

export function SaveStoredRow(): JSX.Element {
	const dispatch = useAppDispatch();
	const task = useTask();
	return (
		<>
			<ActionRow
				icon={FileDown}
				title={TROUBLE_WORDS.saveStored}
				line={TROUBLE_WORDS.saveStoredLine}
				onPress={() => task.run(BACKUP_WORDS, () => dispatch(sendStoredValues()))}
			/>
			<TaskStatus {...task} className="justify-start pr-4 pb-4 pl-12" />
		</>
	);
}
