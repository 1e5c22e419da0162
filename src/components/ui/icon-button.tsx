import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';

import { Glyph } from '@/components/ui/glyph';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { classNames } from '@/utils/class-names';

interface IconButtonProps extends TouchableProps {
	readonly icon: LucideIcon;
	readonly label: string;
}

export function IconButton({ icon, label, className, ...props }: IconButtonProps): JSX.Element {
	return (
		<Touchable
			aria-label={label}
			className={classNames(
				'size-12 items-center justify-center rounded-full',
				props.disabled && 'opacity-30',
				className,
			)}
			{...props}
		>
			<Glyph icon={icon} />
		</Touchable>
	);
}
