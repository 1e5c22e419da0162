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
import { classNames } from '@/utils/class-names';

/** Lets the end of a tab's content scroll clear of the "+". */
export const CLEAR_OF_PLUS = 'pb-28';

interface PlusButtonProps {
	readonly className: string;
}

function PlusButton({ className }: PlusButtonProps): JSX.Element {
	return (
		<Touchable
			aria-label={COMMON_WORDS.capture}
			onPress={() => router.navigate('/capture')}
			className={classNames('items-center justify-center rounded-full bg-accent', className)}
		>
			<Glyph icon={Plus} size={24} colour="accent-foreground" />
		</Touchable>
	);
}

interface TabPageProps extends PropsWithChildren {
	/** Off where the page has a button of its own that does the same. */
	readonly hasPlus?: boolean;
}

export function TabPage({ hasPlus = true, children }: TabPageProps): JSX.Element {
	return (
		<Page insets={{ bottom: 0 }} toastClassName={hasPlus ? 'items-start pr-24' : undefined}>
			{children}
			{hasPlus && <PlusButton className="absolute right-4 bottom-4 size-16" />}
		</Page>
	);
}

interface TabTitleProps {
	readonly title: string;
	readonly line?: string;
	/** For a page whose controls and words a floating "+" would cover. */
	readonly hasPlus?: boolean;
}

export function TabTitle({ hasPlus, ...props }: TabTitleProps): JSX.Element {
	return (
		<View className="flex-row pt-4">
			<View className="flex-1">
				<PageTitle kind="page" {...props} />
			</View>
			{hasPlus && <PlusButton className="mt-2 mr-1 size-12" />}
			<IconButton
				icon={Settings}
				label={SETTINGS_WORDS.title}
				onPress={() => router.navigate('/settings')}
				className="mt-2"
			/>
		</View>
	);
}
