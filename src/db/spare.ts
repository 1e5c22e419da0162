import AsyncStorage from '@react-native-async-storage/async-storage';

import { SPARE_KEY } from '@/db/keys';
import { writeNewValues } from '@/db/values';
import { succeeds } from '@/utils/async';

/** The copy of the root that stands in where the root is damaged. */
export class Spare {
	/** `text` is null where storage holds no spare, or it isn't known what it holds. */
	constructor(private text: string | null) {}

	/** Resolves to whether it now holds this text. */
	async update(text: string): Promise<boolean> {
		if (text === this.text) return true;
		const isWritten = await succeeds(
			this.text === null
				? writeNewValues([[SPARE_KEY, text]])
				: AsyncStorage.setItem(SPARE_KEY, text),
		);
		this.text = isWritten ? text : null;
		return isWritten;
	}

	remove(): Promise<void> {
		this.text = null;
		return AsyncStorage.removeItem(SPARE_KEY);
	}
}
