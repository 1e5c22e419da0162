import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UnreadableReason } from '@/errors/unreadable-error';
import { committed, opened } from '@/state/journal-reducer';

interface LaunchState {
	readonly phase: 'opening' | 'elsewhere' | 'ready' | UnreadableReason;
	readonly hasShownDamage: boolean;
}

const initialState: LaunchState = { phase: 'opening', hasShownDamage: false };

export const launchSlice = createSlice({
	name: 'launch',
	initialState,
	reducers: {
		held(state, { payload }: PayloadAction<'elsewhere' | UnreadableReason>) {
			state.phase = payload;
		},
		/** History is read after launch. Damage to it stops the app once, and then the rest is usable. */
		damageFound(state, { payload }: PayloadAction<UnreadableReason>) {
			if (!state.hasShownDamage) state.phase = payload;
			state.hasShownDamage = true;
		},
	},
	extraReducers: (builder) =>
		builder
			.addCase(opened, (state) => {
				state.phase = 'ready';
			})
			.addCase(committed, (state, { payload }) => {
				if (payload.replacement) state.phase = 'ready';
			}),
});
