import type { LucideIcon } from 'lucide-react-native';
import { type JSX, useId } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { Touchable } from '@/components/ui/touchable';
import { classNames } from '@/utils/class-names';
import { longestWordInEms } from '@/utils/script';

const IS_BROWSER = Platform.OS === 'web';

/** Past this, four names don't fit side by side. A browser's rem grows with its text, a phone's doesn't. */
const LARGE_TEXT = 1.2;
/** A little over the name's size, so that a long word widens its tile instead of breaking. */
const ROOM_PER_EM = 13.8;

interface ActionTileProps {
	readonly icon: LucideIcon;
	readonly name: string;
	readonly line?: string;
	readonly onPress: () => void;
}

/** The line is no part of its name. It follows as a phone's hint, or a browser's description. */
export function ActionTile({ icon, name, line, onPress }: ActionTileProps): JSX.Element {
	const lineId = useId();
	const { fontScale } = useWindowDimensions();
	const naming = IS_BROWSER
		? { 'aria-describedby': line ? lineId : undefined }
		: { 'aria-label': name, accessibilityHint: line };

	return (
		<Touchable
			{...naming}
			onPress={onPress}
			className={classNames(
				'grow items-center rounded-2xl px-0.5 py-1',
				fontScale > LARGE_TEXT ? 'basis-1/2' : 'basis-[3.75rem]',
			)}
			style={{ minWidth: Math.max(48, longestWordInEms(name) * ROOM_PER_EM * fontScale) }}
		>
			<View className="mb-2 size-12 items-center justify-center rounded-full bg-surface shadow-surface">
				<Glyph icon={icon} colour="foreground" />
			</View>
			<AppText className="text-center font-medium text-[0.8125rem] leading-[1.125rem]">
				{name}
			</AppText>
			{line ? (
				<AppText
					id={lineId}
					aria-hidden={IS_BROWSER}
					kind="caption"
					className="text-center"
				>
					{line}
				</AppText>
			) : null}
		</Touchable>
	);
}
