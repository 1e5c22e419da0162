import { Redirect, useLocalSearchParams } from 'expo-router';
import type { JSX } from 'react';

import { StepSheet } from '@/components/step/step-sheet';
import { useLanguage } from '@/hooks/ui/use-language';
import { selectMatter } from '@/state/selectors';
import { useAppSelector } from '@/state/store';

export default function StepRoute(): JSX.Element {
	useLanguage();
	const { id } = useLocalSearchParams<{ id: string }>();
	const matter = useAppSelector((state) => selectMatter(state, id));
	if (matter?.status !== 'active')
		return <Redirect href={{ pathname: '/matter', params: { id } }} />;
	return <StepSheet key={id} matter={matter} />;
}
