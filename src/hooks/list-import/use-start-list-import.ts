import { router } from 'expo-router';

import { useFilePicker } from '@/hooks/file/use-file-picker';
import { usePickedFile } from '@/providers/picked-file';

/** Opens the file picker at once, and the list's page once a file is chosen. */
export function useStartListImport(): () => Promise<void> {
	const picked = usePickedFile();
	return useFilePicker((file) => {
		picked.hold(file);
		router.navigate('/settings/list');
	});
}
