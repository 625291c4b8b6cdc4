import type { View } from 'react-native';

import type { DeviceLocale } from '@/logic/models/deviceLocale';
import type { Settings } from '@/logic/models/settings';
import type { MotionSample } from '@/logic/motion/types';
import type { TimeZone } from '@/logic/time/timeZones';

export type Unsubscribe = () => void;

/** Logs an error that the app has handled. Nothing leaves the device. */
export type ReportError = (error: unknown) => void;

export interface MotionSource {
  /** Resolves to true if the device has both an accelerometer and a gyroscope. */
  isAvailable: () => Promise<boolean>;
  onSample: (listener: (sample: MotionSample) => void) => Unsubscribe;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

/** `reachable` and `unreachable` can be stale, so they never gate sending or set the link status. */
export type WatchTransportStatus = 'notPaired' | 'reachable' | 'unreachable';

/** One end of a transport that can lose, duplicate, delay and reorder messages. */
export interface WatchLink {
  sendMessage: (message: string) => void;
  onMessage: (listener: (message: string) => void) => Unsubscribe;
  getStatus: () => WatchTransportStatus;
}

export interface AppLifecycle {
  /** Fires on `background`, and on iOS also on `inactive`. */
  onBackground: (listener: () => void) => Unsubscribe;
  onForeground: (listener: () => void) => Unsubscribe;
}

/** A step of a workout or a contest. `go` starts a set, and so also ends a rest. */
export type Cue = 'go' | 'setEnd' | 'sideChange' | 'finish';

export interface HapticsService {
  playSwingFeedback: () => void;
  playRecordFeedback: () => void;
  /** Vibrates for longer than a swing's feedback, in a different pattern for each cue. */
  playCue: (cue: Cue) => void;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. Locks are independent. */
  acquireWakeLock: () => () => void;
}

export interface AppearanceService {
  /** Applies `appearance` to the views that the system draws, such as pickers and text menus. */
  setNativeAppearance: (appearance: Settings['appearance']) => void;
}

export interface LocaleService {
  getDeviceLocale: () => DeviceLocale;
  getTimeZone: () => TimeZone;
  /** True if the device's region writes 99,1 for 99.1. */
  hasDecimalComma: () => boolean;
}

export interface SpeechVoice {
  identifier: string;
  languageTag: string;
}

export interface SpeechOptions {
  /** Waits for the current utterance instead of stopping it. */
  isQueued?: boolean;
}

export interface SpeechService {
  /** Resolves to a voice for `languageTag` that is known to run on the device, or to null. */
  findOfflineVoice: (languageTag: string) => Promise<SpeechVoice | null>;
  speakText: (text: string, voice: SpeechVoice, options?: SpeechOptions) => void;
}

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

/** A cancelled share resolves like a completed one. A failed share rejects. */
export interface ShareService {
  isAvailable: () => Promise<boolean>;
  /** Captures the laid-out `view` as a PNG of `size` and opens the share sheet with it. */
  shareViewImage: (view: View, size: ImageSize) => Promise<void>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}

export interface FileWriter {
  uri: string;
  /** Appends `text` as UTF-8. */
  appendText: (text: string) => Promise<void>;
  closeFile: () => Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Resolves to the next bytes of the file, or to null at its end. */
  readChunk: () => Promise<Uint8Array | null>;
  closeFile: () => Promise<void>;
}

export interface FileService {
  /** Creates `fileName` in the cache directory, and deletes the files that it created earlier. */
  createCacheFile: (fileName: string) => Promise<FileWriter>;
  /** Opens the document picker. Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes exports, picked copies and captured images. */
  deleteCachedFiles: () => Promise<void>;
}

/** Every device capability that the app uses. Each entry point passes its own set to `App`. */
export interface Services {
  motionSource: MotionSource;
  storage: KeyValueStorage;
  watchLink: WatchLink;
  appLifecycle: AppLifecycle;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  appearance: AppearanceService;
  locale: LocaleService;
  speech: SpeechService;
  share: ShareService;
  files: FileService;
  reportError: ReportError;
}
