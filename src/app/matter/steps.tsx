import type { JSX } from 'react';

import { RoutedMatter } from '@/components/matter/routed-matter';
import { AllSteps } from '@/components/step/all-steps';

export default function AllStepsRoute(): JSX.Element {
	return <RoutedMatter page={AllSteps} />;
}
