import type { StoreApi } from 'zustand/vanilla';

import type { Session, SessionEndState } from '@/logic/models/session';
import type { WatchError } from '@/logic/watch/linkState';
import type { PhoneMessage, WatchMessage } from '@/logic/watch/messages';
import type { SportSelection } from '@/logic/watch/sportSelection';
import type { WatchSettings } from '@/storage/watchSettingsRepository';
import type { LiveSpeedStore } from '@/store/liveSpeed/liveSpeedStore';
import type { startSwingCapture } from '@/store/measurement/swingCapture';
import type { LinkEndpoint } from '@/store/watch/linkEndpoint';

import type { Outbox } from './outbox';
import type { WatchServices } from './watchServices';

/** What the watch face shows, apart from the live speed. */
export interface FaceState {
  settings: WatchSettings;
  /** The running session, or the latest one since launch. */
  session: Session | null;
  /** The max speed of the last swing of `session`. */
  lastSpeedKmh: number | null;
  /** Set by a blocked Start, and cleared when its cause is gone. */
  error: WatchError;
  /** True from a discarded stroke until the next swing or the end of the session. */
  isLastStrokeRejected: boolean;
  isPhoneConnected: boolean;
  queuedSwingCount: number;
}

export type EndSession = (state: SessionEndState) => void;

export interface ControllerContext {
  readonly services: WatchServices;
  readonly startCapture: typeof startSwingCapture;
  readonly endpoint: LinkEndpoint<WatchMessage, PhoneMessage>;
  readonly outbox: Outbox;
  readonly faceStore: StoreApi<FaceState>;
  readonly liveSpeedStore: LiveSpeedStore;
  sportSelectedAtMs: number;
  executedCommandId: string | null;
  /** Null unless a session is running. */
  endSession: EndSession | null;
}

export function getPhoneTimeMs({ services, faceStore }: ControllerContext): number {
  return services.getTimeMs() + faceStore.getState().settings.clockOffsetMs;
}

export function getSportSelection({
  faceStore,
  sportSelectedAtMs,
}: ControllerContext): SportSelection {
  return { sportId: faceStore.getState().settings.sportId, selectedAtMs: sportSelectedAtMs };
}

export function updateSettings(
  { faceStore }: ControllerContext,
  patch: Partial<WatchSettings>,
): void {
  faceStore.setState(({ settings }) => ({ settings: { ...settings, ...patch } }));
}
