import type { SportId } from './sport';

/** The `language` or `appearance` value that follows the device. */
export const FOLLOW_DEVICE = 'system';

export const SPEED_UNITS = ['kmh', 'mph'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export const HANDEDNESS_VALUES = ['left', 'right'] as const;
export type Handedness = (typeof HANDEDNESS_VALUES)[number];

export const APPEARANCE_VALUES = ['dark', 'light', FOLLOW_DEVICE] as const;

/** The preferences that all players share. */
export interface Settings {
  unit: SpeedUnit;
  /** A language tag, or `FOLLOW_DEVICE`. */
  language: string;
  /** The sport selected on Measure, which is also the one selected at launch. */
  defaultSport: SportId;
  onboardingDone: boolean;
  appearance: (typeof APPEARANCE_VALUES)[number];
  isHapticsEnabled: boolean;
  isSpeechEnabled: boolean;
}

export function createDefaultSettings(unit: SpeedUnit): Settings {
  return {
    unit,
    language: FOLLOW_DEVICE,
    defaultSport: 'tennis',
    onboardingDone: false,
    appearance: 'dark',
    isHapticsEnabled: true,
    isSpeechEnabled: false,
  };
}
