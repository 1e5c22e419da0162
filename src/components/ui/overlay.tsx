import type { JSX, PropsWithChildren } from 'react';
import { type GestureResponderEvent, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '@/components/ui/keyboard';
import { ToastView } from '@/components/ui/toast-view';
import { useLock } from '@/providers/lock';
import { classNames } from '@/utils/class-names';

export interface OverlayProps extends PropsWithChildren {
	readonly title: string;
	readonly onClose: () => void;
}

/**
 * The platform's own modal: it takes focus, holds it, gives it back, and closes on Escape and on
 * Android's back. It would sit above the lock, so it steps aside while the app is locked.
 */
export function Overlay({ title, onClose, children }: OverlayProps): JSX.Element | null {
	if (useLock().isLocked) return null;
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={['portrait', 'landscape']}
			aria-label={title}
			onRequestClose={onClose}
		>
			{children}
			<ToastView />
		</Modal>
	);
}

interface BackdropProps extends PropsWithChildren {
	readonly onClose: () => void;
	readonly className: string;
}

export function Backdrop({ onClose, className, children }: BackdropProps): JSX.Element {
	const { top } = useSafeAreaInsets();

	function handleRelease(event: GestureResponderEvent): void {
		// Keeps a browser from following the touch with a click on what lies beneath.
		event.preventDefault();
		onClose();
	}

	return (
		<View className="flex-1" onAccessibilityEscape={onClose}>
			{/* Not a Pressable, which would be the first thing to take focus. */}
			<View
				aria-hidden
				className="absolute inset-0 bg-backdrop"
				onStartShouldSetResponder={() => true}
				onResponderRelease={handleRelease}
			/>
			<AboveKeyboard>
				<View
					pointerEvents="box-none"
					className={classNames('flex-1 items-center', className)}
					style={{ marginTop: top }}
				>
					{children}
				</View>
			</AboveKeyboard>
		</View>
	);
}
