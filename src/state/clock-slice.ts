import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { readRegion, readZone } from '@/services/region';
import type { LocalDate } from '@/types/journal';
import type { Region, Zone } from '@/types/region';
import { localDateOf } from '@/utils/time-zone';

interface ClockState extends Region {
	readonly today: LocalDate;
}

type Reading = PayloadAction<Partial<ClockState>>;

function withToday<Place extends Zone>(place: Place): Place & Pick<ClockState, 'today'> {
	return { ...place, today: localDateOf(new Date(), place) };
}

export const clockSlice = createSlice({
	name: 'clock',
	initialState: (): ClockState => withToday(readRegion()),
	// Assigning equal values leaves the state as it is, so nothing renders again.
	reducers: { read: (state, { payload }: Reading) => Object.assign(state, payload) },
});

export function checkClock(): Reading {
	return clockSlice.actions.read(withToday(readZone()));
}

/** The same, and how dates are written, which changes only with a setting. */
export function checkRegion(): Reading {
	return clockSlice.actions.read(withToday(readRegion()));
}
