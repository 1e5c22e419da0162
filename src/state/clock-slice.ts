import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { readClock } from '@/services/clock';
import { readRegion } from '@/services/region';
import type { LocalDate } from '@/types/journal';
import type { Region } from '@/types/region';

interface ClockState extends Region {
	readonly today: LocalDate;
}

function readClockState(): ClockState {
	return { ...readRegion(), today: readClock().localDate };
}

export const clockSlice = createSlice({
	name: 'clock',
	initialState: readClockState,
	reducers: {
		checkClock: {
			prepare: () => ({ payload: readClockState() }),
			// Assigning equal values leaves the state as it is, so nothing renders again.
			reducer: (state, { payload }: PayloadAction<ClockState>) =>
				Object.assign(state, payload),
		},
	},
});

export const { checkClock } = clockSlice.actions;
