import type { NavigatorContentProps } from 'expo-router';
import type { JSX } from 'react';
import { View } from 'react-native';

import { classNames } from '@/utils/class-names';

/** `visibility` is inherited, so changing it restyles every element. Safari before 18 has no other. */
const COVERED =
	'-z-1 web:[content-visibility:hidden] web:not-supports-[content-visibility:hidden]:invisible';

export interface ScenesProps extends Pick<NavigatorContentProps<object>, 'state' | 'descriptors'> {
	/** The routes that leave the screen beneath them in view. */
	readonly seeThrough?: readonly string[];
}

/**
 * A navigator's screens in a browser. The covered ones stay laid out: a long list that is collapsed
 * loses its place, and then draws every row.
 */
export function Scenes({ state, descriptors, seeThrough }: ScenesProps): JSX.Element {
	const isSeeThrough = seeThrough?.includes(state.routes[state.index]?.name ?? '');

	return (
		<View className="flex-1">
			{state.routes.map(({ key }, index) => {
				const isBehindSheet = isSeeThrough && index === state.index - 1;
				const isCovered = index !== state.index && !isBehindSheet;
				return (
					<View
						key={key}
						aria-hidden={isCovered}
						{...(isBehindSheet && { inert: true })}
						className={classNames('absolute inset-0', isCovered && COVERED)}
					>
						{descriptors[key]?.render()}
					</View>
				);
			})}
		</View>
	);
}
