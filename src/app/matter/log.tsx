import type { JSX } from 'react';

import { WholeLog } from '@/components/log/whole-log';
import { RoutedMatter } from '@/components/matter/routed-matter';

export default function WholeLogRoute(): JSX.Element {
	return <RoutedMatter page={WholeLog} />;
}
