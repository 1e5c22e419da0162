import { type JSX, memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColour } from '@/hooks/ui/use-colour';
import { classNames } from '@/utils/class-names';

const COLOURS = ['sage', 'sky', 'clay', 'heather', 'sand', 'sea', 'rose', 'slate'];

/** From the farthest to the nearest, in a box of 100 by 20. */
const HILLS = [
	{ opacity: 0.3, d: 'M0 0H100V20H0Z' },
	{ opacity: 0.45, d: 'M0 10C14 4 26 5 40 9S72 11 100 5V20H0Z' },
	{ opacity: 1, d: 'M0 14C20 17 36 16 54 13S84 11 100 15V20H0Z' },
];

interface MatterColourProps {
	readonly matterId: string;
	readonly className?: string;
}

/** It comes from the id alone, so it never changes and says nothing of the matter's status. */
export function useMatterColour(matterId: string): string {
	const colour = COLOURS[parseInt(matterId.slice(-2), 16) % COLOURS.length];
	return useColour(`matter-${colour}`);
}

export const MatterMark = memo(function MatterMark({
	matterId,
	className,
}: MatterColourProps): JSX.Element {
	const backgroundColor = useMatterColour(matterId);
	// A hill, since a dot means a day on which a step was taken.
	return (
		<View
			className={classNames('h-2 w-4 rounded-t-full', className)}
			style={{ backgroundColor }}
		/>
	);
});

export const MatterHills = memo(function MatterHills({
	matterId,
	className,
}: MatterColourProps): JSX.Element {
	const fill = useMatterColour(matterId);
	return (
		<View aria-hidden className={classNames('h-10 overflow-hidden', className)}>
			<Svg width="100%" height="100%" viewBox="0 0 100 20" preserveAspectRatio="none">
				{HILLS.map((hill) => (
					<Path key={hill.d} fill={fill} {...hill} />
				))}
			</Svg>
		</View>
	);
});
