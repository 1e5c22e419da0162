import BookDashed from 'lucide-react-native/icons/book-dashed';
import FileDown from 'lucide-react-native/icons/file-down';
import { type JSX, useState } from 'react';

import { RestoreRow } from '@/components/backup/restore-row';
import { Page, PageBody } from '@/components/layout/page';
import { EraseRow } from '@/components/settings/erase-row';
import { Labelled, RowCard } from '@/components/ui/group';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { ActionRow } from '@/components/ui/rows';
import { TaskStatus } from '@/components/ui/task-status';
import { BACKUP_WORDS } from '@/constants/words/backup';
import { COMMON_WORDS } from '@/constants/words/common';
import { TROUBLE_WORDS, UNREADABLE_CAUSES } from '@/constants/words/trouble';
import type { UnreadableReason } from '@/errors/unreadable-error';
import { useTask } from '@/hooks/use-task';
import { sendStoredValues } from '@/state/exports';
import { launch } from '@/state/launch';
import { useAppDispatch } from '@/state/store';

interface UnreadablePageProps {
	readonly reason: UnreadableReason;
}

export function UnreadablePage({ reason }: UnreadablePageProps): JSX.Element {
	const dispatch = useAppDispatch();
	const task = useTask();
	const [tries, setTries] = useState(0);

	return (
		<Page>
			<PageBody>
				<QuietNotice
					level={1}
					icon={BookDashed}
					title={TROUBLE_WORDS.unreadable}
					line={`${UNREADABLE_CAUSES[reason]} ${TROUBLE_WORDS.untouched}`}
				>
					<PillButton
						label={COMMON_WORDS.retry}
						onPress={() => dispatch(launch()).then(() => setTries(tries + 1))}
					/>
					{tries > 0 && <Message key={tries} text={TROUBLE_WORDS.stillUnreadable} />}
				</QuietNotice>
				{reason !== 'insecure' && (
					<Labelled label={TROUBLE_WORDS.waysOut}>
						<TaskStatus {...task} />
						<RowCard>
							<ActionRow
								icon={FileDown}
								title={TROUBLE_WORDS.saveStored}
								line={TROUBLE_WORDS.saveStoredLine}
								onPress={() =>
									task.run(BACKUP_WORDS, () => dispatch(sendStoredValues()))
								}
							/>
							<RestoreRow line={TROUBLE_WORDS.restoreLine} />
							<EraseRow />
						</RowCard>
					</Labelled>
				)}
			</PageBody>
		</Page>
	);
}
