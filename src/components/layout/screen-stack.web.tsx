import {
	createStandardRouterNavigator,
	type NavigatorContentProps,
	StackRouter,
} from 'expo-router';
import type { JSX } from 'react';

import { Scenes } from '@/components/layout/scenes';
import type { ScreenStackProps } from '@/components/layout/screen-stack';

type StackedScenesProps = NavigatorContentProps<object, Record<string, never>, ScreenStackProps>;

function StackedScenes({ state, descriptors, sheets }: StackedScenesProps): JSX.Element {
	return <Scenes state={state} descriptors={descriptors} seeThrough={sheets} />;
}

export const ScreenStack = createStandardRouterNavigator(StackedScenes, StackRouter);
