import { readFileSync } from 'node:fs';

import type { MotionSample } from '@/logic/motion/types';

import { parseNumericCsv } from './numericCsv';
import { validateRecording } from './recordingValidation';

const SAMPLE_COLUMNS = ['t', 'ax', 'ay', 'az', 'gx', 'gy', 'gz'] as const;

/** Applies `parseText` to a UTF-8 file. The message of any error starts with `filePath`. */
export function parseFile<Result>(filePath: string, parseText: (text: string) => Result): Result {
  try {
    return parseText(readFileSync(filePath, 'utf8'));
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    throw new Error(`${filePath}: ${message}`, { cause: error });
  }
}

export function readRecording(filePath: string): MotionSample[] {
  return parseFile(filePath, (text) => parseNumericCsv(text, SAMPLE_COLUMNS));
}

/** Like `readRecording`, and also throws if the units or the order of the rows are wrong. */
export function readValidatedRecording(filePath: string): MotionSample[] {
  return parseFile(filePath, (text) => {
    const samples = parseNumericCsv(text, SAMPLE_COLUMNS);
    validateRecording(samples);
    return samples;
  });
}
