import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Papa from 'papaparse';

import { recordPulses } from '@dev/simulator/pulses';

/** One tennis swing that starts at 2043 ms and peaks at 2200 ms. */
export const SWING_CSV = Papa.unparse(
  recordPulses([{ startMs: 2000, durationMs: 400, peakAccelMs2: 60, peakYawRateRadS: 4 }]),
);

/** Creates a directory that is removed after the tests of the calling file. */
export function createWorkspace() {
  const directory = mkdtempSync(path.join(tmpdir(), 'velarc-test-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function writeFile(fileName: string, text: string) {
    const filePath = path.join(directory, fileName);
    writeFileSync(filePath, text);
    return filePath;
  }

  return { directory, writeFile };
}

export function runScript(name: string, scriptArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', `scripts/${name}.ts`, ...scriptArguments],
    {
      cwd: path.join(__dirname, '../..'),
      encoding: 'utf8',
    },
  );
}
