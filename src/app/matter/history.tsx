import type { JSX } from 'react';

import { WholeHistory } from '@/components/history/whole-history';
import { RoutedMatter } from '@/components/matter/routed-matter';

export default function WholeHistoryRoute(): JSX.Element {
	return <RoutedMatter page={WholeHistory} />;
}
