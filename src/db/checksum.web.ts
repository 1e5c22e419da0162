import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** A page that is closing never hears back from Web Crypto, and its last write would be lost. */
export async function sha256ForWriting(text: string): Promise<string> {
	return bytesToHex(sha256(utf8ToBytes(text)));
}
