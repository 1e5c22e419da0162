import maxBy from 'lodash/maxBy';
import {
	createContext,
	type JSX,
	type PropsWithChildren,
	use,
	useEffect,
	useLayoutEffect,
	useMemo,
	useState,
} from 'react';

import { announce } from '@/services/feedback';

const SHORTEST_MS = 2000;
const MS_PER_CHARACTER = 80;

interface Place {
	readonly rank: number;
}

interface Toaster {
	/** Replaces the current toast. Null only takes it away. */
	readonly show: (text: string | null) => void;
	/** Offers a place to draw the toast, and returns the way to withdraw it. */
	readonly addPlace: (place: Place) => () => void;
}

const ToasterContext = createContext<Toaster>({ show: () => {}, addPlace: () => () => {} });
const ShownContext = createContext<{ readonly text: string; readonly place?: Place } | null>(null);

export function ToastProvider({ children }: PropsWithChildren): JSX.Element {
	const [toast, setToast] = useState<{ readonly text: string } | null>(null);
	const [places, setPlaces] = useState<readonly Place[]>([]);
	const [toaster] = useState<Toaster>({
		show(text) {
			setToast(text === null ? null : { text });
			if (text !== null) announce(text);
		},
		addPlace(place) {
			setPlaces((current) => [place, ...current]);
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

	const shown = useMemo(
		() => toast && { ...toast, place: maxBy(places, 'rank') },
		[toast, places],
	);
	return (
		<ToasterContext value={toaster}>
			<ShownContext value={shown}>{children}</ShownContext>
		</ToasterContext>
	);
}

export function useShowToast(): Toaster['show'] {
	return use(ToasterContext).show;
}

export function useToastText(): string | undefined {
	return use(ShownContext)?.text;
}

/** Offers a place to draw the toast, and says whether it is the one of highest rank. */
export function useIsToastPlace(rank: number): boolean {
	const { addPlace } = use(ToasterContext);
	const place = useMemo(() => ({ rank }), [rank]);
	useLayoutEffect(() => addPlace(place), [addPlace, place]);
	return use(ShownContext)?.place === place;
}
