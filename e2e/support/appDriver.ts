import type { Page } from '@playwright/test';

import type { LanguageTag } from '@/i18n/languages';
import type { Settings } from '@/logic/models/settings';
import type { MotionSample } from '@/logic/motion/types';
import type { WatchError } from '@/logic/watch/linkState';
import type { LaunchConfig, LaunchSeed } from '@dev/browser/testBridge';
import type { DevOptions } from '@dev/environment/devOptions';
import type { TransportState } from '@dev/fakes/fakeWatchTransport';
import type { StrokeOptions } from '@dev/simulator/stroke';

const DEFAULT_DEV_OPTIONS: Partial<DevOptions> = {
  isAutoplayEnabled: false,
  isPanelVisible: false,
};

/** Longer than the app's transitions, some of which run in JavaScript and cannot be awaited. */
const TRANSITION_TIMEOUT_MS = 400;

export interface OpenAppOptions extends LaunchSeed, Omit<LaunchConfig, 'seed'> {
  url?: string;
}

interface LaunchControls {
  /** Seeds storage and resolves after launch. Onboarding is done unless `settings` says otherwise. */
  openApp: (options?: OpenAppOptions) => Promise<void>;
  /** Launches the app again on what it stored, with the current dev options. */
  reloadApp: () => Promise<void>;
  /** Navigates without a reload, and resolves after the transition. */
  openRoute: (url: string) => Promise<void>;
  /** A fixed delay, for a screenshot or for an assertion that nothing happens. */
  waitForTransition: () => Promise<void>;
  /** Resolves when the latest render is laid out. With reduced motion, that layout is final. */
  waitForLayout: () => Promise<void>;
  /** Keeps the screen as it is, and resolves when it is laid out in `language`. */
  setLanguage: (language: LanguageTag) => Promise<void>;
  setDevOptions: (patch: Partial<DevOptions>) => Promise<void>;
}

/** Each `play` function resolves when the motion ends. It only queues if no sensor is in use. */
interface FakeControls {
  /** `sportId` and `handedness` default to the app's settings. */
  playSwing: (options?: Partial<StrokeOptions>) => Promise<void>;
  playShake: () => Promise<void>;
  /** Resolves at once, while the samples still play. */
  queueSamples: (samples: MotionSample[]) => Promise<void>;
  /** Sends the app to the background and back. */
  interruptApp: () => Promise<void>;
  setWatchTransportState: (state: TransportState) => Promise<void>;
  setWatchWorkoutError: (error: WatchError) => Promise<void>;
  /** Resolves as soon as the swing is queued. */
  queueWatchSwing: (speedKmh?: number) => Promise<void>;
}

export type AppDriver = LaunchControls & FakeControls;

export interface AppFixtures {
  app: AppDriver;
  page: Page;
}

interface AppDriverOptions {
  page: Page;
  defaultSettings: Partial<Settings>;
  assertNoErrors: () => void;
}

/** A frame calls `onLayout`, which can render again, so this repeats until nothing has changed. */
function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    // Chromium can postpone an idle period until the next frame, which a still page never draws.
    const idleOptions = { timeout: 100 };
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['class', 'style'],
    });
    while (hasChanged) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve, idleOptions));
    }
    observer.disconnect();
  });
}

async function createLaunchControls({
  page,
  defaultSettings,
  assertNoErrors,
}: AppDriverOptions): Promise<LaunchControls> {
  let launchConfig: LaunchConfig = { devOptions: DEFAULT_DEV_OPTIONS };
  await page.exposeFunction('readLaunchConfig', () => launchConfig);

  async function waitForLaunch(): Promise<void> {
    // A bundle that fails to load fails the test here, instead of at its timeout.
    assertNoErrors();
    await page.waitForFunction(() => 'testBridge' in window);
  }

  function waitForTransition(): Promise<void> {
    return page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  }

  return {
    async openApp({ url = '/', settings, devOptions, isStorageInMemory, fontScale, ...seed } = {}) {
      launchConfig = {
        seed: { ...seed, settings: { onboardingDone: true, ...defaultSettings, ...settings } },
        devOptions: { ...DEFAULT_DEV_OPTIONS, ...devOptions },
        isStorageInMemory,
        fontScale,
      };
      await page.goto(url);
      await waitForLaunch();
      if (!isStorageInMemory) launchConfig.seed = undefined;
    },
    async reloadApp() {
      await page.reload();
      await waitForLaunch();
    },
    async openRoute(url) {
      await page.evaluate((routeUrl) => window.testBridge.openRoute(routeUrl), url);
      await waitForTransition();
    },
    waitForTransition,
    waitForLayout: () => waitForLayout(page),
    async setLanguage(language) {
      await page.evaluate((tag) => window.testBridge.setLanguage(tag), language);
      await waitForLayout(page);
    },
    async setDevOptions(patch) {
      launchConfig.devOptions = { ...launchConfig.devOptions, ...patch };
      await page.evaluate((options) => window.testBridge.setDevOptions(options), patch);
    },
  };
}

function createFakeControls(page: Page): FakeControls {
  async function waitForMotionEnd(): Promise<void> {
    await page.waitForFunction(() => !window.testBridge.isMotionPlaying());
  }

  return {
    async playSwing(options = {}) {
      await page.evaluate((strokeOptions) => window.testBridge.playSwing(strokeOptions), options);
      await waitForMotionEnd();
    },
    async playShake() {
      await page.evaluate(() => window.testBridge.playShake());
      await waitForMotionEnd();
    },
    queueSamples: (samples) =>
      page.evaluate((recording) => window.testBridge.playSamples(recording), samples),
    interruptApp: () => page.evaluate(() => window.testBridge.interruptApp()),
    setWatchTransportState: (state) =>
      page.evaluate((value) => window.testBridge.fakeWatch.setTransportState(value), state),
    setWatchWorkoutError: (error) =>
      page.evaluate((value) => window.testBridge.fakeWatch.setWorkoutError(value), error),
    queueWatchSwing: (speedKmh) =>
      page.evaluate((value) => window.testBridge.fakeWatch.playSwing(value), speedKmh),
  };
}

export async function createAppDriver(options: AppDriverOptions): Promise<AppDriver> {
  return { ...(await createLaunchControls(options)), ...createFakeControls(options.page) };
}
