import type { Session } from '@/logic/models/session';
import type { LinkState } from '@/logic/watch/linkState';
import type { PhoneMessage, WatchMessage } from '@/logic/watch/messages';
import type { WatchLink } from '@/services/types';
import type { ValueRepository } from '@/storage/valueRepository';

import type { LinkEndpoint } from './linkEndpoint';
import type { RemoteControl } from './remoteControl';
import type { SwingInbox, SwingInboxDependencies } from './swingInbox';
import type { LiveSpeedStore } from '../liveSpeed/liveSpeedStore';
import type { SettingsStore } from '../settings/settingsStore';

/** What the phone knows about the watch. */
export interface WatchSnapshot extends LinkState {
  /** The watch's running or latest session. It stays `measuring` while the link is down. */
  session: Session | null;
}

export interface WatchStoreDependencies extends SwingInboxDependencies {
  watchLink: WatchLink;
  settingsStore: SettingsStore;
  liveSpeedStore: LiveSpeedStore;
}

export interface WatchContext extends WatchStoreDependencies {
  endpoint: LinkEndpoint<PhoneMessage, WatchMessage>;
  inbox: SwingInbox;
  remoteControl: RemoteControl;
  linkStateRepository: ValueRepository<LinkState>;
  getSnapshot: () => WatchSnapshot;
  updateSnapshot: (patch: Partial<WatchSnapshot>) => void;
}
