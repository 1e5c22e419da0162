import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type JSX, type ReactNode, useId } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Glyph } from '@/components/ui/glyph';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { classNames } from '@/utils/class-names';

interface InfoRowProps {
	readonly icon?: LucideIcon;
	readonly title: string;
	readonly line?: string;
	readonly lineId?: string;
	readonly trailing?: ReactNode;
	readonly isDanger?: boolean;
}

export function InfoRow({
	icon,
	title,
	line,
	lineId,
	trailing,
	isDanger,
}: InfoRowProps): JSX.Element {
	return (
		<View className="flex-row items-center gap-3 p-4">
			{icon && <Glyph icon={icon} colour={isDanger ? 'danger' : 'muted'} />}
			<View className="flex-1">
				<AppText kind="strong" className={classNames(isDanger && 'text-danger')}>
					{title}
				</AppText>
				{line ? (
					<AppText id={lineId} kind="secondary">
						{line}
					</AppText>
				) : null}
			</View>
			{trailing}
		</View>
	);
}

type ActionRowProps = InfoRowProps & TouchableProps;

export function ActionRow({
	icon,
	title,
	line,
	trailing,
	isDanger,
	...props
}: ActionRowProps): JSX.Element {
	const lineId = useId();
	return (
		<Touchable
			aria-label={title}
			// A phone reads the hint, and a browser the description.
			accessibilityHint={line}
			aria-describedby={line ? lineId : undefined}
			{...props}
		>
			<InfoRow
				icon={icon}
				title={title}
				line={line}
				lineId={lineId}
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

/** The whole row is the switch, so the track is only a picture of its state. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): JSX.Element {
	const track = (
		<View
			className={classNames(
				'h-6 w-12 rounded-full p-0.5',
				isOn ? 'items-end bg-accent' : 'bg-muted',
			)}
		>
			<View className="h-5 w-7 rounded-full bg-accent-foreground" />
		</View>
	);
	return (
		<ActionRow
			role="switch"
			aria-checked={isOn}
			trailing={track}
			onPress={() => onChange(!isOn)}
			{...props}
		/>
	);
}
