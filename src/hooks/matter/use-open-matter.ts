import { router } from 'expo-router';

import { readAhead } from '@/state/read-ahead';
import { useAppDispatch } from '@/state/store';
import { succeeds } from '@/utils/async';

/** Reads its steps and History first, so that its page is whole in one frame and nothing jumps. */
export function useOpenMatter(id: string): () => Promise<void> {
	const dispatch = useAppDispatch();
	return async () => {
		// If this fails, the page tries again and says so.
		await succeeds(dispatch(readAhead(id)));
		router.navigate(`/matter?id=${id}`);
	};
}
