import { type JSX, type PropsWithChildren, useEffect } from 'react';
import { Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '@/components/ui/keyboard';
import { ToastView } from '@/components/ui/toast-view';
import { useOverlayEscape } from '@/hooks/ui/use-escape';
import { useLock } from '@/providers/lock';
import { classNames } from '@/utils/class-names';
import { tapProps } from '@/utils/presses';

export interface OverlayProps extends PropsWithChildren {
	readonly title: string;
	readonly onClose: () => void;
	/** For iOS. Passing it hides the overlay, and it is called once that has gone. */
	readonly afterClosing?: () => void;
}

/**
 * The platform's own modal: it takes focus, holds it, gives it back, and closes on Escape and on
 * Android's back. It would sit above the lock, so it steps aside while the app is locked.
 */
export function Overlay({
	title,
	onClose,
	afterClosing,
	children,
}: OverlayProps): JSX.Element | null {
	const { isLocked } = useLock();
	useOverlayEscape(onClose);

	// A Modal that is unmounted never reports its dismissal.
	useEffect(() => {
		if (isLocked) afterClosing?.();
	}, [isLocked, afterClosing]);

	if (isLocked) return null;
	return (
		<Modal
			visible={!afterClosing}
			onDismiss={afterClosing}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={['portrait', 'landscape']}
			aria-label={title}
			// In a browser this is any release of Escape, even the one that opened the overlay.
			onRequestClose={Platform.OS === 'web' ? undefined : onClose}
		>
			{children}
		</Modal>
	);
}

interface BackdropProps extends PropsWithChildren {
	readonly onClose: () => void;
	readonly className: string;
}

export function Backdrop({ onClose, className, children }: BackdropProps): JSX.Element {
	const { top } = useSafeAreaInsets();
	return (
		<View className="flex-1" onAccessibilityEscape={onClose}>
			{/* Not a Pressable, which would be the first thing to take focus. */}
			<View aria-hidden className="absolute inset-0 bg-backdrop" {...tapProps(onClose)} />
			<AboveKeyboard>
				<View
					pointerEvents="box-none"
					className={classNames('flex-1 items-center', className)}
					style={{ marginTop: top }}
				>
					<ToastView place="overlay" />
					{children}
				</View>
			</AboveKeyboard>
		</View>
	);
}
