import type { LanguageTag } from '@/i18n/languages';
import type { MotionSample } from '@/logic/motion/types';
import type { DevOptions } from '@dev/environment/devOptions';
import type { StrokeOptions } from '@dev/simulator/stroke';
import type { StorageSeed } from '@dev/testing/seedStorage';
import type { FakeWatch } from '@dev/watch/fakeWatch';

export interface LaunchSeed extends StorageSeed {
  /** Adds a demo history with this many swings. */
  demoSwingCount?: number;
  /** Adds a demo squad with this many players after the first one. */
  demoPlayerCount?: number;
}

/** What the dev entry applies before it renders the app. */
export interface LaunchConfig {
  seed?: LaunchSeed;
  /** For seeds that exceed the 5 MB of localStorage. A reload discards the data. */
  isStorageInMemory?: boolean;
  devOptions?: Partial<DevOptions>;
  /** The system text size. 2 is 200 %. */
  fontScale?: number;
}

/** The functions that a browser test calls inside the page. */
interface TestBridge {
  openRoute: (url: string) => void;
  setLanguage: (language: LanguageTag) => void;
  setDevOptions: (patch: Partial<DevOptions>) => void;
  /** `sportId` and `handedness` default to the app's settings. */
  playSwing: (options: Partial<StrokeOptions>) => void;
  playShake: () => void;
  playSamples: (samples: MotionSample[]) => void;
  /** False once the queued motion has been delivered, and while the app reads no sensors. */
  isMotionPlaying: () => boolean;
  interruptApp: () => void;
  fakeWatch: FakeWatch;
}

declare global {
  interface Window {
    /** Defined by the Playwright fixture before the page loads. */
    readLaunchConfig?: () => Promise<LaunchConfig>;
    /** Defined by the dev entry once the app has launched. */
    testBridge: TestBridge;
  }
}
