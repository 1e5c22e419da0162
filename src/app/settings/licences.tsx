import xor from 'lodash/xor';
import { type JSX, useState } from 'react';

import { ListPage } from '@/components/layout/list-page';
import { LicenceRow } from '@/components/settings/licence-row';
import LICENCES from '@/constants/licences.json';
import { SETTINGS_WORDS } from '@/constants/words/settings';

export default function LicencesRoute(): JSX.Element {
	// Each stays open, since closing one above would pull the next out of sight.
	const [openIds, setOpenIds] = useState<readonly string[]>([]);
	return (
		<ListPage
			title={SETTINGS_WORDS.licencesTitle}
			line={SETTINGS_WORDS.licencesLine}
			rows={LICENCES.packages}
			renderRow={({ id, licence, paragraphs }) => (
				<LicenceRow
					name={id}
					licence={licence}
					text={
						openIds.includes(id)
							? paragraphs.map((index) => LICENCES.paragraphs[index]).join('\n\n')
							: null
					}
					onPress={() => setOpenIds(xor(openIds, [id]))}
				/>
			)}
		/>
	);
}
