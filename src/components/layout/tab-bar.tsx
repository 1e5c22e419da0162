import type { LucideIcon } from 'lucide-react-native';
import { type JSX, memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { Touchable } from '@/components/ui/touchable';
import { COMMON_WORDS } from '@/constants/words/common';
import { useSteadyHandler } from '@/hooks/ui/use-steady-handler';
import { classNames } from '@/utils/class-names';

export interface Tab {
	/** Its route's name. */
	readonly name: string;
	readonly label: string;
	readonly icon: LucideIcon;
}

interface TabButtonProps extends Tab {
	readonly isCurrent: boolean;
	readonly onChoose: (name: string) => void;
}

const TabButton = memo(function TabButton({
	name,
	label,
	icon,
	isCurrent,
	onChoose,
}: TabButtonProps): JSX.Element {
	return (
		<Touchable
			role="tab"
			aria-selected={isCurrent}
			onPress={() => onChoose(name)}
			className="flex-1 items-center rounded-2xl py-2"
		>
			<View
				collapsable={false}
				className={classNames(
					'size-10 items-center justify-center overflow-hidden rounded-full',
					isCurrent && 'bg-default',
				)}
			>
				<Glyph icon={icon} colour={isCurrent ? 'foreground' : 'muted'} />
			</View>
			<AppText
				kind="caption"
				maxFontSizeMultiplier={2}
				className={classNames('font-medium', isCurrent && 'text-foreground')}
			>
				{label}
			</AppText>
		</Touchable>
	);
});

export interface TabsProps {
	readonly tabs: readonly Tab[];
}

interface TabBarProps extends TabsProps, Pick<TabButtonProps, 'onChoose'> {
	readonly current: string | undefined;
}

export function TabBar({ tabs, current, onChoose }: TabBarProps): JSX.Element {
	const handleChoose = useSteadyHandler(onChoose);

	return (
		<View
			role="navigation"
			aria-label={COMMON_WORDS.sections}
			className="items-center border-t border-border bg-surface"
			style={{ paddingBottom: useSafeAreaInsets().bottom }}
		>
			<View role="tablist" className="w-full max-w-90 flex-row">
				{tabs.map((tab) => (
					<TabButton
						key={tab.name}
						{...tab}
						isCurrent={tab.name === current}
						onChoose={handleChoose}
					/>
				))}
			</View>
		</View>
	);
}
