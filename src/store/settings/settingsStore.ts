import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/logic/models/settings';
import type { Repositories } from '@/storage/repositories';

import { createMirrorStore } from '../mirrorStore';

interface SettingsState {
  settings: Settings;
  /** Applies `patch` synchronously. Resolves to false if the first write fails. */
  updateSettings: (patch: Partial<Settings>) => Promise<boolean>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ profileRepository }: Repositories): SettingsStore {
  const { state, updateValue } = profileRepository;

  return createMirrorStore([state], () => ({ settings: state.getState().value.settings }), {
    updateSettings: (patch: Partial<Settings>) =>
      updateValue((profile) => ({ ...profile, settings: { ...profile.settings, ...patch } })),
  });
}
