import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type JSX, type PropsWithChildren, useState } from 'react';
import { Platform, View } from 'react-native';

import { NoticePage } from '@/components/layout/notice-page';
import { PillButton } from '@/components/ui/pill-button';
import { LOCK_WORDS } from '@/constants/words/lock';
import { useIsInForeground } from '@/hooks/ui/use-is-in-foreground';
import { useLanguage } from '@/hooks/ui/use-language';
import { useLock } from '@/providers/lock';
import { useAppSelector } from '@/state/store';

/** Hides a screen without unmounting it, so half-typed text is there after unlocking. */
export function LockCover({ children }: PropsWithChildren): JSX.Element {
	useLanguage();
	const { isLocked, unlock } = useLock();
	// A screen that a link opens behind the lock isn't built, so it can't raise the keyboard.
	const [hasBeenSeen, setHasBeenSeen] = useState(!isLocked);
	if (!isLocked && !hasBeenSeen) setHasBeenSeen(true);

	const isHiddenInSwitcher = useAppSelector((state) => state.preferences.isHiddenInSwitcher);
	const isInForeground = useIsInForeground();
	// expo-screen-capture adds no blur on iOS if the app is left while the last one is fading out.
	const isBlank = isLocked || (Platform.OS === 'ios' && isHiddenInSwitcher && !isInForeground);

	return (
		<>
			<View
				aria-hidden={isLocked}
				collapsable={false}
				pointerEvents={isLocked ? 'none' : 'auto'}
				style={{ flex: 1, opacity: isBlank ? 0 : 1 }}
			>
				{hasBeenSeen && children}
			</View>
			{isLocked && (
				<View className="absolute inset-0">
					<NoticePage icon={LockKeyhole} title={LOCK_WORDS.title} line={LOCK_WORDS.line}>
						<PillButton label={LOCK_WORDS.unlock} onPress={unlock} />
					</NoticePage>
				</View>
			)}
		</>
	);
}
