import { FlashList } from '@shopify/flash-list';
import type { JSX, ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

export interface LongListProps<Row> {
	readonly rows: readonly Row[];
	readonly renderRow: (row: Row, index: number) => ReactElement;
	/** Scrolls with the rows, so that large text leaves them room. */
	readonly header: ReactNode;
	readonly footer?: ReactNode;
	/** Its rows take no focus, so a keyboard needs the list itself to, in order to scroll it. */
	readonly isReadOnly?: boolean;
}

/** Draws only the rows in view, however many there are. */
export function LongList<Row extends { readonly id: string }>({
	rows,
	renderRow,
	header,
	footer,
	isReadOnly,
}: LongListProps<Row>): JSX.Element {
	return (
		<FlashList
			data={rows}
			keyExtractor={(row) => row.id}
			renderItem={({ item, index }) => renderRow(item, index)}
			ListHeaderComponent={<View className="gap-3 px-4 pb-4">{header}</View>}
			ListFooterComponent={<View className="px-4 pb-4">{footer}</View>}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
			tabIndex={isReadOnly && Platform.OS === 'web' ? 0 : undefined}
		/>
	);
}
