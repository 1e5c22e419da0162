import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type JSX, useState } from 'react';

import { SaveButtons } from '@/components/backup/save-buttons';
import { SaveStatus } from '@/components/backup/save-status';
import { StepPage } from '@/components/backup/step-page';
import { PageTitle } from '@/components/layout/page';
import { RowCard } from '@/components/ui/group';
import { SwitchRow } from '@/components/ui/rows';
import { COPY_WORDS } from '@/constants/words/backup';
import { useFileSaving } from '@/hooks/backup/use-file-saving';
import { makeReadableCopy } from '@/state/exports';
import type { Destination } from '@/types/files';
import type { Matter } from '@/types/journal';

interface ReadableCopyPageProps {
	/** Left out, the copy is of the whole journal. */
	readonly matter?: Matter;
}

export function ReadableCopyPage({ matter }: ReadableCopyPageProps): JSX.Element {
	const { save, ...status } = useFileSaving();
	const [hasHistory, setHasHistory] = useState(false);
	const handleSave = (destination: Destination): void =>
		save(makeReadableCopy(hasHistory, matter), destination);

	return (
		<StepPage footer={<SaveButtons label={COPY_WORDS.save} onSave={handleSave} />}>
			<PageTitle
				title={COPY_WORDS.title}
				line={matter ? COPY_WORDS.ofMatter : COPY_WORDS.ofJournal}
			/>
			<RowCard>
				<SwitchRow
					icon={ScrollText}
					title={COPY_WORDS.history}
					line={COPY_WORDS.historyLine}
					isOn={hasHistory}
					onChange={setHasHistory}
					// It must not show as off over a file with History that is on its way.
					disabled={status.task.progress !== null}
				/>
			</RowCard>
			<SaveStatus {...status} className="px-1" />
		</StepPage>
	);
}
