import type { ComponentType, JSX } from 'react';

import { MissingPage } from '@/components/shell/missing-page';
import { useRoutedRow } from '@/hooks/shell/use-routed-row';
import { useLanguage } from '@/hooks/ui/use-language';
import { selectMatter } from '@/state/selectors';
import type { Matter } from '@/types/journal';

export interface MatterProps {
	readonly matter: Matter;
}

interface RoutedMatterProps {
	readonly page: ComponentType<MatterProps>;
}

/** Gives a page the matter that its route names, or says that there is none. */
export function RoutedMatter({ page: MatterPage }: RoutedMatterProps): JSX.Element {
	useLanguage();
	const matter = useRoutedRow(selectMatter);
	return matter ? <MatterPage key={matter.id} matter={matter} /> : <MissingPage />;
}
