import { createSlice } from '@reduxjs/toolkit';

import { erased } from '@/state/journal-reducer';

/** Screens are keyed by this, so that erasing also takes the text that only they hold. */
export const eraseCountSlice = createSlice({
	name: 'eraseCount',
	initialState: 0,
	reducers: {},
	extraReducers: (builder) => builder.addCase(erased, (count) => count + 1),
});
