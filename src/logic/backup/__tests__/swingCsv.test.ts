import Papa from 'papaparse';

import { buildSwing } from '@dev/fixtures/builders';

import { summarizeSwing, type Swing } from '../../models/swing';
import { findRecords } from '../../stats/records';
import { CSV_HEADER, formatCsvRows } from '../swingCsv';

function exportAndParse(...swings: Swing[]) {
  const records = Object.values(findRecords(swings.map(summarizeSwing)));
  const text = CSV_HEADER + formatCsvRows(swings, new Set(records.map(({ id }) => id)));
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

afterEach(() => jest.restoreAllMocks());

describe('swing CSV', () => {
  it('starts with a byte-order mark', () => {
    expect(CSV_HEADER).toMatch(/^\uFEFFdate,time,/);
  });

  it('gives the same text in batches as in one call', () => {
    const [first, second] = [buildSwing(), buildSwing()];

    const batchTexts = [[first], [], [second]].map((batch) => formatCsvRows(batch, new Set()));

    expect(batchTexts.join('')).toBe(formatCsvRows([first, second], new Set()));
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

  it('marks only the record', () => {
    const rows = exportAndParse(buildSwing({ maxSpeedKmh: 80 }), buildSwing({ maxSpeedKmh: 95 }));

    expect(rows.map((row) => row.is_record)).toEqual(['false', 'true']);
  });

  it('keeps a note with commas, quotes and line breaks in one cell', () => {
    const note = 'Wind, "gusty"\n新しいラケット';

    expect(exportAndParse(buildSwing({ note }))[0].note).toBe(note);
  });

  it.each(['=1+1', '+5 km/h', '-2 on Monday', '@coach', '=1+1\nsecond line'])(
    'keeps the note %j as text',
    (note) => {
      expect(exportAndParse(buildSwing({ note }))[0].note).toBe(`'${note}`);
    },
  );
});
