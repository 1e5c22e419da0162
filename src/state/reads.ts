import type { RestorePreview } from '@/services/journal-store';
import { callStore } from '@/state/damage-slice';
import type { AppThunk } from '@/state/store';
import type { ChangeEvent, WholeJournal } from '@/types/journal';

export function listEvents(matterId: string, latest?: number): AppThunk<readonly ChangeEvent[]> {
	return callStore((store) => store.listEvents(matterId, latest));
}

export function listFinishedSteps(matterId?: string): AppThunk<readonly ChangeEvent[]> {
	return callStore((store) => store.listFinishedSteps(matterId));
}

export function readAll(): AppThunk<WholeJournal> {
	return callStore((store) => store.readAll());
}

export function previewRestore(backup: WholeJournal): AppThunk<RestorePreview> {
	return callStore((store) => store.previewRestore(backup));
}

export function isInDamage(ids: readonly string[]): AppThunk<boolean> {
	return callStore((store) => store.isInDamage(ids));
}
