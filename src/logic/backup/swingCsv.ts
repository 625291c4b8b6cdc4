import Papa from 'papaparse';

import type { Player } from '../models/player';
import type { Session } from '../models/session';
import type { Swing } from '../models/swing';
import { roundToDisplayedSpeed } from '../speedUnits';
import { convertToLocalTime, formatIsoDateTime } from '../time/localTime';

export const CSV_DIALECTS = ['decimalPoint', 'decimalComma'] as const;
export type CsvDialect = (typeof CSV_DIALECTS)[number];

/** What a row needs besides its swing. */
export interface CsvLookups {
  recordIds: ReadonlySet<string>;
  playersById: ReadonlyMap<string, Player>;
  sessionsById: ReadonlyMap<string, Session>;
}

const SEPARATORS = {
  decimalPoint: { field: ',', decimal: '.' },
  decimalComma: { field: ';', decimal: ',' },
};

// Without it, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

// A date, a time, an enum value or most ids. Skipping Papa Parse for these saves most of its time.
const PLAIN_TEXT_PATTERN = /^\w[\w:.-]*$/;

// Text that a spreadsheet converts to a number, a date, a time or a boolean: "007", "3/4", "1e5".
const VALUE_PATTERN = /^(?:[(.,]?\d[\d .,:/%)e+-]*|true|false)$/i;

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
  'player',
  'player_id',
  'session_title',
  'set',
  'set_kind',
] as const;

type CsvField = string | number | boolean | null;
type CsvRow = Record<(typeof COLUMN_NAMES)[number], CsvField>;

function markAsText(text: string | null = null): string | null {
  return text !== null && VALUE_PATTERN.test(text) ? `'${text}` : text;
}

function buildRow(swing: Swing, { recordIds, playersById, sessionsById }: CsvLookups): CsvRow {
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
    note: markAsText(swing.note),
    started_at_utc: swing.startedAt,
    session_id: swing.sessionId,
    swing_id: swing.id,
    player: markAsText(playersById.get(swing.playerId)?.name),
    player_id: swing.playerId,
    session_title: markAsText(sessionsById.get(swing.sessionId)?.title),
    set: swing.set && swing.set.index + 1,
    set_kind: swing.set && swing.set.kind,
  };
}

function formatField(field: CsvField, dialect: CsvDialect): string {
  if (typeof field === 'number') return String(field).replace('.', SEPARATORS[dialect].decimal);
  if (typeof field !== 'string') return String(field ?? '');
  if (PLAIN_TEXT_PATTERN.test(field)) return field;
  // A spreadsheet can be set to split at either separator, so both need quotes in both dialects.
  return Papa.unparse([[field]], { escapeFormulae: FORMULA_PATTERN, quotes: field.includes(';') });
}

function formatLine(fields: readonly CsvField[], dialect: CsvDialect): string {
  return (
    fields.map((field) => formatField(field, dialect)).join(SEPARATORS[dialect].field) + LINE_BREAK
  );
}

export function formatCsvHeader(dialect: CsvDialect): string {
  return BYTE_ORDER_MARK + formatLine(COLUMN_NAMES, dialect);
}

/** Returns one line for each swing, in the column order of `formatCsvHeader`. */
export function formatCsvRows(
  swings: readonly Swing[],
  lookups: CsvLookups,
  dialect: CsvDialect,
): string {
  return swings
    .map((swing) => buildRow(swing, lookups))
    .map((row) =>
      formatLine(
        COLUMN_NAMES.map((name) => row[name]),
        dialect,
      ),
    )
    .join('');
}
