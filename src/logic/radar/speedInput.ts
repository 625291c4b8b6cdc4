import { SPEED_UNITS, type SpeedUnit } from '../models/settings';
import { convertToKmh } from '../speedUnits';

/** Arabic-Indic, Persian, the nine scripts of India, Thai, Lao, Myanmar and Khmer. */
const ZERO_DIGIT_CODES = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040,
  0x17e0,
];

/** White space, and the direction marks that text copied from a right-to-left layout contains. */
const IGNORED_CHARACTER_PATTERN = /[\s\u061C\u200E\u200F\u2066-\u2069]/g;
/** The comma, the Arabic decimal separator and comma, and the ideographic full stop. */
const DECIMAL_SEPARATOR_PATTERN = /[,\u066B\u060C\u3002]/g;
const NUMBER_AND_SUFFIX_PATTERN = /^(\d+\.?\d*)(\D*)$/;

/** Accepted in every language. */
const UNIT_SYMBOLS: Record<SpeedUnit, string[]> = {
  kmh: ['km/h', 'km/hr', 'kmh', 'kmph', 'kph', 'km'],
  mph: ['mph', 'mi/h'],
};

interface SpeedInputOptions {
  /** Applies to a number without a unit. */
  defaultUnit: SpeedUnit;
  /** Returns the unit's symbol in the user's language. */
  getUnitLabel: (unit: SpeedUnit) => string;
}

function convertDigitToAscii(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_DIGIT_CODES.find((candidate) => code >= candidate && code <= candidate + 9);
  return zeroCode === undefined ? character : String(code - zeroCode);
}

function normalizeInput(text: string): string {
  // NFKC maps the full-width characters of East Asian keyboards to ASCII.
  return Array.from(text.normalize('NFKC').toLowerCase(), convertDigitToAscii)
    .join('')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(DECIMAL_SEPARATOR_PATTERN, '.');
}

/** Returns a typed speed in km/h, or null unless `text` is a number with an optional speed unit. */
export function parseSpeedKmh(
  text: string,
  { defaultUnit, getUnitLabel }: SpeedInputOptions,
): number | null {
  const match = NUMBER_AND_SUFFIX_PATTERN.exec(normalizeInput(text));
  if (match === null) return null;

  const [, digits, suffix] = match;
  if (suffix === '') return convertToKmh(Number(digits), defaultUnit);

  const typedUnit = SPEED_UNITS.find(
    (unit) => UNIT_SYMBOLS[unit].includes(suffix) || normalizeInput(getUnitLabel(unit)) === suffix,
  );
  return typedUnit ? convertToKmh(Number(digits), typedUnit) : null;
}
