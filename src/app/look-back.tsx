import type { JSX } from 'react';

import { LookBackPage } from '@/components/look-back/look-back-page';

export default function LookBackRoute(): JSX.Element {
	return <LookBackPage />;
}
