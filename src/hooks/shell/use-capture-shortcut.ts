/** Only the installed web app has a shortcut on its icon. */
export function useCaptureShortcut(_isReady: boolean): void {}
