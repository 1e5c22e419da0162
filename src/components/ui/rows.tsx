import { ListGroup } from 'heroui-native/list-group';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type JSX, type ReactNode, useId } from 'react';
import { Platform, type TextProps, View } from 'react-native';

import { Glyph } from '@/components/ui/glyph';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { classNames } from '@/utils/class-names';
import { isMirrored } from '@/utils/language';
import { fitToScript } from '@/utils/script';

const IS_BROWSER = Platform.OS === 'web';

interface InfoRowProps {
	readonly icon?: LucideIcon;
	readonly title: string;
	readonly line?: string;
	readonly trailing?: ReactNode;
	readonly isDanger?: boolean;
}

interface RowContentsProps extends InfoRowProps {
	readonly lineProps?: TextProps;
}

function RowContents({
	icon,
	title,
	line,
	lineProps,
	trailing,
	isDanger,
}: RowContentsProps): JSX.Element {
	// A name in another script still lines up with the rows around it.
	const side = isMirrored() ? 'web:text-right' : 'web:text-left';
	return (
		<>
			{icon && <Glyph icon={icon} colour={isDanger ? 'danger' : 'muted'} />}
			<ListGroup.ItemContent>
				<ListGroup.ItemTitle
					className={fitToScript(
						classNames('font-medium', side, isDanger && 'text-danger'),
						title,
					)}
				>
					{title}
				</ListGroup.ItemTitle>
				{line ? (
					<ListGroup.ItemDescription className={fitToScript(side, line)} {...lineProps}>
						{line}
					</ListGroup.ItemDescription>
				) : null}
			</ListGroup.ItemContent>
			{trailing}
		</>
	);
}

/** Not a `ListGroup.Item`, which takes the keyboard's focus even with nothing to do. */
export function InfoRow(props: InfoRowProps): JSX.Element {
	return (
		<View className="flex-row items-center gap-3 p-4">
			<RowContents {...props} />
		</View>
	);
}

export type ActionRowProps = InfoRowProps & TouchableProps;

/** Its name is its title alone. The line follows as a phone's hint, or a browser's description. */
export function ActionRow({
	icon,
	title,
	line,
	trailing,
	isDanger,
	...props
}: ActionRowProps): JSX.Element {
	const lineId = useId();
	const naming = IS_BROWSER
		? { 'aria-describedby': line ? lineId : undefined }
		: { 'aria-label': title, accessibilityHint: line };
	return (
		<Touchable as={ListGroup.Item} {...naming} {...props}>
			<RowContents
				icon={icon}
				title={title}
				line={line}
				lineProps={{ id: lineId, 'aria-hidden': IS_BROWSER }}
				trailing={trailing}
				isDanger={isDanger}
			/>
		</Touchable>
	);
}

export function LinkRow(props: ActionRowProps): JSX.Element {
	return <ActionRow trailing={<Glyph icon={ChevronRight} size={16} />} {...props} />;
}

interface RadioRowProps extends ActionRowProps {
	readonly isChosen: boolean;
}

export function RadioRow({ isChosen, ...props }: RadioRowProps): JSX.Element {
	const tick = isChosen && <Glyph icon={Check} colour="foreground" />;
	return <ActionRow role="radio" aria-checked={isChosen} trailing={tick} {...props} />;
}
