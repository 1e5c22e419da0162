import type { JSX } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Heading } from '@/components/ui/app-text';
import { longestWordInEms, widthInEms } from '@/utils/script';

const TITLE_SIZES = { page: 48, detail: 36, sheet: 30 };
const WIDEST_PAGE = 600;
const GUTTERS = 40;

interface PageTitleProps {
	readonly title: string;
	readonly line?: string;
	readonly kind?: 'page' | 'detail';
	/** The width of the buttons that share its row. */
	readonly beside?: number;
}

/** Steps down in size where a language's word for it is too long. */
export function PageTitle({
	title,
	line,
	kind = 'detail',
	beside = 0,
}: PageTitleProps): JSX.Element {
	const room = Math.min(useWindowDimensions().width, WIDEST_PAGE) - GUTTERS - beside;
	const width = beside ? widthInEms(title) : longestWordInEms(title);
	const fitting = ([kind, 'detail', 'sheet'] as const).find(
		(size) => width * TITLE_SIZES[size] <= room,
	);

	return (
		<View className="gap-1 px-1">
			<Heading level={1} kind={fitting ?? 'modest'}>
				{title}
			</Heading>
			{line ? <AppText className="text-muted">{line}</AppText> : null}
		</View>
	);
}
