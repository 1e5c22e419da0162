import type { ComponentProps, JSX } from 'react';

import { LATIN_KEYBOARD, UnstoredField } from '@/components/ui/unstored-field';
import { KEY_WORDS } from '@/constants/words/backup';

export function KeyField(props: Omit<ComponentProps<typeof UnstoredField>, 'label'>): JSX.Element {
	return (
		<UnstoredField
			autoFocus
			multiline
			blurOnSubmit
			label={KEY_WORDS.field}
			enterKeyHint="done"
			keyboardType={LATIN_KEYBOARD}
			autoCapitalize="characters"
			autoCorrect={false}
			className="max-h-40 min-h-18 font-medium tracking-[1px]"
			{...props}
		/>
	);
}
