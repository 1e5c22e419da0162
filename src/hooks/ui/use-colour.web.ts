import type { Colour } from './use-colour';

/** Reading a variable's value would make the browser work out its styles in mid-render. */
export function useColour(colour: Colour): string {
	return `var(--${colour})`;
}
