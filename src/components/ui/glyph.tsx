import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type JSX, memo } from 'react';
import { View } from 'react-native';

import { type Colour, useColour } from '@/hooks/ui/use-colour';
import { useLanguage } from '@/hooks/ui/use-language';
import { isMirrored } from '@/utils/language';

/** These point along the line of reading. */
const ARROWS: readonly LucideIcon[] = [ChevronLeft, ChevronRight, Undo2];

interface GlyphProps {
	readonly icon: LucideIcon;
	readonly size?: number;
	readonly colour?: Colour;
}

export const Glyph = memo(function Glyph({
	icon: Icon,
	size = 20,
	colour = 'muted',
}: GlyphProps): JSX.Element {
	const isTurned = isMirrored(useLanguage()) && ARROWS.includes(Icon);
	return (
		<View aria-hidden style={isTurned && { transform: [{ scaleX: -1 }] }}>
			<Icon size={size} color={useColour(colour)} strokeWidth={size > 24 ? 1.5 : 2} />
		</View>
	);
});
