const MAX_NAMED_KEY_COUNT = 3;

export class StorageReadError extends Error {
  override name = 'StorageReadError';
}

export class StorageWriteError extends Error {
  override name = 'StorageWriteError';
}

/** Names the first keys of a batch, for an error message. */
export function formatKeys(keys: readonly string[]): string {
  const omittedCount = keys.length - MAX_NAMED_KEY_COUNT;
  const namedKeys = keys.slice(0, MAX_NAMED_KEY_COUNT).join(', ');
  return omittedCount > 0 ? `${namedKeys} and ${omittedCount} more keys` : namedKeys;
}
