import type { JSX } from 'react';

import { AppText } from '@/components/ui/app-text';
import { COMMON_WORDS } from '@/constants/words/common';
import { LIST_WORDS } from '@/constants/words/list-import';
import type { ListPreview } from '@/rules/views/list-preview';

const KINDS = ['unreadable', 'trashed', 'empty', 'attachments'] as const;

interface LeftOutProps {
	readonly counts: ListPreview['leftOut'];
	readonly className: string;
}

export function LeftOut({ counts, className }: LeftOutProps): JSX.Element | null {
	const kinds = KINDS.filter((kind) => counts[kind] > 0);
	if (kinds.length === 0) return null;
	return (
		<AppText kind="secondary" className={className}>
			{kinds
				.map((kind) => LIST_WORDS.leftOut[kind](counts[kind]))
				.reduce(COMMON_WORDS.sentences)}
		</AppText>
	);
}
