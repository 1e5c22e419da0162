import { router } from 'expo-router';
import FolderInput from 'lucide-react-native/icons/folder-input';
import type { JSX } from 'react';

import { LinkRow } from '@/components/ui/rows';
import { RESTORE_WORDS } from '@/constants/words/restore';
import { useFilePicker } from '@/hooks/backup/use-file-picker';
import { usePickedFile } from '@/providers/picked-file';

interface RestoreRowProps {
	readonly line?: string;
}

export function RestoreRow({ line = RESTORE_WORDS.actionLine }: RestoreRowProps): JSX.Element {
	const picked = usePickedFile();
	const chooseFile = useFilePicker((file) => {
		picked.hold(file);
		router.navigate('/settings/restore');
	});

	return (
		<LinkRow icon={FolderInput} title={RESTORE_WORDS.action} line={line} onPress={chooseFile} />
	);
}
