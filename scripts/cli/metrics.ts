import { formatTable } from './formatTable';

export interface Metric {
  name: string;
  /** Undefined or NaN if there is no data for the metric. */
  value: number | undefined;
  unit?: string;
  /** Defaults to 0. */
  decimalCount?: number;
  target?: { min: number } | { max: number };
  detail?: string;
}

type MeasuredMetric = Metric & { value: number };

export const PERCENT_FORMAT = { unit: '%', decimalCount: 1 };

/** Returns the fields of a metric that is `count` as a percentage of `totalCount`. */
export function describePercentage(count: number, totalCount: number): Omit<Metric, 'name'> {
  return {
    value: (100 * count) / totalCount,
    ...PERCENT_FORMAT,
    detail: `${count} of ${totalCount}`,
  };
}

function isMeasured(metric: Metric): metric is MeasuredMetric {
  return Number.isFinite(metric.value);
}

function isTargetMet({ value, target }: MeasuredMetric): boolean {
  if (!target) return true;
  return 'min' in target ? value >= target.min : value <= target.max;
}

function formatValue(value: number, { unit = '', decimalCount = 0 }: Metric): string {
  return `${value.toFixed(decimalCount)} ${unit}`.trim();
}

function formatRow(metric: MeasuredMetric): string[] {
  const { name, value, target, detail = '' } = metric;
  if (!target) return [name, formatValue(value, metric), '', '', detail];
  const limit =
    'min' in target
      ? `≥ ${formatValue(target.min, metric)}`
      : `≤ ${formatValue(target.max, metric)}`;
  return [name, formatValue(value, metric), limit, isTargetMet(metric) ? 'met' : 'MISSED', detail];
}

export function hasMissedTarget(metrics: readonly Metric[]): boolean {
  return !metrics.filter(isMeasured).every(isTargetMet);
}

/** Returns a table of the metrics that have a value. */
export function formatMetrics(metrics: readonly Metric[]): string {
  return formatTable([
    ['Metric', 'Value', 'Target', 'Result', 'Detail'],
    ...metrics.filter(isMeasured).map(formatRow),
  ]);
}
