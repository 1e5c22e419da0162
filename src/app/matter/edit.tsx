import type { JSX } from 'react';

import { MatterEditor } from '@/components/matter/matter-editor';
import { RoutedMatter } from '@/components/matter/routed-matter';

export default function MatterEditorRoute(): JSX.Element {
	return <RoutedMatter page={MatterEditor} />;
}
