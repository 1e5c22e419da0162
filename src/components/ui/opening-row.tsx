import { type ComponentProps, type JSX, type ReactNode, useState } from 'react';

import { LinkRow } from '@/components/ui/rows';

interface OpeningRowProps extends Omit<ComponentProps<typeof LinkRow>, 'onPress' | 'children'> {
	readonly children: (close: () => void) => ReactNode;
}

/** A row that opens a sheet or dialog, which starts afresh each time. */
export function OpeningRow({ children, ...row }: OpeningRowProps): JSX.Element {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<LinkRow {...row} onPress={() => setIsOpen(true)} />
			{isOpen && children(() => setIsOpen(false))}
		</>
	);
}
