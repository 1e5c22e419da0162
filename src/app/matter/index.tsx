import type { JSX } from 'react';

import { MatterDetail } from '@/components/matter/matter-detail';
import { RoutedMatter } from '@/components/matter/routed-matter';

export default function MatterDetailRoute(): JSX.Element {
	return <RoutedMatter page={MatterDetail} />;
}
