import { readZone } from '@/services/region';
import type { Moment } from '@/types/journal';
import { localDateOf } from '@/utils/time-zone';

export function readClock(): Moment {
	const now = new Date();
	return { at: now.toISOString(), localDate: localDateOf(now, readZone()) };
}
