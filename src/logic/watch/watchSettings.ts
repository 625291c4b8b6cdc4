import { FIRST_PLAYER_ID } from '../models/player';
import { FOLLOW_DEVICE, type Handedness, type Settings } from '../models/settings';
import type { SportId } from '../models/sport';

/** What the phone sends in every reply. */
export interface WatchPreferences extends Pick<Settings, 'unit' | 'language'> {
  playerId: string;
  handed: Handedness;
  utcOffsetMinutes: number;
}

/** What the watch keeps between launches, so that it can measure without the phone. */
export interface WatchSettings extends WatchPreferences {
  sportId: SportId;
  /** The phone's clock minus the watch's clock. */
  clockOffsetMs: number;
}

/** Returns the settings that are in effect until the phone's first reply. */
export function createDefaultWatchSettings(utcOffsetMinutes: number): WatchSettings {
  return {
    unit: 'kmh',
    language: FOLLOW_DEVICE,
    playerId: FIRST_PLAYER_ID,
    handed: 'right',
    utcOffsetMinutes,
    sportId: 'tennis',
    clockOffsetMs: 0,
  };
}
