import { Switch } from 'heroui-native/switch';
import type { JSX } from 'react';
import { Platform, View } from 'react-native';
import { useCSSVariable } from 'uniwind';

import { ActionRow, type ActionRowProps } from '@/components/ui/rows';
import { classNames } from '@/utils/class-names';

const IS_BROWSER = Platform.OS === 'web';

interface SwitchRowProps extends Omit<ActionRowProps, 'onPress'> {
	readonly isOn: boolean;
	readonly onChange: (isOn: boolean) => void;
}

/** HeroUI's switch is too small a target, so the row is the control and the switch shows its state. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): JSX.Element {
	// The accent is dim in the dark, where a switch that is on must still look it.
	const [off, on, paper] = useCSSVariable([
		'--color-default',
		'--color-foreground',
		'--color-background',
	]) as [string, string, string];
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
