import type { JSX, PropsWithChildren } from 'react';
import { View } from 'react-native';

import { TopBar } from '@/components/layout/page';
import { Heading } from '@/components/ui/app-text';

interface EditorBarProps extends PropsWithChildren {
	readonly title: string;
}

/** An editor is named in its top bar, which leaves the page to the person's words. */
export function EditorBar({ title, children }: EditorBarProps): JSX.Element {
	return (
		<TopBar>
			<Heading level={1} kind="label" className="flex-1 text-center">
				{title}
			</Heading>
			<View className="w-12">{children}</View>
		</TopBar>
	);
}
