import { Surface } from 'heroui-native/surface';
import type { JSX, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { MatterMark } from '@/components/matter/matter-colour';
import { Touchable } from '@/components/ui/touchable';
import { useOpenMatter } from '@/hooks/matter/use-open-matter';

interface MarginRowProps extends PropsWithChildren {
	readonly mark?: ReactNode;
}

/** Words with a small mark in the margin, level with their first line. */
export function MarginRow({ mark, children }: MarginRowProps): JSX.Element {
	return (
		<View className="flex-row gap-3">
			<View className="h-[1.25rem] w-4 items-center justify-center">{mark}</View>
			<View className="flex-1 gap-0.5">{children}</View>
		</View>
	);
}

interface MatterLinkProps extends PropsWithChildren {
	readonly matterId: string;
	readonly title: ReactNode;
}

/** A card that opens its matter. */
export function MatterLink({ matterId, title, children }: MatterLinkProps): JSX.Element {
	const open = useOpenMatter(matterId);
	return (
		<Surface className="p-0">
			<Touchable onPress={open} className="gap-2.5 p-4">
				<MarginRow mark={<MatterMark matterId={matterId} />}>{title}</MarginRow>
				{children}
			</Touchable>
		</Surface>
	);
}
