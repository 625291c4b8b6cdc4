import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Observable } from '@/storage/repository';

/** Returns a store that holds `actions`, and the result of `getMirroredState` as `sources` change. */
export function createMirrorStore<Mirrored extends object, Actions extends object>(
  sources: readonly Observable<unknown>[],
  getMirroredState: () => Mirrored,
  actions: Actions,
): StoreApi<Mirrored & Actions> {
  function getState(): Mirrored & Actions {
    return { ...getMirroredState(), ...actions };
  }

  const store = createStore(getState);
  for (const source of sources) source.subscribe(() => store.setState(getState()));
  return store;
}
