import { readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { HANDEDNESS_VALUES } from '@/logic/models/settings';
import { SPORT_IDS, type SportId } from '@/logic/models/sport';

import { parseFile } from '../recordings/recordingFiles';

const MANIFEST_FILE_NAME = 'manifest.json';

const expectedSwingSchema = z.object({
  peakMs: z.number(),
  durationMs: z.number(),
  maxSpeedKmh: z.number().positive(),
  isSaturated: z.boolean(),
});

/** A swing as optical motion capture measured it. The last two fields are for golf only. */
const referenceSwingSchema = z.object({
  peakMs: z.number(),
  maxHandSpeedKmh: z.number().positive(),
  backswingMs: z.number().positive().optional(),
  downswingMs: z.number().positive().optional(),
});

const recordingSchema = z.object({ file: z.string() });

const entrySchema = z.discriminatedUnion('category', [
  recordingSchema.extend({
    category: z.literal('swing'),
    sport: z.enum(SPORT_IDS),
    swingTimesMs: z.array(z.number()),
    ambiguousTimesMs: z.array(z.number()).default([]),
    handed: z.enum(HANDEDNESS_VALUES).default('right'),
    positionFile: z.string().optional(),
    referenceSwings: z.array(referenceSwingSchema).optional(),
  }),
  recordingSchema.extend({
    category: z.literal('simulated'),
    sport: z.enum(SPORT_IDS),
    expectedSwings: z.array(expectedSwingSchema),
  }),
  recordingSchema.extend({ category: z.literal('orientation'), referenceFile: z.string() }),
  recordingSchema.extend({ category: z.literal('negative') }),
  recordingSchema.extend({ category: z.literal('stationary') }),
]);

/** Applies the default `category`, which the discriminator of `entrySchema` cannot have. */
const categorizedEntrySchema = z.looseObject({ category: z.string().default('simulated') });

type InferredEntry =
  { category: 'handling'; file: string } | { category: 'gentle'; file: string; sport: SportId };

export type ReferenceSwing = z.infer<typeof referenceSwingSchema>;

/** `file`, `positionFile` and `referenceFile` are relative to `directory`. */
export type ManifestEntry = (z.infer<typeof entrySchema> | InferredEntry) & { directory: string };
export type EntryOf<Category extends ManifestEntry['category']> = Extract<
  ManifestEntry,
  { category: Category }
>;

function readManifest(manifestPath: string): ManifestEntry[] {
  return parseFile(manifestPath, (text) => {
    const categorized = z.array(categorizedEntrySchema).safeParse(JSON.parse(text));
    const result = categorized.success
      ? z.array(entrySchema).safeParse(categorized.data)
      : categorized;
    if (!result.success) throw new Error(z.prettifyError(result.error));
    return result.data.map((entry) => ({ ...entry, directory: path.dirname(manifestPath) }));
  });
}

function parseSportId(filePath: string): SportId {
  const sportId = SPORT_IDS.find((id) => path.basename(filePath).includes(id));
  if (!sportId) {
    throw new Error(`${filePath}: the name must contain one of ${SPORT_IDS.join(', ')}`);
  }
  return sportId;
}

/** A recording in a directory named `handling` or `gentle` needs no manifest. */
function inferEntries(filePath: string): ManifestEntry[] {
  const location = { file: path.basename(filePath), directory: path.dirname(filePath) };
  const category = path.basename(location.directory);
  if (category === 'handling') return [{ ...location, category }];
  if (category === 'gentle') return [{ ...location, category, sport: parseSportId(filePath) }];
  return [];
}

function readEntries(filePath: string): ManifestEntry[] {
  if (path.basename(filePath) === MANIFEST_FILE_NAME) return readManifest(filePath);
  return path.extname(filePath) === '.csv' ? inferEntries(filePath) : [];
}

/** Returns the entries for all recordings in `directory` and its subdirectories. */
export function readManifests(directory: string): ManifestEntry[] {
  const entries = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .sort()
    .flatMap((relativePath) => readEntries(path.join(directory, relativePath)));
  if (entries.length === 0) {
    throw new Error(`${directory}: no ${MANIFEST_FILE_NAME} with entries found`);
  }
  return entries;
}

export function selectEntries<Category extends ManifestEntry['category']>(
  entries: readonly ManifestEntry[],
  category: Category,
): EntryOf<Category>[] {
  return entries.filter((entry): entry is EntryOf<Category> => entry.category === category);
}
