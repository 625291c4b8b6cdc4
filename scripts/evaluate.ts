// Scores the motion pipeline on labelled recordings. Exits with code 1 if a target is missed.
import { parseArgs } from 'node:util';

import { formatMetrics, hasMissedTarget } from './cli/metrics';
import { runCommand } from './cli/runCommand';
import { readManifests, selectEntries } from './evaluation/manifest';
import { detectOpticalSwings } from './evaluation/opticalSwings';
import {
  loadOpticalRecordings,
  loadOrientationRecording,
  loadRecording,
} from './evaluation/recordings';
import { scoreAccuracy } from './evaluation/scoreAccuracy';
import { scoreClipping } from './evaluation/scoreClipping';
import { scoreDetection } from './evaluation/scoreDetection';
import { scoreGentleStrokes, scoreHandling, scoreNegatives } from './evaluation/scoreNegatives';
import { scoreOrientation } from './evaluation/scoreOrientation';
import { scorePath } from './evaluation/scorePath';
import { scoreStillness } from './evaluation/scoreStillness';
import { scoreTempo } from './evaluation/scoreTempo';

const USAGE = `Usage: npm run evaluate -- DIRECTORY

Scores the recordings of every manifest.json in DIRECTORY and its subdirectories,
and those in any directory named handling or gentle.`;

function runEvaluation(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new Error(USAGE);

  const entries = readManifests(positionals[0]);
  const swingEntries = selectEntries(entries, 'swing');
  const swingRecordings = swingEntries.map(loadRecording);
  const opticalSwings = loadOpticalRecordings(swingEntries).flatMap(detectOpticalSwings);
  const metrics = [
    ...scoreDetection(swingRecordings),
    ...scoreNegatives(selectEntries(entries, 'negative').map(loadRecording)),
    ...scoreHandling(selectEntries(entries, 'handling').map(loadRecording)),
    ...scoreGentleStrokes(selectEntries(entries, 'gentle').map(loadRecording)),
    ...scoreAccuracy(selectEntries(entries, 'simulated').map(loadRecording)),
    ...scoreClipping(swingRecordings),
    ...scorePath(opticalSwings),
    ...scoreTempo(opticalSwings),
    ...scoreOrientation(selectEntries(entries, 'orientation').map(loadOrientationRecording)),
    ...scoreStillness(selectEntries(entries, 'stationary').map(loadRecording)),
  ];
  console.log(formatMetrics(metrics));
  if (hasMissedTarget(metrics)) process.exitCode = 1;
}

runCommand(runEvaluation);
