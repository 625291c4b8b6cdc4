// Runs CSV recordings through the app's motion pipeline and prints the swings of each file.
import { parseArgs } from 'node:util';

import { HANDEDNESS_VALUES } from '@/logic/models/settings';
import { SPORT_IDS } from '@/logic/models/sport';
import { replaySamples, type ReplayOptions } from '@dev/simulator/replaySamples';

import { reportFailure, runCommand } from './cli/runCommand';
import { readValidatedRecording } from './recordings/recordingFiles';
import { formatReplayJson, formatReplayTable } from './recordings/replayReport';

const USAGE = `Usage: npm run -s replay -- --sport SPORT [--handed right|left] [--json] FILE...

SPORT is one of ${SPORT_IDS.join(', ')}.
FILE is CSV with the columns t (ms), ax, ay, az (m/s², with gravity) and gx, gy, gz (rad/s).`;

function parseChoice<Choice extends string>(
  option: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (choice) return choice;
  const received = value === undefined ? 'nothing' : `"${value}"`;
  throw new Error(`${option} must be one of ${choices.join(', ')}, received ${received}`);
}

function replayFile(file: string, options: ReplayOptions, isJson: boolean): void {
  const result = replaySamples(readValidatedRecording(file), options);
  if (result.hasLowSampleRate) {
    console.warn(`${file}: the sample rate is under 20 Hz, at which the app stops measuring`);
  }
  console.log(isJson ? formatReplayJson(file, result) : formatReplayTable(file, result));
}

function runReplay(): void {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      sport: { type: 'string' },
      handed: { type: 'string', default: 'right' },
      json: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (files.length === 0) throw new Error(USAGE);
  const sportId = parseChoice('--sport', values.sport, SPORT_IDS);
  const handedness = parseChoice('--handed', values.handed, HANDEDNESS_VALUES);

  for (const file of files) {
    try {
      replayFile(file, { sportId, handedness }, values.json);
    } catch (error) {
      reportFailure(error);
    }
  }
}

runCommand(runReplay);
