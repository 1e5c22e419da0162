import FileDown from 'lucide-react-native/icons/file-down';
import FolderDown from 'lucide-react-native/icons/folder-down';
import type { JSX } from 'react';

import { SaveStatus } from '@/components/file/save-status';
import { ActionRow } from '@/components/ui/rows';
import { FILE_WORDS } from '@/constants/words/backup';
import { TROUBLE_WORDS } from '@/constants/words/trouble';
import { useFileSaving } from '@/hooks/file/use-file-saving';
import { CAN_SAVE_TO_FOLDER } from '@/services/files';
import { makeStoredValuesFile } from '@/state/exports';

export function SaveStoredRow(): JSX.Element {
	const { save, ...status } = useFileSaving();
	return (
		<>
			<ActionRow
				icon={FileDown}
				title={TROUBLE_WORDS.saveStored}
				line={TROUBLE_WORDS.saveStoredLine}
				onPress={() => save(makeStoredValuesFile, 'share')}
			/>
			{CAN_SAVE_TO_FOLDER && (
				<ActionRow
					icon={FolderDown}
					title={FILE_WORDS.toFolder}
					line={FILE_WORDS.toFolderLine}
					onPress={() => save(makeStoredValuesFile, 'folder')}
				/>
			)}
			<SaveStatus {...status} className="justify-start pe-4 pb-4 ps-12" />
		</>
	);
}
