import type { ComponentProps, JSX } from 'react';

import { Overlay } from '@/components/ui/overlay';
import { Panel } from '@/components/ui/sheet';

/** Not a route, since what is chosen in it belongs to the page beneath. */
export function ChoiceSheet(props: ComponentProps<typeof Panel>): JSX.Element {
	return (
		<Overlay title={props.title} onClose={props.onClose}>
			<Panel {...props} />
		</Overlay>
	);
}
