import path from 'node:path';

import type { MotionSample } from '@/logic/motion/types';

import type { EntryOf, ManifestEntry, ReferenceSwing } from './manifest';
import { parseNumericCsv } from '../recordings/numericCsv';
import { parseFile, readRecording } from '../recordings/recordingFiles';

const REFERENCE_COLUMNS = ['t', 'qw', 'qx', 'qy', 'qz', 'movement'] as const;
const POSITION_COLUMNS = ['t', 'x', 'y', 'z'] as const;

/** The optically tracked rotation from the device frame to the world frame. */
export type ReferenceRow = Record<(typeof REFERENCE_COLUMNS)[number], number>;

/** The optically tracked position of the device, in m, with z up. */
export type PositionRow = Record<(typeof POSITION_COLUMNS)[number], number>;

export type Recording<Category extends ManifestEntry['category']> = Omit<
  EntryOf<Category>,
  'category' | 'directory'
> & { samples: MotionSample[] };

export interface OrientationRecording {
  samples: MotionSample[];
  referenceRows: ReferenceRow[];
}

/** A swing recording that was derived from optical motion capture. */
export interface OpticalRecording extends Recording<'swing'> {
  positionRows: PositionRow[];
  referenceSwings: ReferenceSwing[];
}

export function loadRecording<Entry extends ManifestEntry>(
  entry: Entry,
): Entry & { samples: MotionSample[] } {
  return { ...entry, samples: readRecording(path.join(entry.directory, entry.file)) };
}

export function loadOrientationRecording(entry: EntryOf<'orientation'>): OrientationRecording {
  const referenceRows = parseFile(path.join(entry.directory, entry.referenceFile), (text) =>
    parseNumericCsv(text, REFERENCE_COLUMNS),
  );
  return { samples: loadRecording(entry).samples, referenceRows };
}

/** Loads those of `entries` that have a `positionFile`. */
export function loadOpticalRecordings(entries: readonly EntryOf<'swing'>[]): OpticalRecording[] {
  return entries.flatMap((entry) => {
    if (!entry.positionFile) return [];
    const positionRows = parseFile(path.join(entry.directory, entry.positionFile), (text) =>
      parseNumericCsv(text, POSITION_COLUMNS),
    );
    return { ...loadRecording(entry), positionRows, referenceSwings: entry.referenceSwings ?? [] };
  });
}
