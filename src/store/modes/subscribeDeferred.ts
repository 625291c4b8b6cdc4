import type { Observable } from '@/storage/repository';

/**
 * Calls `listener` in a microtask after each change of `sources`. Every listener of the session
 * controller has then handled a swing before that swing ends a set or a turn.
 */
export function subscribeDeferred(
  sources: readonly Observable<unknown>[],
  listener: () => void,
): void {
  for (const source of sources) source.subscribe(() => void Promise.resolve().then(listener));
}
