type Interpolator = (timeMs: number) => number;

interface SplineOptions {
  /** Prevents the overshoot of about 10 % that a spline has beside a step in the values. */
  isRingingSuppressed?: boolean;
}

/** Solves the tridiagonal system for the second derivative at each knot, 0 at both ends. */
function solveCurvatures(timesMs: readonly number[], values: readonly number[]): Float64Array {
  const lastIndex = timesMs.length - 1;
  const curvatures = new Float64Array(timesMs.length);
  const upperFactors = new Float64Array(timesMs.length);
  let beforeMs = timesMs[1] - timesMs[0];
  let slopeBefore = (values[1] - values[0]) / beforeMs;
  for (let index = 1; index < lastIndex; index++) {
    const afterMs = timesMs[index + 1] - timesMs[index];
    const slopeAfter = (values[index + 1] - values[index]) / afterMs;
    const pivot = 2 * (beforeMs + afterMs) - beforeMs * upperFactors[index - 1];
    upperFactors[index] = afterMs / pivot;
    curvatures[index] = (6 * (slopeAfter - slopeBefore) - beforeMs * curvatures[index - 1]) / pivot;
    beforeMs = afterMs;
    slopeBefore = slopeAfter;
  }
  for (let index = lastIndex - 1; index > 0; index--) {
    curvatures[index] -= upperFactors[index] * curvatures[index + 1];
  }
  return curvatures;
}

/**
 * Returns the natural cubic spline through at least two knots with ascending `timesMs`.
 * A series of evaluations at nearby times takes constant time each.
 */
export function createCubicSpline(
  timesMs: readonly number[],
  values: readonly number[],
  { isRingingSuppressed = false }: SplineOptions = {},
): Interpolator {
  const curvatures = solveCurvatures(timesMs, values);
  const lastSegmentIndex = timesMs.length - 2;
  let index = 0;

  return function interpolateValue(timeMs) {
    while (index < lastSegmentIndex && timeMs > timesMs[index + 1]) index++;
    while (index > 0 && timeMs < timesMs[index]) index--;
    const startValue = values[index];
    const endValue = values[index + 1];
    const startCurvature = curvatures[index];
    const endCurvature = curvatures[index + 1];
    const startMs = timesMs[index];
    const widthMs = timesMs[index + 1] - startMs;
    const endWeight = (timeMs - startMs) / widthMs;
    const startWeight = 1 - endWeight;
    const curvature = (1 + startWeight) * startCurvature + (1 + endWeight) * endCurvature;
    const cubicTerm = (startWeight * endWeight * curvature * widthMs * widthMs) / 6;
    const value = startWeight * startValue + endWeight * endValue - cubicTerm;

    // Curvature keeps its sign across a real peak, and alternates where the spline rings.
    if (!isRingingSuppressed || startCurvature * endCurvature > 0) return value;
    if (value > startValue && value > endValue) return Math.max(startValue, endValue);
    if (value < startValue && value < endValue) return Math.min(startValue, endValue);
    return value;
  };
}
