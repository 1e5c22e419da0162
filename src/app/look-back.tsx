import type { JSX } from 'react';

import { LookBackPage } from '@/components/look-back/look-back-page';
import { useLanguage } from '@/hooks/ui/use-language';

export default function LookBackRoute(): JSX.Element {
	useLanguage();
	return <LookBackPage />;
}
