import { useState } from 'react';

/** What was typed for a matter's day and is not in an entry yet. */
export interface UnsavedNote {
	readonly text: string | undefined;
	readonly set: (text: string) => void;
	/** Forgets it, unless more was typed while it was being saved. */
	readonly markSaved: () => void;
}

/** Keeps one for each matter, so that changing the focus and coming back loses nothing. */
export function useUnsavedNotes(): (matterId: string) => UnsavedNote {
	const [notes, setNotes] = useState<Readonly<Record<string, string | undefined>>>({});

	return (id) => ({
		text: notes[id],
		set: (text) => setNotes((current) => ({ ...current, [id]: text })),
		markSaved: () =>
			setNotes((current) =>
				current[id] !== undefined && current[id] === notes[id]
					? { ...current, [id]: undefined }
					: current,
			),
	});
}
