import type { JSX } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { useShownToast } from '@/providers/toast';
import { classNames } from '@/utils/class-names';

/** At the top, where no keyboard covers it. It lets taps through. */
export function ToastView(): JSX.Element | null {
	const { top } = useSafeAreaInsets();
	const text = useShownToast();
	if (text === null) return null;
	return (
		<View className="pointer-events-none absolute inset-x-4 items-center pt-2" style={{ top }}>
			<View role="alert" className="max-w-full rounded-3xl bg-accent px-5 py-3">
				{text.split('\n').map((line, index) => (
					<AppText
						key={line}
						className={classNames(
							'max-w-130 text-center text-sm text-accent-foreground',
							index === 0 && 'font-medium',
						)}
					>
						{line}
					</AppText>
				))}
			</View>
		</View>
	);
}
