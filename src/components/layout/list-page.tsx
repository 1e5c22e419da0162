import type { JSX, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { LongList, type LongListProps } from '@/components/layout/long-list';
import { Page, TopBar } from '@/components/layout/page';
import { PageTitle } from '@/components/layout/page-title';
import { RowSeparator } from '@/components/ui/group';
import { classNames } from '@/utils/class-names';

interface ListPageProps<Row> extends Omit<LongListProps<Row>, 'header'>, PropsWithChildren {
	readonly title: string;
	readonly line: string;
	/** Stays in view under the list. */
	readonly bar?: ReactNode;
}

/** A page that is one long list, with its rows joined into a card. */
export function ListPage<Row extends { readonly id: string }>({
	title,
	line,
	bar,
	renderRow,
	children,
	...list
}: ListPageProps<Row>): JSX.Element {
	const last = list.rows.length - 1;
	return (
		<Page>
			<TopBar />
			<LongList
				isReadOnly
				header={
					<>
						<PageTitle title={title} line={line} />
						{children}
					</>
				}
				renderRow={(row, index) => (
					<View
						className={classNames(
							'mx-4 bg-surface',
							index === 0 && 'rounded-t-3xl',
							index === last && 'rounded-b-3xl',
						)}
					>
						{index > 0 && <RowSeparator />}
						{renderRow(row, index)}
					</View>
				)}
				{...list}
			/>
			{bar && <View className="gap-2 border-t border-border px-4 py-3">{bar}</View>}
		</Page>
	);
}
