import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { NO_DAMAGE } from '@/constants/empty-journal';
import type { JournalStore } from '@/services/journal-store';
import type { AppThunk, RootState } from '@/state/store';
import type { Damage } from '@/types/damage';
import { hasDamage } from '@/utils/waiting';

export const damageSlice = createSlice({
	name: 'damage',
	initialState: NO_DAMAGE,
	reducers: { found: (_state, { payload }: PayloadAction<Damage>) => payload },
});

export function selectHasDamage(state: RootState): boolean {
	return hasDamage(state.damage);
}

/** Any call to the store may come upon damage, or do away with some. */
export function callStore<Result>(
	call: (store: JournalStore) => Promise<Result>,
): AppThunk<Result> {
	return async (dispatch, getState, store) => {
		const result = await call(store);
		const damage = store.knownDamage();
		if (damage !== getState().damage) dispatch(damageSlice.actions.found(damage));
		return result;
	};
}
