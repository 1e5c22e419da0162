/** A phone runs one copy of the app, so the journal is always free. */
export async function claimJournal(_onWaiting: () => void): Promise<void> {}
