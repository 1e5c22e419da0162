import { router } from 'expo-router';
import attempt from 'lodash/attempt';
import once from 'lodash/once';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { RESTORE_WORDS } from '@/constants/words/restore';
import { usePickedFile } from '@/providers/picked-file';
import { useShowToast } from '@/providers/toast';
import { pickFile } from '@/services/files';
import type { PickedFile } from '@/types/files';

function useFilePicker(onPicked: (file: PickedFile) => void): () => Promise<void> {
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

/** Opens the picker at once, and the page that reads the file once one is chosen. */
export function usePickFileFor(page: '/settings/restore' | '/settings/list'): () => Promise<void> {
	const picked = usePickedFile();
	return useFilePicker((file) => {
		picked.hold(file);
		router.navigate(page);
	});
}

/** Hands that page the file that was picked on the way. What it returns picks another. */
export function useIncomingFile(onFile: (file: PickedFile) => void): () => Promise<void> {
	const picked = usePickedFile();
	const handleArrival = useEffectEvent(() => {
		const file = picked.take();
		if (file) onFile(file);
	});
	// Before the first paint, so that "Choose a file" doesn't flash after a pick.
	useLayoutEffect(() => handleArrival(), []);
	return useFilePicker(onFile);
}
