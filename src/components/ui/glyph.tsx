import type { LucideIcon } from 'lucide-react-native';
import { type JSX, memo } from 'react';
import { View } from 'react-native';

import { type Colour, useColour } from '@/hooks/ui/use-colour';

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
	return (
		<View aria-hidden>
			<Icon size={size} color={useColour(colour)} strokeWidth={size > 24 ? 1.5 : 2} />
		</View>
	);
});
