import type { JSX } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

interface DirectionProps extends Pick<ViewProps, 'className' | 'children'> {
	readonly isRightToLeft: boolean;
}

/** Lays its children out in one direction. `I18nManager` would need a relaunch to change its own. */
export function Direction({ isRightToLeft, ...props }: DirectionProps): JSX.Element {
	const direction = isRightToLeft ? 'rtl' : 'ltr';
	const setting: object = Platform.OS === 'web' ? { dir: direction } : { style: { direction } };
	return <View {...setting} {...props} />;
}
