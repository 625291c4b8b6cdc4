import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';
import type { Services } from '@/services/types';
import { createFakeServices, type FakeServicesWith } from '@dev/fakes/fakeServices';

import { seedStorage, type StorageSeed } from './seedStorage';

interface RenderAppOptions<Overrides> extends StorageSeed {
  url?: string;
  /** Replaces members of `createFakeServices()`. */
  services?: Overrides;
}

/** Advances Jest's fake timers, and applies the promises and renders that result. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Seeds storage, renders the real routes on Jest's fake timers, and resolves after launch.
 * Onboarding is done unless `settings` says otherwise.
 */
export function renderApp<Overrides extends Partial<Services> = object>(
  options?: RenderAppOptions<Overrides>,
): Promise<{ services: FakeServicesWith<Overrides> }>;
export async function renderApp({
  url = '/',
  services: overrides,
  settings,
  ...seed
}: RenderAppOptions<Partial<Services>> = {}): Promise<{ services: Services }> {
  const services = createFakeServices(overrides);
  await seedStorage(
    services.storage,
    { ...seed, settings: { onboardingDone: true, ...settings } },
    services.locale,
  );

  renderRouter('app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);

  return { services };
}
