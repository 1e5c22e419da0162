import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { readRegion } from '@/services/region';
import type { LocalDate } from '@/types/journal';
import type { Region } from '@/types/region';
import { localDateOf } from '@/utils/time-zone';

interface ClockState extends Region {
	readonly today: LocalDate;
}

function readClockState(): ClockState {
	const region = readRegion();
	return { ...region, today: localDateOf(new Date(), region) };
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
