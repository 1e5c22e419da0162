import { useLocalSearchParams } from 'expo-router';
import type { JSX } from 'react';

import { ReadableCopyPage } from '@/components/copy/readable-copy-page';
import { RoutedMatter } from '@/components/matter/routed-matter';
import { useLanguage } from '@/hooks/ui/use-language';

export default function ReadableCopyRoute(): JSX.Element {
	useLanguage();
	const { id } = useLocalSearchParams<{ id?: string }>();
	return id === undefined ? <ReadableCopyPage /> : <RoutedMatter page={ReadableCopyPage} />;
}
