import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { Touchable } from '@/components/ui/touchable';
import { COMMON_WORDS } from '@/constants/words/common';
import { classNames } from '@/utils/class-names';

export interface Tab {
	readonly name: string;
	readonly label: string;
	readonly icon: LucideIcon;
}

interface TabBarProps extends BottomTabBarProps {
	readonly tabs: readonly Tab[];
}

export function TabBar({ tabs, state, navigateToTab, insets }: TabBarProps): JSX.Element {
	return (
		<View
			role="navigation"
			aria-label={COMMON_WORDS.sections}
			className="items-center border-t border-border bg-surface"
			style={{ paddingBottom: insets.bottom }}
		>
			<View role="tablist" className="w-full max-w-90 flex-row">
				{state.routes.map((route, index) => {
					const tab = tabs.find(({ name }) => name === route.name);
					const isCurrent = index === state.index;
					return (
						tab && (
							<Touchable
								key={route.key}
								role="tab"
								aria-selected={isCurrent}
								onPress={() => navigateToTab(route.key)}
								className="flex-1 items-center rounded-2xl py-2"
							>
								<View
									collapsable={false}
									className={classNames(
										'size-10 items-center justify-center overflow-hidden rounded-full',
										isCurrent && 'bg-default',
									)}
								>
									<Glyph
										icon={tab.icon}
										colour={isCurrent ? 'foreground' : 'muted'}
									/>
								</View>
								<AppText
									kind="caption"
									maxFontSizeMultiplier={2}
									className={classNames(
										'font-medium',
										isCurrent && 'text-foreground',
									)}
								>
									{tab.label}
								</AppText>
							</Touchable>
						)
					);
				})}
			</View>
		</View>
	);
}
