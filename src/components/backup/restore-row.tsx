import FolderInput from 'lucide-react-native/icons/folder-input';
import type { JSX } from 'react';

import { LinkRow } from '@/components/ui/rows';
import { RESTORE_WORDS } from '@/constants/words/restore';
import { usePickFileFor } from '@/hooks/file/use-file-picker';

interface RestoreRowProps {
	readonly line?: string;
}

export function RestoreRow({ line = RESTORE_WORDS.actionLine }: RestoreRowProps): JSX.Element {
	const chooseFile = usePickFileFor('/settings/restore');
	return (
		<LinkRow icon={FolderInput} title={RESTORE_WORDS.action} line={line} onPress={chooseFile} />
	);
}
