import { median, pairs } from 'd3-array';

/** 2 Hz to 2.5 kHz. A usable sample rate leaves this range if its time is scaled by 1000. */
const MIN_INTERVAL_MS = 0.4;
const MAX_INTERVAL_MS = 500;
const US_PER_MS = 1000;
/** A logger that writes a row for each of three sensors repeats the time in 2 of 3 rows. */
const MAX_REPEATED_TIME_FRACTION = 0.8;
/** The pipeline drops rows that are out of order. At 100 Hz it can bridge the loss of this many. */
const MAX_BACKWARD_ROW_COUNT = 10;

function checkResolution(stepCount: number, intervalCount: number): void {
  const repeatCount = intervalCount - stepCount;
  if (repeatCount <= intervalCount * MAX_REPEATED_TIME_FRACTION) return;
  throw new Error(
    `t repeats in ${repeatCount} of ${intervalCount + 1} rows, so it appears to be rounded or ` +
      'in whole seconds; expected ms with all digits',
  );
}

function checkDirection(medianStep: number): void {
  if (medianStep < 0) {
    throw new Error('the rows are ordered newest first; sort them by ascending t');
  }
}

function inferTimeUnit(medianStep: number): string {
  if (medianStep < MIN_INTERVAL_MS) return 'seconds';
  if (medianStep < MAX_INTERVAL_MS) return 'ms';
  return medianStep < MAX_INTERVAL_MS * US_PER_MS ? 'microseconds' : 'nanoseconds';
}

function checkTimeUnit(medianStep: number): void {
  const unit = inferTimeUnit(medianStep);
  if (unit === 'ms') return;
  const roundedStep = Number(medianStep.toPrecision(3));
  throw new Error(
    `time appears to be in ${unit}: t advances by ${roundedStep} per row; expected ms`,
  );
}

function checkContinuity(times: readonly number[]): void {
  let latestIndex = 0;
  times.forEach((time, index) => {
    if (time >= times[latestIndex]) latestIndex = index;
    if (index - latestIndex <= MAX_BACKWARD_ROW_COUNT) return;
    throw new Error(
      `the clock restarts: t falls from ${times[latestIndex]} to ${times[latestIndex + 1]}; ` +
        'correct t or split the file there',
    );
  });
}

/** Throws unless `times` ascend in ms. Gaps and a few duplicated or swapped rows are valid. */
export function checkClock(times: readonly number[]): void {
  const intervals = pairs(times, (previous, next) => next - previous);
  const steps = intervals.filter((interval) => interval !== 0);
  checkResolution(steps.length, intervals.length);

  const medianStep = median(steps);
  if (medianStep === undefined) return;
  checkDirection(medianStep);
  checkTimeUnit(medianStep);
  checkContinuity(times);
}
