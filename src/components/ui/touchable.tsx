import type { ComponentType, JSX, PropsWithChildren } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

import { classNames } from '@/utils/class-names';
import { singleTap, spaceKeyProps } from '@/utils/presses';

type ControlProps = PropsWithChildren<Omit<PressableProps, 'children'>>;

export interface TouchableProps extends Omit<ControlProps, 'onPress'> {
	/** The kind of pressable to draw, where a library has its own. */
	readonly as?: ComponentType<ControlProps>;
	readonly onPress: () => void;
	/** For controls that people tap in quick runs, such as paging. */
	readonly isRepeatable?: boolean;
}

/** Any control that isn't a pill: a full-size target that dims when pressed. */
export function Touchable({
	as: Control = Pressable,
	role = 'button',
	onPress,
	isRepeatable,
	className,
	...props
}: TouchableProps): JSX.Element {
	return (
		<Control
			// iOS has no tab role, and VoiceOver wouldn't say that one can be pressed.
			role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
			className={classNames(
				'min-h-12 min-w-12 rounded-3xl active:opacity-60 web:-outline-offset-2!',
				className,
			)}
			onPress={isRepeatable ? onPress : singleTap(onPress)}
			{...(role !== 'button' && spaceKeyProps(onPress))}
			{...props}
		/>
	);
}
