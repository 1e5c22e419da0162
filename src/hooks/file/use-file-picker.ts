import attempt from 'lodash/attempt';
import once from 'lodash/once';
import { useEffect, useRef } from 'react';

import { RESTORE_WORDS } from '@/constants/words/restore';
import { useShowToast } from '@/providers/toast';
import { pickFile } from '@/services/files';
import type { PickedFile } from '@/types/files';

export function useFilePicker(onPicked: (file: PickedFile) => void): () => Promise<void> {
	const showToast = useShowToast();
	const isMounted = useRef(false);

	useEffect(() => {
		isMounted.current = true;
		return () => void (isMounted.current = false);
	}, []);

	return async () => {
		const file = await pickFile().catch(() => showToast(RESTORE_WORDS.checking.failed));
		if (!file) return;
		// A second release would take a later pick's copy. After a failed one, the next launch tidies up.
		const release = once(() => void attempt(file.release));
		// Android may have made the Activity anew behind the picker.
		if (isMounted.current) onPicked({ ...file, release });
		else release();
	};
}
