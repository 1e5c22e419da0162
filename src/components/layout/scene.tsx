import { useNavigationState } from 'expo-router/react-navigation';
import { type JSX, type PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';

import { classNames } from '@/utils/class-names';

/** `visibility` is inherited, so changing it restyles every element. Safari before 18 has no other. */
const HIDDEN =
	'web:[content-visibility:hidden] web:not-supports-[content-visibility:hidden]:invisible';

interface SceneProps extends PropsWithChildren {
	readonly routeKey: string | undefined;
	/** The routes that leave the screen beneath them in view. */
	readonly seeThrough?: readonly string[];
}

/** A phone hides a covered screen itself. In a browser it would stay within a keyboard's reach. */
export function Scene({ routeKey, seeThrough, children }: SceneProps): JSX.Element {
	const isCovered = useNavigationState(({ routes, index }) => {
		const inView = routes.slice(
			seeThrough?.includes(routes[index]?.name ?? '') ? index - 1 : index,
			index + 1,
		);
		return Platform.OS === 'web' && !inView.some(({ key }) => key === routeKey);
	});
	return (
		<View aria-hidden={isCovered} className={classNames('flex-1', isCovered && HIDDEN)}>
			{children}
		</View>
	);
}
