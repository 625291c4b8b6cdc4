import Papa from 'papaparse';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MS_PER_S } from '@/logic/motion/physics';
import type { MotionSample } from '@/logic/motion/types';
import type { Services, Unsubscribe } from '@/services/types';

const COLUMN_NAMES: (keyof MotionSample)[] = ['t', 'ax', 'ay', 'az', 'gx', 'gy', 'gz'];

/** Rendering for each sample could stall the thread that delivers the samples. */
const PUBLISH_INTERVAL_MS = 1000;

interface RecorderState {
  isRecording: boolean;
  sampleCount: number;
  /** The mean rate by the sensor clock, or null for fewer than two samples. */
  sampleRateHz: number | null;
  /** Discards the previous recording. */
  startRecording: () => void;
  stopRecording: () => void;
  /** Opens the share sheet with a CSV file that `npm run replay` reads. */
  shareRecording: () => Promise<void>;
}

export type SampleRecorder = StoreApi<RecorderState>;

function computeSampleRateHz(samples: readonly MotionSample[]): number | null {
  if (samples.length < 2) return null;
  return ((samples.length - 1) * MS_PER_S) / (samples[samples.length - 1].t - samples[0].t);
}

/** Records the samples that the motion pipeline would receive, before calibration and repair. */
export function createSampleRecorder({
  motionSource,
  keepAwake,
  files,
  share,
}: Pick<Services, 'motionSource' | 'keepAwake' | 'files' | 'share'>): SampleRecorder {
  let samples: MotionSample[] = [];
  let releaseFunctions: Unsubscribe[] = [];

  return createStore<RecorderState>((set, get) => {
    function publishState(isRecording: boolean): void {
      set({ isRecording, sampleCount: samples.length, sampleRateHz: computeSampleRateHz(samples) });
    }

    return {
      isRecording: false,
      sampleCount: 0,
      sampleRateHz: null,
      startRecording() {
        get().stopRecording();
        samples = [];
        const publishTimer = setInterval(() => publishState(true), PUBLISH_INTERVAL_MS);
        releaseFunctions = [
          motionSource.onSample((sample) => samples.push(sample)),
          keepAwake.acquireWakeLock(),
          () => clearInterval(publishTimer),
        ];
        publishState(true);
      },
      stopRecording() {
        for (const releaseResource of releaseFunctions.splice(0)) releaseResource();
        publishState(false);
      },
      async shareRecording() {
        get().stopRecording();
        const writer = await files.createCacheFile('velarc-recording.csv');
        await writer.appendText(
          `${Papa.unparse(samples, { columns: COLUMN_NAMES, newline: '\n' })}\n`,
        );
        await writer.closeFile();
        await share.shareFile(writer.uri, 'text/csv');
      },
    };
  });
}
