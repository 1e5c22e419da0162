import { Platform } from 'react-native';

import { STORAGE_MODELS } from '../storage/platforms';

let mockStorage;

jest.mock('@react-native-async-storage/async-storage', () => ({
	clear: async () => mockStorage.clear(),
	getAllKeys: async () => mockStorage.keys(),
	getItem: async (key) => mockStorage.read([key])[0][1],
	multiGet: async (keys) => mockStorage.read(keys),
	setItem: async (key, value) => mockStorage.write([[key, value]]),
	multiSet: async (pairs) => mockStorage.write(pairs),
	removeItem: async (key) => mockStorage.remove([key]),
	multiRemove: async (keys) => mockStorage.remove(keys),
}));

/** The model behind AsyncStorage. Each test starts with an empty one, of the preset's phone. */
export const storage = () => mockStorage;

export function installStorage(platform = Platform.OS, disk = new Map()) {
	mockStorage = Object.assign(new STORAGE_MODELS[platform](), { disk });
	mockStorage.relaunch();
	return mockStorage;
}

export const storedText = () => [...mockStorage.disk].flat().join('\n');

beforeEach(() => {
	installStorage();
});
