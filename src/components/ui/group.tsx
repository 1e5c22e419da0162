import { ListGroup } from 'heroui-native/list-group';
import { Separator } from 'heroui-native/separator';
import { Children, Fragment, isValidElement, type JSX, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { Heading } from '@/components/ui/app-text';
import { classNames } from '@/utils/class-names';

interface LabelledProps extends PropsWithChildren {
	readonly label: string;
}

export function Labelled({ label, children }: LabelledProps): JSX.Element {
	return (
		<View className="gap-2">
			<Heading kind="label" className="px-1">
				{label}
			</Heading>
			{children}
		</View>
	);
}

export function RowSeparator(): JSX.Element {
	return <Separator aria-hidden className="mx-4 h-px" />;
}

/** One card of rows, with a line between each and the next. */
export function RowCard({ className, children, ...props }: ViewProps): JSX.Element {
	return (
		<ListGroup className={classNames('p-0', className)} {...props}>
			{Children.toArray(children)
				.filter(isValidElement)
				.map((row, index) => (
					<Fragment key={row.key}>
						{index > 0 && <RowSeparator />}
						{row}
					</Fragment>
				))}
		</ListGroup>
	);
}
