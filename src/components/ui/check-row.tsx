import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { JSX } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/ui/glyph';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { classNames } from '@/utils/class-names';

interface CheckRowProps extends TouchableProps {
	readonly isChecked: boolean;
}

/** A row that is one checkbox, named by what it shows. */
export function CheckRow({ isChecked, className, children, ...props }: CheckRowProps): JSX.Element {
	return (
		<Touchable
			role="checkbox"
			aria-checked={isChecked}
			className={classNames('flex-row items-center gap-3 px-4 py-3', className)}
			{...props}
		>
			<View className="flex-1">{children}</View>
			{isChecked ? (
				<Glyph icon={CircleCheck} size={24} colour="foreground" />
			) : (
				<Glyph icon={Circle} size={24} />
			)}
		</Touchable>
	);
}
