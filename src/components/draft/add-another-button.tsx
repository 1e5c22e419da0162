import type { JSX, MouseEvent } from 'react';
import { Platform, View } from 'react-native';

import { PillButton } from '@/components/ui/pill-button';
import { DRAFT_WORDS } from '@/constants/words/drafts';

/** A browser would move the focus to the button, and put its keyboard away. */
const LEAVES_FOCUS = Platform.select<object>({
	web: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
});

interface AddAnotherButtonProps {
	readonly onPress: () => void;
	readonly className?: string;
}

export function AddAnotherButton({ onPress, className }: AddAnotherButtonProps): JSX.Element {
	return (
		<View className={className} {...LEAVES_FOCUS}>
			<PillButton
				variant="tertiary"
				label={DRAFT_WORDS.keepAndAdd}
				onPress={onPress}
				className="px-3"
			/>
		</View>
	);
}
