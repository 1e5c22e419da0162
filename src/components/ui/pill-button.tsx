import { Button } from 'heroui-native/button';
import type { JSX, ReactNode } from 'react';

import { classNames } from '@/utils/class-names';
import { singleTap } from '@/utils/presses';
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

export function PillButton({
	label,
	onPress,
	variant = 'primary',
	leading,
	className,
	...props
}: PillButtonProps): JSX.Element {
	return (
		<Button
			className={classNames(
				'h-auto min-h-12 max-w-full min-w-12 px-5 py-2',
				variant === 'primary' && 'dark:border dark:border-muted',
				className,
			)}
			variant={variant}
			onPress={singleTap(onPress)}
			{...props}
		>
			{leading}
			<Button.Label className={fitToScript('min-w-0 shrink text-center font-medium', label)}>
				{label}
			</Button.Label>
		</Button>
	);
}
