import BookDashed from 'lucide-react-native/icons/book-dashed';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type JSX, useState } from 'react';

import { RestoreRow } from '@/components/backup/restore-row';
import { SaveStoredRow } from '@/components/damage/save-stored-row';
import { Page, PageBody } from '@/components/layout/page';
import { EraseRow } from '@/components/settings/erase-row';
import { Labelled, RowCard } from '@/components/ui/group';
import { Message } from '@/components/ui/message';
import { PillButton } from '@/components/ui/pill-button';
import { QuietNotice } from '@/components/ui/quiet-notice';
import { LinkRow } from '@/components/ui/rows';
import { TaskStatus } from '@/components/ui/task-status';
import { COMMON_WORDS } from '@/constants/words/common';
import { TROUBLE_WORDS, UNREADABLE_CAUSES } from '@/constants/words/trouble';
import type { UnreadableReason } from '@/errors/unreadable-error';
import { useLanguage } from '@/hooks/ui/use-language';
import { useTask } from '@/hooks/ui/use-task';
import { launch, openWhatRemains } from '@/state/launch';
import { WAYS_OUT } from '@/state/launch-error';
import { type AppThunk, useAppDispatch } from '@/state/store';

interface UnreadablePageProps {
	readonly reason: UnreadableReason;
}

export function UnreadablePage({ reason }: UnreadablePageProps): JSX.Element {
	useLanguage();
	const dispatch = useAppDispatch();
	const task = useTask();
	const [hasTried, setHasTried] = useState(false);
	const ways = WAYS_OUT[reason];

	function open(opening: AppThunk): void {
		setHasTried(true);
		const words = { working: TROUBLE_WORDS.opening, failed: TROUBLE_WORDS.stillUnreadable };
		void task.run(words, () => dispatch(opening));
	}

	return (
		<Page>
			<PageBody>
				<QuietNotice
					level={1}
					icon={BookDashed}
					title={TROUBLE_WORDS.unreadable}
					line={COMMON_WORDS.sentences(
						UNREADABLE_CAUSES[reason],
						TROUBLE_WORDS.untouched,
					)}
				>
					{reason !== 'insecure' && (
						<PillButton label={COMMON_WORDS.retry} onPress={() => open(launch())} />
					)}
					<TaskStatus {...task} />
					{hasTried && !task.progress && <Message text={TROUBLE_WORDS.stillUnreadable} />}
				</QuietNotice>
				{ways.length > 0 && (
					<Labelled label={TROUBLE_WORDS.waysOut}>
						<RowCard>
							{ways.includes('open-remains') && (
								<LinkRow
									icon={BookOpen}
									title={TROUBLE_WORDS.openRemains}
									line={TROUBLE_WORDS.openRemainsLine}
									onPress={() => open(openWhatRemains())}
								/>
							)}
							{ways.includes('restore') && <RestoreRow />}
							{ways.includes('save-stored') && <SaveStoredRow />}
							{ways.includes('erase') && <EraseRow />}
						</RowCard>
					</Labelled>
				)}
			</PageBody>
		</Page>
	);
}
