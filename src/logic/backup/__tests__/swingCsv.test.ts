import Papa from 'papaparse';

import { buildPlayer, buildSession, buildSwing } from '@dev/fixtures/builders';

import { summarizeSwing, type Swing } from '../../models/swing';
import { findRecords } from '../../stats/records';
import {
  CSV_DIALECTS,
  formatCsvHeader,
  formatCsvRows,
  type CsvDialect,
  type CsvLookups,
} from '../swingCsv';

const EMPTY_LOOKUPS: CsvLookups = {
  recordIds: new Set(),
  playersById: new Map(),
  sessionsById: new Map(),
};

function formatAndParse(swings: Swing[], lookups: Partial<CsvLookups>, dialect: CsvDialect) {
  const text =
    formatCsvHeader(dialect) + formatCsvRows(swings, { ...EMPTY_LOOKUPS, ...lookups }, dialect);
  const delimiter = dialect === 'decimalComma' ? ';' : ',';
  return Papa.parse<Record<string, string>>(text, { delimiter, header: true, skipEmptyLines: true })
    .data;
}

function exportAndParse(...swings: Swing[]) {
  const records = Object.values(findRecords(swings.map(summarizeSwing)));
  return formatAndParse(
    swings,
    { recordIds: new Set(records.map(({ id }) => id)) },
    'decimalPoint',
  );
}

/** Returns the row of a swing whose player's name and whose session's title are both `text`. */
function exportUserText(text: string, dialect: CsvDialect) {
  const swing = buildSwing();
  const playersById = new Map([[swing.playerId, buildPlayer({ name: text })]]);
  const sessionsById = new Map([[swing.sessionId, buildSession({ title: text })]]);
  return formatAndParse([swing], { playersById, sessionsById }, dialect)[0];
}

afterEach(() => jest.restoreAllMocks());

describe('swing CSV', () => {
  it('starts with a byte-order mark', () => {
    expect(formatCsvHeader('decimalPoint')).toMatch(/^\uFEFFdate,time,/);
  });

  it('gives the same text in batches as in one call', () => {
    const [first, second] = [buildSwing(), buildSwing()];

    const batchTexts = [[first], [], [second]].map((batch) =>
      formatCsvRows(batch, EMPTY_LOOKUPS, 'decimalPoint'),
    );

    expect(batchTexts.join('')).toBe(formatCsvRows([first, second], EMPTY_LOOKUPS, 'decimalPoint'));
  });

  it('gives each speed in both units', () => {
    const [row] = exportAndParse(buildSwing({ maxSpeedKmh: 100, avgSpeedKmh: 40.26 }));

    expect(row).toMatchObject({
      max_speed_kmh: '100',
      max_speed_mph: '62.1',
      avg_speed_kmh: '40.3',
      avg_speed_mph: '25',
    });
  });

  it.each([
    ['UTC+05:30', -330, '2026-03-14T18:30:00.000Z', '2026-03-15', '00:00:00'],
    ['UTC−08:00', 480, '2026-01-01T07:59:59.999Z', '2025-12-31', '23:59:59'],
  ])(
    'gives the local date and time at midnight in %s',
    (_, offsetMinutes, startedAt, date, time) => {
      jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);

      const [row] = exportAndParse(buildSwing({ startedAt }));

      expect(row).toMatchObject({ date, time, started_at_utc: startedAt });
    },
  );

  it('uses the UTC offset of each swing across a daylight-saving change', () => {
    const changeMs = Date.parse('2026-03-29T01:00:00.000Z');
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function (this: Date) {
      return this.getTime() < changeMs ? -60 : -120;
    });

    const rows = exportAndParse(
      buildSwing({ startedAt: '2026-03-29T00:59:00.000Z' }),
      buildSwing({ startedAt: '2026-03-29T01:01:00.000Z' }),
    );

    expect(rows.map((row) => row.time)).toEqual(['01:59:00', '03:01:00']);
  });

  it('keeps the columns of the first format in their positions', () => {
    const columnNames = formatCsvHeader('decimalPoint').split(',');

    expect(columnNames.slice(19, 23)).toEqual(['swing_id', 'player', 'player_id', 'session_title']);
  });

  it('leaves the name and the title empty if there are none', () => {
    expect(exportAndParse(buildSwing())[0]).toMatchObject({ player: '', session_title: '' });
  });

  it('numbers the sets from 1', () => {
    const [row] = exportAndParse(buildSwing({ set: { index: 0, kind: 'warmUp' } }));

    expect(row).toMatchObject({ set: '1', set_kind: 'warmUp' });
  });

  it('writes decimal commas in numbers only', () => {
    const swing = buildSwing({ maxSpeedKmh: 99.1, note: 'v1.5' });

    const [row] = formatAndParse([swing], {}, 'decimalComma');

    expect(row).toMatchObject({
      max_speed_kmh: '99,1',
      note: 'v1.5',
      started_at_utc: swing.startedAt,
    });
  });

  it('marks only the record', () => {
    const rows = exportAndParse(buildSwing({ maxSpeedKmh: 80 }), buildSwing({ maxSpeedKmh: 95 }));

    expect(rows.map((row) => row.is_record)).toEqual(['false', 'true']);
  });

  it('keeps a note with commas, quotes and line breaks in one cell', () => {
    const note = 'Wind, "gusty"\n新しいラケット';

    expect(exportAndParse(buildSwing({ note }))[0].note).toBe(note);
  });

  it.each(['=1+1', '+5 km/h', '-2 on Monday', '@coach', '=1+1\nsecond line', '7/10', '007'])(
    'keeps the note %j as text',
    (note) => {
      expect(exportAndParse(buildSwing({ note }))[0].note).toBe(`'${note}`);
    },
  );
});

describe.each(CSV_DIALECTS)('names and titles in the %s dialect', (dialect) => {
  it.each(['Maya', 'Lopez, Maya', 'Leo; =1+1', 'Sam "Ace" Lee', 'نور', '50 Cent'])(
    'keeps %j unchanged in one cell',
    (text) => {
      expect(exportUserText(text, dialect)).toMatchObject({ player: text, session_title: text });
    },
  );

  it.each(['=SUM(A1;A2)', '+1', '-Leo', '@maya', '007', '3/4', '1-2', '1e5', '10:30', 'True'])(
    'marks %j as text',
    (text) => {
      expect(exportUserText(text, dialect)).toMatchObject({
        player: `'${text}`,
        session_title: `'${text}`,
      });
    },
  );
});
