import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';

interface NoteExcerptProps {
	readonly excerpt: string | null;
	/** Says where the text is from, if not from the note. */
	readonly caption?: string;
}

/** Shows why a row matches a search, where its title doesn't. */
export function NoteExcerpt({ excerpt, caption }: NoteExcerptProps): JSX.Element | null {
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
