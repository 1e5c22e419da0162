import { useIsFocused } from 'expo-router';
import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useIsToastPlace, useToastText } from '@/providers/toast';
import { classNames } from '@/utils/class-names';

interface ToastViewProps {
	/** Where several are on the screen, the toast shows in the one that is most in view. */
	readonly place: 'page' | 'footer' | 'overlay';
	readonly className?: string;
}

const RANKS = { page: 0, footer: 1, overlay: 2 };

interface ToastCardProps extends ToastViewProps {
	readonly text: string;
}

function ToastCard({ text, place, className }: ToastCardProps): JSX.Element | null {
	if (!useIsToastPlace(RANKS[place])) return null;
	return (
		<View className={classNames('pointer-events-none w-full max-w-150 px-4 py-2', className)}>
			<View role="alert" className="rounded-xl border border-border bg-surface px-4 py-3">
				{text.split('\n').map((line, index) => (
					<AppText
						key={line}
						className={classNames('text-sm', index === 0 && 'font-medium')}
					>
						{line}
					</AppText>
				))}
			</View>
		</View>
	);
}

/** It takes room of its own, so that it covers nothing. */
export function ToastView(props: ToastViewProps): JSX.Element | null {
	const text = useToastText();
	const isInFront = useIsFocused();
	return text !== undefined && isInFront ? <ToastCard text={text} {...props} /> : null;
}
