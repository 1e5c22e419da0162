import type { LucideIcon } from 'lucide-react-native';
import { type JSX, type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';

import { AppText, Heading } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { announce } from '@/services/feedback';

interface QuietNoticeProps extends PropsWithChildren {
	readonly icon: LucideIcon;
	readonly title: string;
	readonly line: string;
	/** 1 where the notice is all that its screen holds. */
	readonly level?: 1 | 2;
	/** Screen readers speak it when it appears, as the outcome of something that the person did. */
	readonly isAnnounced?: boolean;
}

/** An empty list, or a screen with one thing to say. Its children are what to do next. */
export function QuietNotice({
	icon,
	title,
	line,
	level,
	isAnnounced,
	children,
}: QuietNoticeProps): JSX.Element {
	useEffect(() => {
		if (isAnnounced) announce(`${title}\n${line}`);
	}, [isAnnounced, title, line]);

	return (
		<View className="grow items-center justify-center gap-5 px-4 py-10">
			<View className="size-28 items-center justify-center rounded-full bg-default">
				<Glyph icon={icon} size={48} />
			</View>
			<View role={isAnnounced ? 'alert' : undefined} className="gap-1 self-stretch">
				<Heading level={level} kind="lead" className="text-center">
					{title}
				</Heading>
				<AppText className="text-center text-muted">{line}</AppText>
			</View>
			<View className="items-center gap-2 self-stretch">{children}</View>
		</View>
	);
}
