import { ListGroup } from 'heroui-native/list-group';
import { Switch } from 'heroui-native/switch';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type JSX, type ReactNode, useId } from 'react';
import { Platform, type TextProps, View } from 'react-native';

import { Glyph } from '@/components/ui/glyph';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { useColour } from '@/hooks/ui/use-colour';
import { classNames } from '@/utils/class-names';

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
	return (
		<>
			{icon && <Glyph icon={icon} colour={isDanger ? 'danger' : 'muted'} />}
			<ListGroup.ItemContent>
				<ListGroup.ItemTitle className={classNames(isDanger && 'text-danger')}>
					{title}
				</ListGroup.ItemTitle>
				{line ? (
					<ListGroup.ItemDescription {...lineProps}>{line}</ListGroup.ItemDescription>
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

type ActionRowProps = InfoRowProps & TouchableProps;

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

interface SwitchRowProps extends Omit<ActionRowProps, 'onPress'> {
	readonly isOn: boolean;
	readonly onChange: (isOn: boolean) => void;
}

/** HeroUI's switch is too small a target, so the row is the control and the switch shows its state. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): JSX.Element {
	// The accent is dim in the dark, where a switch that is on must still look it.
	const [off, on, paper] = [
		useColour('default'),
		useColour('foreground'),
		useColour('background'),
	];
	const state = (
		<View
			aria-hidden
			pointerEvents="none"
			// The pale track has too little contrast to be found without an edge.
			className={classNames(
				'rounded-full border',
				isOn ? 'border-transparent' : 'border-muted/75',
			)}
		>
			<Switch
				isSelected={isOn}
				role="none"
				tabIndex={-1}
				animation={{ backgroundColor: { value: [off, on] } }}
			>
				{/* HeroUI slides the thumb by `start`, which means nothing to a browser. */}
				<Switch.Thumb
					isAnimatedStyleActive={!IS_BROWSER}
					animation={{ backgroundColor: { value: ['white', paper] } }}
					className={
						isOn
							? 'web:end-0.5 web:bg-background'
							: 'web:start-0.5 web:bg-white web:dark:bg-muted'
					}
				/>
			</Switch>
		</View>
	);
	return (
		<ActionRow
			role="switch"
			aria-checked={isOn}
			trailing={state}
			onPress={() => onChange(!isOn)}
			{...props}
		/>
	);
}
