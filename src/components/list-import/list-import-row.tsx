import ListPlus from 'lucide-react-native/icons/list-plus';
import type { JSX } from 'react';

import { LinkRow } from '@/components/ui/rows';
import { LIST_WORDS } from '@/constants/words/list-import';
import { usePickFileFor } from '@/hooks/file/use-file-picker';

export function ListImportRow(): JSX.Element {
	const chooseFile = usePickFileFor('/settings/list');
	return (
		<LinkRow
			icon={ListPlus}
			title={LIST_WORDS.action}
			line={LIST_WORDS.actionLine}
			onPress={chooseFile}
		/>
	);
}
