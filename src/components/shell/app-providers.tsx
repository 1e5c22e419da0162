import { LocaleProvider } from 'expo-router';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { type JSX, type PropsWithChildren, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Direction } from '@/components/ui/direction';
import { KeyboardRoot } from '@/components/ui/keyboard';
import { SafeAreaRoot } from '@/components/ui/safe-area-root';
import { useLanguage } from '@/hooks/ui/use-language';
import { PickedFileProvider } from '@/providers/picked-file';
import { ToastProvider } from '@/providers/toast';
import { isMirrored } from '@/utils/language';

/** What any screen needs in order to draw, with or without a journal. */
export function AppProviders({ children }: PropsWithChildren): JSX.Element {
	const isRTL = isMirrored(useLanguage());
	const config = useMemo(() => ({ isRTL, devInfo: { stylingPrinciples: false } }), [isRTL]);

	return (
		<GestureHandlerRootView>
			<SafeAreaRoot>
				<KeyboardRoot>
					<HeroUINativeProviderRaw config={config}>
						<ToastProvider>
							<PickedFileProvider>
								<LocaleProvider direction={isRTL ? 'rtl' : 'ltr'}>
									<Direction isRightToLeft={isRTL} className="flex-1">
										{children}
									</Direction>
								</LocaleProvider>
							</PickedFileProvider>
						</ToastProvider>
					</HeroUINativeProviderRaw>
				</KeyboardRoot>
			</SafeAreaRoot>
		</GestureHandlerRootView>
	);
}
