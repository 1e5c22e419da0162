import type { LucideIcon } from 'lucide-react-native';
import { type JSX, type PropsWithChildren, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Heading } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { announce } from '@/services/feedback';
import { classNames } from '@/utils/class-names';

/** In a shorter window, a full-size picture would push the words under a list's "+". */
const ROOMY_HEIGHT = 700;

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
	const hasRoom = useWindowDimensions().height >= ROOMY_HEIGHT;
	useEffect(() => {
		if (isAnnounced) announce(`${title}\n${line}`);
	}, [isAnnounced, title, line]);

	return (
		<View
			className={classNames(
				'grow items-center justify-center px-4',
				hasRoom ? 'gap-5 py-10' : 'gap-3 py-2',
			)}
		>
			<View
				className={classNames(
					'items-center justify-center rounded-full bg-default',
					hasRoom ? 'size-28' : 'size-14',
				)}
			>
				<Glyph icon={icon} size={hasRoom ? 48 : 28} />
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
