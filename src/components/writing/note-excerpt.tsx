import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { noteExcerpt } from '@/rules/views/search';
import type { Draft, Matter } from '@/types/journal';

interface NoteExcerptProps {
	readonly row: Draft | Matter;
	readonly query: string;
}

/** Shows why a row matches a search, where its title doesn't. */
export function NoteExcerpt({ row, query }: NoteExcerptProps): JSX.Element | null {
	const excerpt = noteExcerpt(row, query);
	if (excerpt === null) return null;
	return (
		<View className="my-1 border-l-2 border-separator pl-3">
			<AppText
				kind="bookRow"
				numberOfLines={3}
				className="text-sm leading-[1.375rem] text-muted"
			>
				{excerpt}
			</AppText>
		</View>
	);
}
