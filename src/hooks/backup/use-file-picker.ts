import attempt from 'lodash/attempt';
import once from 'lodash/once';

import { RESTORE_WORDS } from '@/constants/words/restore';
import { useShowToast } from '@/providers/toast';
import { pickFile } from '@/services/files';
import type { PickedFile } from '@/types/files';

export function useFilePicker(onPicked: (file: PickedFile) => void): () => Promise<void> {
	const showToast = useShowToast();

	return async () => {
		const file = await pickFile().catch(() => showToast(RESTORE_WORDS.checking.failed));
		// A second release would take a later pick's copy. After a failed one, the next launch tidies up.
		if (file) onPicked({ ...file, release: once(() => void attempt(file.release)) });
	};
}
