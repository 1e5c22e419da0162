import type { AESSealedData } from 'expo-crypto';

export function toBase64(sealed: AESSealedData): Promise<string> {
	return sealed.combined('base64');
}
