import type { ComponentProps, JSX } from 'react';

import { Field } from '@/components/ui/field';
import { KEY_WORDS } from '@/constants/words/backup';

export function KeyField(props: Omit<ComponentProps<typeof Field>, 'label'>): JSX.Element {
	return (
		<Field
			autoFocus
			multiline
			blurOnSubmit
			label={KEY_WORDS.field}
			enterKeyHint="done"
			autoCapitalize="characters"
			autoCorrect={false}
			className="max-h-40 min-h-18 font-medium tracking-[1px]"
			{...props}
		/>
	);
}
