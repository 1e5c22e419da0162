import type { ComponentProps, JSX } from 'react';

import { Page, PageBody } from '@/components/layout/page';
import { QuietNotice } from '@/components/ui/quiet-notice';

export function NoticePage(props: ComponentProps<typeof QuietNotice>): JSX.Element {
	return (
		<Page>
			<PageBody>
				<QuietNotice level={1} {...props} />
			</PageBody>
		</Page>
	);
}
