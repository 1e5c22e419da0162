import { buttonClassNames } from 'heroui-native/button';
import type { JSX, ReactNode } from 'react';
import { Text } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { fitToScript } from '@/utils/script';

interface PillButtonProps {
	readonly label: string;
	readonly onPress: () => void;
	readonly variant?: 'primary' | 'tertiary' | 'outline' | 'ghost' | 'danger';
	readonly size?: 'sm' | 'md';
	readonly leading?: ReactNode;
	readonly isDisabled?: boolean;
	readonly className?: string;
}

/** HeroUI's button by its classes. Its own component sets up animations and measures itself. */
export function PillButton({
	label,
	onPress,
	variant = 'primary',
	size,
	leading,
	isDisabled,
	className,
}: PillButtonProps): JSX.Element {
	const shape = [
		'h-auto max-w-full px-5 py-2 web:outline-offset-2!',
		variant === 'primary' && 'dark:border dark:border-muted',
		className,
	];
	const face = fitToScript('min-w-0 shrink text-center font-medium', label);

	return (
		<Touchable
			disabled={isDisabled}
			onPress={onPress}
			className={buttonClassNames.root({ variant, size, isDisabled, className: shape })}
		>
			{leading}
			<Text className={buttonClassNames.label({ variant, size, className: face })}>
				{label}
			</Text>
		</Touchable>
	);
}
