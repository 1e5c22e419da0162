import type { JSX } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { classNames } from '@/utils/class-names';

interface SegmentsProps<Value extends string> {
	readonly label: string;
	readonly names: Readonly<Record<Value, string>>;
	readonly value: Value;
	readonly onChange: (value: Value) => void;
}

/** Unlike HeroUI's tabs, these wrap when the text is large. */
export function Segments<Value extends string>({
	label,
	names,
	value,
	onChange,
}: SegmentsProps<Value>): JSX.Element {
	return (
		<View
			role="tablist"
			aria-label={label}
			className="flex-row flex-wrap rounded-3xl bg-default"
		>
			{(Object.keys(names) as Value[]).map((option) => (
				<Touchable
					key={option}
					role="tab"
					aria-selected={option === value}
					onPress={() => onChange(option)}
					className="grow rounded-3xl p-1"
				>
					<View
						// Android drops a view with no background, and loses its radius when it gains one.
						collapsable={false}
						className={classNames(
							'grow items-center justify-center rounded-3xl px-3',
							option === value && 'bg-segment shadow-surface',
						)}
					>
						<AppText
							className={classNames(
								'font-medium text-sm',
								option !== value && 'text-muted',
							)}
						>
							{names[option]}
						</AppText>
					</View>
				</Touchable>
			))}
		</View>
	);
}
