import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { type RootState, useAppSelector } from '@/state/store';
import type { Row } from '@/utils/rows';

/**
 * The row that the route's id names. If the screen itself removes the row, it keeps it until it has
 * navigated away, so that "nothing here" doesn't flash in between.
 */
export function useRoutedRow<Kind extends Row>(
	find: (state: RootState, id: string) => Kind | undefined,
): Kind | undefined {
	const { id } = useLocalSearchParams<{ id: string }>();
	const isFocused = useIsFocused();
	const found = useAppSelector((state) => find(state, id));
	const [last, setLast] = useState(found);

	const row = found ?? (isFocused && last?.id === id ? last : undefined);
	if (row !== last) setLast(row);
	return row;
}
