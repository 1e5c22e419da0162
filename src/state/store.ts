import {
	combineReducers,
	configureStore,
	type Store,
	type ThunkAction,
	type ThunkDispatch,
	type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import type { JournalStore } from '@/services/journal-store';
import { backupSlice } from '@/state/backup-slice';
import { clockSlice } from '@/state/clock-slice';
import { damageSlice } from '@/state/damage-slice';
import { eraseCountSlice } from '@/state/erase-count-slice';
import { journalReducer } from '@/state/journal-reducer';
import { launchSlice } from '@/state/launch-slice';
import { preferencesSlice } from '@/state/preferences-slice';

const reducer = combineReducers({
	backup: backupSlice.reducer,
	clock: clockSlice.reducer,
	damage: damageSlice.reducer,
	eraseCount: eraseCountSlice.reducer,
	journal: journalReducer,
	launch: launchSlice.reducer,
	preferences: preferencesSlice.reducer,
});

export type RootState = ReturnType<typeof reducer>;

export type AppThunk<Result = void> = ThunkAction<
	Promise<Result>,
	RootState,
	JournalStore,
	UnknownAction
>;

type AppDispatch = ThunkDispatch<RootState, JournalStore, UnknownAction>;

export type AppStore = Store<RootState> & { readonly dispatch: AppDispatch };

export function createAppStore(journalStore: JournalStore): AppStore {
	return configureStore({
		reducer,
		// A browser extension would be handed every word.
		devTools: false,
		middleware: (defaults) =>
			// Both checks walk the whole journal at each action, and log what they find.
			defaults({
				thunk: { extraArgument: journalStore },
				immutableCheck: false,
				serializableCheck: false,
			}),
	});
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export const useAppSelector = useSelector.withTypes<RootState>();
