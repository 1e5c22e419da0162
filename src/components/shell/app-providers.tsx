import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { JSX, PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { KeyboardRoot } from '@/components/ui/keyboard';
import { SafeAreaRoot } from '@/components/ui/safe-area-root';
import { PickedFileProvider } from '@/providers/picked-file';
import { ToastProvider } from '@/providers/toast';

const HEROUI_CONFIG = { devInfo: { stylingPrinciples: false } };

/** What any screen needs in order to draw, with or without a journal. */
export function AppProviders({ children }: PropsWithChildren): JSX.Element {
	return (
		<GestureHandlerRootView>
			<SafeAreaRoot>
				<KeyboardRoot>
					<HeroUINativeProviderRaw config={HEROUI_CONFIG}>
						<ToastProvider>
							<PickedFileProvider>{children}</PickedFileProvider>
						</ToastProvider>
					</HeroUINativeProviderRaw>
				</KeyboardRoot>
			</SafeAreaRoot>
		</GestureHandlerRootView>
	);
}
