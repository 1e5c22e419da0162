/** On a phone the navigator takes the back button and gesture, which stand for Escape. */
export function useEscape(_onEscape: () => void): void {}

/** On a phone the modal takes them. */
export function useOverlayEscape(_onEscape: () => void): void {}
