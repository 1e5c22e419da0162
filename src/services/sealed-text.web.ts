import { base64 } from '@scure/base';
import type { AESSealedData } from 'expo-crypto';

/** In a browser, expo-crypto's own encoding builds a string one byte at a time. */
export async function toBase64(sealed: AESSealedData): Promise<string> {
	return base64.encode(await sealed.combined());
}
