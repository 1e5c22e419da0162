import { type JSX, useState } from 'react';

import { ListPage } from '@/components/layout/list-page';
import { LicenceRow } from '@/components/settings/licence-row';
import { TaskStatus } from '@/components/ui/task-status';
import { SETTINGS_WORDS } from '@/constants/words/settings';
import { useLicences } from '@/hooks/settings/use-licences';
import { useLanguage } from '@/hooks/ui/use-language';
import { toggled } from '@/utils/toggled';

export default function LicencesRoute(): JSX.Element {
	useLanguage();
	const { packages, paragraphs: texts, task } = useLicences();
	// Each stays open, since closing one above would pull the next out of sight.
	const [openIds, setOpenIds] = useState<ReadonlySet<string>>();
	return (
		<ListPage
			title={SETTINGS_WORDS.licencesTitle}
			line={SETTINGS_WORDS.licencesLine}
			rows={packages}
			footer={<TaskStatus {...task} className="px-1" />}
			renderRow={({ id, licence, paragraphs }) => (
				<LicenceRow
					name={id}
					licence={licence}
					text={
						openIds?.has(id)
							? paragraphs.map((index) => texts[index]).join('\n\n')
							: null
					}
					onPress={() => setOpenIds(toggled(openIds, id))}
				/>
			)}
		/>
	);
}
