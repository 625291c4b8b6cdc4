export const PROFILE_KEY = 'settings';
export const CALIBRATION_KEY = 'calibration';
export const LINK_STATE_KEY = 'watchLink';
export const SELECTION_LOG_KEY = 'watchSelections';
export const DELIVERY_RECORD_KEY = 'watchDeliveries';

/** Followed by the swing's id. */
export const SWING_KEY_PREFIX = 'swing:';

/** Each is followed by a page number. */
export const SWING_INDEX_KEY_PREFIX = 'swingIndex:';
export const SESSIONS_KEY_PREFIX = 'sessions:';
export const CONTESTS_KEY_PREFIX = 'contests:';

/** In the watch's storage. */
export const WATCH_SETTINGS_KEY = 'watchSettings';

/** In the watch's storage, followed by the entry's id. */
export const OUTBOX_KEY_PREFIX = 'outbox:';

/** Written and removed at once, which makes iOS write its manifest. */
export const MANIFEST_FLUSH_KEY = 'manifestFlush';

export function getSwingKey(swingId: string): string {
  return SWING_KEY_PREFIX + swingId;
}

/** True for the keys that have a prefix, whose number is unbounded. */
export function isCollectionKey(key: string): boolean {
  return key.includes(':');
}

/** False for the optional values, whose absence is normal even after a read error. */
export function isRequiredKey(key: string): boolean {
  return key === PROFILE_KEY || isCollectionKey(key);
}

/** Returns what follows `prefix` in each of the `keys` that start with it. */
export function getKeySuffixes(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
