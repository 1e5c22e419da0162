import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { JSX, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { CaretScroll, type CaretScrollProps } from '@/components/ui/keyboard';
import { ToastView } from '@/components/ui/toast-view';
import { COMMON_WORDS } from '@/constants/words/common';
import { classNames } from '@/utils/class-names';

interface PageProps extends PropsWithChildren {
	/** Overrides the safe area, at an edge where something else already keeps clear of it. */
	readonly insets?: Partial<EdgeInsets>;
	readonly toastClassName?: string;
}

/** A screen's safe area, as a centred column where the window is wide. */
export function Page({ insets, toastClassName, children }: PageProps): JSX.Element {
	const { top, right, bottom, left } = { ...useSafeAreaInsets(), ...insets };
	return (
		<View
			role="main"
			className="flex-1 items-center bg-background"
			style={{
				paddingTop: top,
				paddingRight: right,
				paddingBottom: bottom,
				paddingLeft: left,
			}}
		>
			<View className="w-full max-w-150 flex-1">
				{children}
				<ToastView place="page" className={toastClassName} />
			</View>
		</View>
	);
}

interface TopBarProps extends PropsWithChildren {
	/** Stands in for the Back button. */
	readonly leading?: ReactNode;
}

export function TopBar({ leading, children }: TopBarProps): JSX.Element {
	return (
		<View className="flex-row items-center justify-between gap-2 px-1 pt-2">
			{leading ?? (
				<IconButton icon={ChevronLeft} label={COMMON_WORDS.back} onPress={router.back} />
			)}
			{children}
		</View>
	);
}

interface PageBodyProps extends CaretScrollProps {
	readonly className?: string;
}

export function PageBody({ footer, isReadOnly, className, children }: PageBodyProps): JSX.Element {
	return (
		<CaretScroll
			isReadOnly={isReadOnly}
			footer={
				footer && (
					<View className="gap-2 bg-background px-4 py-3">
						<ToastView place="footer" className="p-0" />
						{footer}
					</View>
				)
			}
		>
			<View className={classNames('grow gap-6 px-4 pb-8', className)}>{children}</View>
		</CaretScroll>
	);
}
