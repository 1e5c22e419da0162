import { ROOT_KEY, SPARE_KEY } from '@/db/keys';
import { pageKey } from '@/db/pages';

import { storage } from './device/storage';

export const storedValue = (key) => storage().read([key])[0][1];

export const storedRoot = () => JSON.parse(storedValue(ROOT_KEY));

/** Changes a value behind the app's back. Null removes it. */
export function harm(key, change) {
	const text = change(storedValue(key));
	if (text === null) storage().remove([key]);
	else storage().write([[key, text]]);
	return text;
}

const pageHolding = (column) => (text) =>
	storedRoot()
		.volumes.map((listing) => pageKey(listing[column]))
		.find((key) => storedValue(key)?.includes(text));

export const rowsPageWith = pageHolding(0);

export const historyPageWith = pageHolding(1);

/** Lays the stored journal out as 1.0.0 did. Its pages were the same as today's. */
export function turnIntoFormat1() {
	const { appState, deletedMatterIds, recent, volumes } = storedRoot();
	const root = {
		appState: { ...appState, schemaVersion: 1 },
		deletedMatterIds,
		recent: { ...recent, unsaved: undefined },
		volumes: volumes.map((listing) => listing.slice(0, 2)),
	};
	harm(ROOT_KEY, () => JSON.stringify(root).padEnd(1025));
	harm(SPARE_KEY, () => null);
}
