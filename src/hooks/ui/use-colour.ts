import { useCSSVariable } from 'uniwind';

export type Colour =
	'foreground' | 'muted' | 'danger' | 'accent-foreground' | 'background' | `matter-${string}`;

/** A theme colour, for the props that can't take a class. */
export function useColour(colour: Colour): string {
	return String(useCSSVariable(`--${colour}`));
}
