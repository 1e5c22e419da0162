import { createContext, type JSX, type PropsWithChildren, use, useState } from 'react';

import type { PickedFile } from '@/types/files';

interface FileHolder {
	readonly hold: (file: PickedFile) => void;
	/** Gives the file only once. */
	readonly take: () => PickedFile | null;
}

function createHolder(): FileHolder {
	let held: PickedFile | null = null;
	return {
		hold(file) {
			held = file;
		},
		take() {
			const file = held;
			held = null;
			return file;
		},
	};
}

const HolderContext = createContext(createHolder());

/** Carries a picked file to the page that follows, since a route's parameters can't. */
export function PickedFileProvider({ children }: PropsWithChildren): JSX.Element {
	const [holder] = useState(createHolder);
	return <HolderContext value={holder}>{children}</HolderContext>;
}

export function usePickedFile(): FileHolder {
	return use(HolderContext);
}
