import Papa from 'papaparse';

import type { Swing } from '../models/swing';
import { roundToDisplayedSpeed } from '../speedUnits';
import { convertToLocalTime, formatIsoDateTime } from '../time/localTime';

// Without it, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

// A date, a time, an enum value or most ids. Skipping Papa Parse for these saves most of its time.
const PLAIN_TEXT_PATTERN = /^\w[\w:.-]*$/;

const COLUMN_NAMES = [
  'date',
  'time',
  'sport',
  'stroke',
  'max_speed_kmh',
  'max_speed_mph',
  'avg_speed_kmh',
  'avg_speed_mph',
  'peak_accel_ms2',
  'duration_ms',
  'preparation_ms',
  'acceleration_ms',
  'follow_through_ms',
  'is_record',
  'sensor_limit_reached',
  'source',
  'note',
  'started_at_utc',
  'session_id',
  'swing_id',
] as const;

type CsvField = string | number | boolean | null;
type CsvRow = Record<(typeof COLUMN_NAMES)[number], CsvField>;

function buildRow(swing: Swing, recordIds: ReadonlySet<string>): CsvRow {
  const { date, time } = formatIsoDateTime(
    convertToLocalTime(Date.parse(swing.startedAt), swing.utcOffsetMinutes),
  );
  return {
    date,
    time,
    sport: swing.sportId,
    stroke: swing.strokeSide,
    max_speed_kmh: roundToDisplayedSpeed(swing.maxSpeedKmh, 'kmh'),
    max_speed_mph: roundToDisplayedSpeed(swing.maxSpeedKmh, 'mph'),
    avg_speed_kmh: roundToDisplayedSpeed(swing.avgSpeedKmh, 'kmh'),
    avg_speed_mph: roundToDisplayedSpeed(swing.avgSpeedKmh, 'mph'),
    peak_accel_ms2: Number(swing.peakAccelMs2.toFixed(1)),
    duration_ms: swing.durationMs,
    preparation_ms: swing.phases.prepMs,
    acceleration_ms: swing.phases.accelMs,
    follow_through_ms: swing.phases.followMs,
    is_record: recordIds.has(swing.id),
    sensor_limit_reached: swing.isSaturated,
    source: swing.source,
    note: swing.note,
    started_at_utc: swing.startedAt,
    session_id: swing.sessionId,
    swing_id: swing.id,
  };
}

function escapeField(field: CsvField): CsvField {
  if (typeof field !== 'string' || PLAIN_TEXT_PATTERN.test(field)) return field;
  return Papa.unparse([[field]], { escapeFormulae: FORMULA_PATTERN });
}

function formatRow(row: CsvRow): string {
  return COLUMN_NAMES.map((name) => escapeField(row[name])).join(',') + LINE_BREAK;
}

export const CSV_HEADER = BYTE_ORDER_MARK + COLUMN_NAMES.join(',') + LINE_BREAK;

/** Returns one line for each swing, in the column order of `CSV_HEADER`. */
export function formatCsvRows(swings: readonly Swing[], recordIds: ReadonlySet<string>): string {
  return swings.map((swing) => formatRow(buildRow(swing, recordIds))).join('');
}
