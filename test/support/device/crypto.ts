// expo-crypto's own JavaScript runs, over its browser implementation and Node's Web Crypto.
jest.mock('../../../node_modules/expo-crypto/build/aes/ExpoCryptoAES', () =>
	jest.requireActual('../../../node_modules/expo-crypto/build/aes/ExpoCryptoAES.web'),
);

jest.mock('../../../node_modules/expo-crypto/build/ExpoCrypto', () => {
	const { createHash, randomFillSync, randomUUID } = jest.requireActual('node:crypto');
	return {
		randomUUID: () => mockIds.next?.() ?? randomUUID(),
		getRandomValues: randomFillSync,
		digestStringAsync: async (algorithm, text, { encoding }) =>
			createHash(algorithm).update(text).digest(encoding),
	};
});

const mockIds = { next: null };

/** Makes ids count up from here, so that two runs of one command write the same rows. */
export function countIdsFrom(first) {
	let count = first;
	mockIds.next = () => `00000000-0000-4000-8000-${String(count++).padStart(12, '0')}`;
}

beforeEach(() => {
	mockIds.next = null;
});
