import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { View } from 'react-native';

import { useMatterColour } from '@/components/matter/matter-colour';
import { Glyph } from '@/components/ui/glyph';

interface FinishedMarkProps {
	readonly matterId: string;
}

export function FinishedMark({ matterId }: FinishedMarkProps): JSX.Element {
	const backgroundColor = useMatterColour(matterId);
	return (
		<View
			className="size-6 items-center justify-center rounded-full"
			style={{ backgroundColor }}
		>
			<Glyph icon={Check} size={14} colour="foreground" />
		</View>
	);
}
