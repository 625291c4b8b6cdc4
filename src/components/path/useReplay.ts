import clamp from 'lodash/clamp';
import { useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PathCurve } from '@/logic/pathView/pathCurve';

const PLAYBACK_RATE = 0.25;

export interface Replay {
  /** Advances on the UI thread, without a render. */
  timeMs: SharedValue<number>;
  /** The value of `timeMs` at the last pause or seek. */
  pausedTimeMs: number;
  isPlaying: boolean;
  togglePlayback: () => void;
  /** Also pauses. */
  seekTo: (timeMs: number) => void;
}

/** Starts paused at peak speed. From there and from the end, playback starts at the beginning. */
export function useReplay({ startMs, peakMs, endMs }: PathCurve): Replay {
  const timeMs = useSharedValue(peakMs);
  const [pausedTimeMs, setPausedTimeMs] = useState(peakMs);
  const [isPlaying, setIsPlaying] = useState(false);

  function seekTo(targetMs: number): void {
    const clampedMs = clamp(targetMs, startMs, endMs);
    timeMs.set(clampedMs);
    setPausedTimeMs(clampedMs);
    setIsPlaying(false);
  }

  function startPlayback(): void {
    const fromMs = pausedTimeMs === peakMs || pausedTimeMs === endMs ? startMs : pausedTimeMs;
    const timing = {
      duration: (endMs - fromMs) / PLAYBACK_RATE,
      easing: Easing.linear,
      // Playback starts only on request, and its motion is the content.
      reduceMotion: ReduceMotion.Never,
    };
    timeMs.set(fromMs);
    timeMs.set(
      withTiming(endMs, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(seekTo, endMs);
      }),
    );
    setIsPlaying(true);
  }

  function togglePlayback(): void {
    if (isPlaying) seekTo(timeMs.get());
    else startPlayback();
  }

  return { timeMs, pausedTimeMs, isPlaying, togglePlayback, seekTo };
}
