import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { JSX, PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Page, PageTitle } from '@/components/layout/page';
import { Glyph } from '@/components/ui/glyph';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { COMMON_WORDS } from '@/constants/words/common';
import { SETTINGS_WORDS } from '@/constants/words/settings';

/** Lets the end of a tab's content scroll clear of the "+". */
export const CLEAR_OF_PLUS = 'pb-28';

interface TabPageProps extends PropsWithChildren {
	/** Off where the page has a button of its own that does the same. */
	readonly hasPlus?: boolean;
}

export function TabPage({ hasPlus = true, children }: TabPageProps): JSX.Element {
	return (
		<Page insets={{ bottom: 0 }}>
			{children}
			{hasPlus && (
				<Touchable
					aria-label={COMMON_WORDS.capture}
					onPress={() => router.navigate('/capture')}
					className="absolute right-4 bottom-4 size-16 items-center justify-center rounded-full bg-accent"
				>
					<Glyph icon={Plus} size={24} colour="accent-foreground" />
				</Touchable>
			)}
		</Page>
	);
}

interface TabTitleProps {
	readonly title: string;
	readonly line?: string;
}

export function TabTitle(props: TabTitleProps): JSX.Element {
	return (
		<View className="flex-row pt-4">
			<View className="flex-1">
				<PageTitle kind="page" {...props} />
			</View>
			<IconButton
				icon={Settings}
				label={SETTINGS_WORDS.title}
				onPress={() => router.navigate('/settings')}
				className="mt-2"
			/>
		</View>
	);
}
