import { parseSpeedKmh } from '../speedInput';

const RUSSIAN_UNIT_LABELS = { kmh: 'км/ч', mph: 'миль/ч' };

function parseText(text: string, defaultUnit: 'kmh' | 'mph' = 'kmh'): number | null {
  return parseSpeedKmh(text, { defaultUnit, getUnitLabel: (unit) => RUSSIAN_UNIT_LABELS[unit] });
}

it.each([
  ['a decimal point', '96.5'],
  ['a decimal comma', '96,5'],
  ['spaces', ' 96, 5\u00A0'],
  ['Arabic-Indic digits', '٩٦٫٥'],
  ['Persian digits', '۹۶٫۵'],
  ['Devanagari digits', '९६.५'],
  ['Bengali digits', '৯৬.৫'],
  ['Thai digits', '๙๖.๕'],
  ['full-width characters', '９６．５ｋｍ／ｈ'],
  ['direction marks', '\u206796.5\u2069'],
  ['a trailing unit', '96.5 KM/H'],
  ['a unit in the user’s language', '96,5 км/ч'],
])('parses %s', (_format, text) => {
  expect(parseText(text)).toBe(96.5);
});

it('reads a number without a unit in the default unit', () => {
  expect(parseText('100', 'mph')).toBeCloseTo(160.93);
});

it('gives a typed unit precedence over the default unit', () => {
  expect(parseText('100mph', 'kmh')).toBeCloseTo(160.93);
});

it.each(['', 'fast', 'mph', '-96', '96.5.1', '90-100', '1e2', '40 m/s'])('rejects "%s"', (text) => {
  expect(parseText(text)).toBeNull();
});
