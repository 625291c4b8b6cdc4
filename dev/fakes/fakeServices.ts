import type { Services } from '@/services/types';
import { createUnpairedWatchLink } from '@/services/unpairedWatchLink';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeKeepAwake, type FakeKeepAwake } from './fakeKeepAwake';
import { createFakeLocale, type FakeLocale } from './fakeLocale';
import { createFakeMotionSource, type FakeMotionSource } from './fakeMotionSource';
import { createFakeReportError, type FakeReportError } from './fakeReportError';
import { createFakeShare, type FakeShare } from './fakeShare';
import { createFakeSpeech, type FakeSpeech } from './fakeSpeech';
import { createFakeStorage, type FakeStorage } from './fakeStorage';

export interface FakeServices extends Services {
  motionSource: FakeMotionSource;
  storage: FakeStorage;
  appLifecycle: FakeAppLifecycle;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  locale: FakeLocale;
  speech: FakeSpeech;
  share: FakeShare;
  files: FakeFiles;
  reportError: FakeReportError;
}

/** `FakeServices` in which each member of `Overrides` keeps its own type. */
export type FakeServicesWith<Overrides> = Omit<FakeServices, keyof Overrides> & Required<Overrides>;

export function createFakeServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
): FakeServicesWith<Overrides>;
export function createFakeServices(overrides?: Partial<Services>): Services {
  return {
    motionSource: createFakeMotionSource(),
    storage: createFakeStorage(),
    watchLink: createUnpairedWatchLink(),
    appLifecycle: createFakeAppLifecycle(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    appearance: { setNativeAppearance: () => {} },
    locale: createFakeLocale(),
    speech: createFakeSpeech(),
    share: createFakeShare(),
    files: createFakeFiles(),
    reportError: createFakeReportError(),
    ...overrides,
  };
}
