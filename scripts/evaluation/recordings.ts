import path from 'node:path';

import type { MotionSample } from '@/logic/motion/types';

import type { EntryOf, ManifestEntry } from './manifest';
import { parseNumericCsv } from '../recordings/numericCsv';
import { parseFile, readRecording } from '../recordings/recordingFiles';

const REFERENCE_COLUMNS = ['t', 'qw', 'qx', 'qy', 'qz', 'movement'] as const;

/** The optically tracked rotation from the device frame to the world frame. */
export type ReferenceRow = Record<(typeof REFERENCE_COLUMNS)[number], number>;

export type Recording<Category extends ManifestEntry['category']> = Omit<
  EntryOf<Category>,
  'category' | 'directory'
> & { samples: MotionSample[] };

export interface OrientationRecording {
  samples: MotionSample[];
  referenceRows: ReferenceRow[];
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
