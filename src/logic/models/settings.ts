import { z } from 'zod';

import { sportIdSchema } from './sport';

/** The `language` or `appearance` value that follows the device. */
export const FOLLOW_DEVICE = 'system';

export const SPEED_UNITS = ['kmh', 'mph'] as const;
export const HANDEDNESS_VALUES = ['left', 'right'] as const;

export const settingsSchema = z.object({
  unit: z.enum(['kmh', 'mph']),
  /** A language tag, or `FOLLOW_DEVICE`. */
  language: z.string(),
  handed: z.enum(['left', 'right']),
  /** The sport selected on Measure, which is also the one selected at launch. */
  defaultSport: sportIdSchema,
  onboardingDone: z.boolean(),
  appearance: z.enum(['dark', 'light', FOLLOW_DEVICE]),
  isHapticsEnabled: z.boolean(),
  isSpeechEnabled: z.boolean(),
  /** Unrounded, so that a goal entered in mph converts back exactly. */
  goalsKmh: z.partialRecord(sportIdSchema, z.number().positive()),
});
export type Settings = z.infer<typeof settingsSchema>;

export type SpeedUnit = Settings['unit'];
export type Handedness = Settings['handed'];

export function createDefaultSettings(unit: SpeedUnit): Settings {
  return {
    unit,
    language: FOLLOW_DEVICE,
    handed: 'right',
    defaultSport: 'tennis',
    onboardingDone: false,
    appearance: 'dark',
    isHapticsEnabled: true,
    isSpeechEnabled: false,
    goalsKmh: {},
  };
}
