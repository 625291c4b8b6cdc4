// One pure function for each entity whose shape differs between format versions 1 and 2.
import { FIRST_PLAYER_ID } from '@/logic/models/player';
import { getUtcOffsetMinutes, type TimeZone } from '@/logic/time/timeZones';

import type * as version1 from './version1';
import type * as version2 from './version2';

/** Version 1 has no UTC offsets, so the swing counts as made in `timeZone`. */
export function migrateSwing(swing: version1.Swing, timeZone: TimeZone): version2.Swing {
  return {
    ...swing,
    playerId: FIRST_PLAYER_ID,
    utcOffsetMinutes: getUtcOffsetMinutes(Date.parse(swing.startedAt), timeZone),
    samples: swing.samples.map(({ tMs, accelMs2, speedKmh }) => [tMs, accelMs2, speedKmh]),
    path: null,
    pathOmissionReason: null,
    tempo: null,
    set: null,
  };
}

export function migrateSummary(summary: version1.Summary, timeZone: TimeZone): version2.Summary {
  return {
    ...summary,
    playerId: FIRST_PLAYER_ID,
    utcOffsetMinutes: getUtcOffsetMinutes(summary.startedAtMs, timeZone),
  };
}

export function migrateSession(session: version1.Session): version2.Session {
  return { ...session, playerId: FIRST_PLAYER_ID };
}

export function migrateSettings({
  handed,
  goalsKmh,
  ...settings
}: version1.Settings): version2.Profile {
  return { settings, players: [{ id: FIRST_PLAYER_ID, handed, goalsKmh }] };
}

export function migrateOutboxRecord(
  { index, entry: { id, session, swing } }: version1.OutboxRecord,
  timeZone: TimeZone,
): version2.OutboxRecord {
  return {
    index,
    entry: { id, session: migrateSession(session), swing: swing && migrateSwing(swing, timeZone) },
  };
}

export function migrateBackupEntry(
  entry: version1.BackupEntry,
  timeZone: TimeZone,
): version2.BackupEntry {
  switch (entry.type) {
    case 'goals':
      return { type: 'profile', profile: migrateSettings({ goalsKmh: entry.goalsKmh }) };
    case 'session':
      return { ...entry, session: migrateSession(entry.session) };
    case 'swing':
      return { ...entry, swing: migrateSwing(entry.swing, timeZone) };
    case 'counts':
      return { ...entry, contestCount: 0 };
  }
}
