import FileText from 'lucide-react-native/icons/file-text';
import { type JSX, useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { OpeningRow } from '@/components/ui/opening-row';
import { PillButton } from '@/components/ui/pill-button';
import { SwitchRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { TaskStatus } from '@/components/ui/task-status';
import { BACKUP_WORDS, COPY_WORDS } from '@/constants/words/backup';
import { useTask } from '@/hooks/ui/use-task';
import { sendReadableCopy } from '@/state/exports';
import { useAppDispatch } from '@/state/store';
import type { Matter } from '@/types/journal';

interface ReadableCopyRowProps {
	/** Left out, the copy is of the whole journal. */
	readonly matter?: Matter;
}

interface CopySheetProps extends ReadableCopyRowProps {
	readonly onClose: () => void;
}

function CopySheet({ matter, onClose }: CopySheetProps): JSX.Element {
	const dispatch = useAppDispatch();
	const task = useTask();
	const [hasHistory, setHasHistory] = useState(false);
	const send = (): Promise<void> => dispatch(sendReadableCopy(hasHistory, matter)).then(onClose);

	return (
		<Sheet title={COPY_WORDS.title} onClose={onClose}>
			<AppText className="text-muted">
				{matter ? COPY_WORDS.ofMatter : COPY_WORDS.ofJournal}
			</AppText>
			<SwitchRow
				title={COPY_WORDS.history}
				line={COPY_WORDS.historyLine}
				isOn={hasHistory}
				onChange={setHasHistory}
				className="bg-background"
			/>
			<TaskStatus {...task} />
			<PillButton label={COPY_WORDS.save} onPress={() => task.run(BACKUP_WORDS, send)} />
		</Sheet>
	);
}

export function ReadableCopyRow({ matter }: ReadableCopyRowProps): JSX.Element {
	return (
		<OpeningRow icon={FileText} title={COPY_WORDS.action} line={COPY_WORDS.actionLine}>
			{(close) => <CopySheet matter={matter} onClose={close} />}
		</OpeningRow>
	);
}
