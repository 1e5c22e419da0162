import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { JSX, PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Page } from '@/components/layout/page';
import { PageTitle } from '@/components/layout/page-title';
import { AppText } from '@/components/ui/app-text';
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
		<Page insets={{ bottom: 0 }} toastClassName={hasPlus ? 'pe-24' : undefined}>
			{children}
			{hasPlus && <PlusButton className="absolute inset-e-4 bottom-4 size-16" />}
		</Page>
	);
}

const BUTTON_WIDTHS = { gear: 48, withWord: 128, withPlus: 148 };

interface TabTitleProps extends PropsWithChildren {
	readonly title: string;
	readonly line?: string;
	/** For a page whose controls and words a floating "+" would cover. */
	readonly hasPlus?: boolean;
}

/** Its children are more buttons. Where they don't all fit beside the title, they go above it. */
export function TabTitle({ title, line, hasPlus, children }: TabTitleProps): JSX.Element {
	const others = children ? BUTTON_WIDTHS.withWord : BUTTON_WIDTHS.gear;
	return (
		<View className="pt-4">
			<View className="flex-row flex-wrap-reverse items-center">
				<PageTitle
					kind="page"
					title={title}
					beside={hasPlus ? BUTTON_WIDTHS.withPlus : others}
				/>
				<View className="ms-auto flex-row">
					{children}
					<IconButton
						icon={Settings}
						label={SETTINGS_WORDS.title}
						onPress={() => router.navigate('/settings')}
					/>
					{hasPlus && <PlusButton className="ms-1 size-12" />}
				</View>
			</View>
			{line ? <AppText className="px-1 text-muted">{line}</AppText> : null}
		</View>
	);
}
