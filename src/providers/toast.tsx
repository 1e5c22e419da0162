import {
	createContext,
	type JSX,
	type PropsWithChildren,
	use,
	useEffect,
	useMemo,
	useState,
} from 'react';

import { announce } from '@/services/feedback';

const SHORTEST_MS = 2000;
const MS_PER_CHARACTER = 80;

interface Toaster {
	/** Replaces the current toast. Null only takes it away. */
	readonly show: (text: string | null) => void;
	/** Offers a place to draw the toast, and returns the way to withdraw it. */
	readonly addPlace: (place: number) => () => void;
}

const ToasterContext = createContext<Toaster>({ show: () => {}, addPlace: () => () => {} });
const ShownContext = createContext<{ readonly text: string; readonly place: number } | null>(null);

let placesMade = 0;

export function ToastProvider({ children }: PropsWithChildren): JSX.Element {
	const [toast, setToast] = useState<{ readonly text: string } | null>(null);
	const [places, setPlaces] = useState<readonly number[]>([]);
	const [toaster] = useState<Toaster>({
		show(text) {
			setToast(text === null ? null : { text });
			if (text !== null) announce(text);
		},
		addPlace(place) {
			setPlaces((current) => [...current, place]);
			return () => setPlaces((current) => current.filter((other) => other !== place));
		},
	});

	useEffect(() => {
		if (!toast) return undefined;
		const timer = setTimeout(
			() => setToast(null),
			SHORTEST_MS + toast.text.length * MS_PER_CHARACTER,
		);
		return () => clearTimeout(timer);
	}, [toast]);

	const shown = useMemo(() => toast && { ...toast, place: Math.max(...places) }, [toast, places]);
	return (
		<ToasterContext value={toaster}>
			<ShownContext value={shown}>{children}</ShownContext>
		</ToasterContext>
	);
}

export function useShowToast(): Toaster['show'] {
	return use(ToasterContext).show;
}

/** The toast's text, for the screen or overlay that opened last, which is the one on top. */
export function useShownToast(): string | null {
	const { addPlace } = use(ToasterContext);
	const shown = use(ShownContext);
	const [place] = useState(() => ++placesMade);
	useEffect(() => addPlace(place), [addPlace, place]);
	return shown?.place === place ? shown.text : null;
}
