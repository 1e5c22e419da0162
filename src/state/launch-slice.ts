import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UnreadableReason } from '@/errors/unreadable-error';
import { committed, opened } from '@/state/journal-reducer';

interface LaunchState {
	readonly phase: 'opening' | 'elsewhere' | 'ready' | UnreadableReason;
}

const initialState: LaunchState = { phase: 'opening' };

export const launchSlice = createSlice({
	name: 'launch',
	initialState,
	reducers: {
		held(state, { payload }: PayloadAction<'elsewhere' | UnreadableReason>) {
			state.phase = payload;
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
