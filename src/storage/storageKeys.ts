export const SETTINGS_KEY = 'settings';
export const CALIBRATION_KEY = 'calibration';
export const LINK_STATE_KEY = 'watchLink';
export const DELIVERY_RECORD_KEY = 'watchDeliveries';

/** Followed by the swing's id. */
export const SWING_KEY_PREFIX = 'swing:';

/** Each is followed by a page number. */
export const SWING_INDEX_KEY_PREFIX = 'swingIndex:';
export const SESSIONS_KEY_PREFIX = 'sessions:';

/** In the watch's storage. */
export const WATCH_SETTINGS_KEY = 'watchSettings';

/** In the watch's storage, followed by the entry's id. */
export const OUTBOX_KEY_PREFIX = 'outbox:';

export function getSwingKey(swingId: string): string {
  return SWING_KEY_PREFIX + swingId;
}

/** Returns what follows `prefix` in each of the `keys` that start with it. */
export function getKeySuffixes(keys: readonly string[], prefix: string): string[] {
  // Launch passes every stored key, and on Hermes a loop is faster than `filter` and `map`.
  const suffixes: string[] = [];
  for (const key of keys) {
    if (key.startsWith(prefix)) suffixes.push(key.slice(prefix.length));
  }
  return suffixes;
}
