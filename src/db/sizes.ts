// In characters, which take up to three bytes each.

/** Past this, the root's rows move out to volumes. */
export const ROOT_SIZE = 64 * 1024;

/** A volume's two pages together. A copy of them fits in the reserve's room. */
export const VOLUME_SIZE = 80 * 1024;

export const RESERVE_SIZE = 256 * 1024;
