import type { JSX, ReactElement, ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';

/** The one in view, and three on either side. */
const SCREENS_DRAWN = 7;

export interface LongListProps<Row> {
	readonly rows: readonly Row[];
	readonly renderRow: (row: Row, index: number) => ReactElement;
	/** Scrolls with the rows, so that large text leaves them room. */
	readonly header: ReactNode;
	readonly footer?: ReactNode;
	/** Its rows take no focus, so a keyboard needs the list itself to, in order to scroll it. */
	readonly isReadOnly?: boolean;
}

/**
 * Draws only the rows near the view, however many there are. It recycles none: a keyboard and a
 * screen reader follow the order of the views, which recycling shuffles.
 */
export function LongList<Row extends { readonly id: string }>({
	rows,
	renderRow,
	header,
	footer,
	isReadOnly,
}: LongListProps<Row>): JSX.Element {
	return (
		<FlatList
			data={rows}
			keyExtractor={(row) => row.id}
			renderItem={({ item, index }) => renderRow(item, index)}
			ListHeaderComponent={<View className="gap-3 px-4 pb-4">{header}</View>}
			ListFooterComponent={<View className="px-4 pb-4">{footer}</View>}
			windowSize={SCREENS_DRAWN}
			// Android would detach what is out of view: a focused search box, or a screen reader's next row.
			removeClippedSubviews={false}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
			tabIndex={isReadOnly && Platform.OS === 'web' ? 0 : undefined}
		/>
	);
}
