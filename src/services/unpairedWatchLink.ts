import type { WatchLink } from './types';

/** The app has no native watch bridge, so this link has no peer and delivers nothing. */
export function createUnpairedWatchLink(): WatchLink {
  return {
    sendMessage: () => {},
    onMessage: () => () => {},
    getStatus: () => 'notPaired',
  };
}
