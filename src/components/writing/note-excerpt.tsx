import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { matchExcerpt } from '@/rules/views/excerpt';

interface NoteExcerptProps {
	readonly text: string;
	readonly query: string;
	/** What the row shows already. */
	readonly title: string;
	/** Says where the text is from, if not from the note. */
	readonly caption?: string;
}

/** Shows why a row matches a search, where its title doesn't. */
export function NoteExcerpt({ text, query, title, caption }: NoteExcerptProps): JSX.Element | null {
	const excerpt = query && matchExcerpt(text, query, title);
	if (!excerpt) return null;
	return (
		<View className="my-1 border-s-2 border-separator ps-3">
			{caption !== undefined && <AppText kind="caption">{caption}</AppText>}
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
