export type DecimalSeparator = '.' | ',';

const PLAIN_NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** Reads as a fraction and as a grouped integer, such as 1,234. */
const AMBIGUOUS_NUMBER_PATTERN = /^[+\-−]?[1-9]\d{0,2}[.,]\d{3}$/;
const LAST_SEPARATOR_PATTERN = /([.,])\d+(e[+-]?\d+)?$/i;
/** As Python, R, C and JavaScript write a missing or non-finite value. */
const MISSING_VALUE_PATTERN = /^([+-]?(nan|inf|infinity)|n\/?a|null)$/i;
const INCOMPLETE_NUMBER_PATTERN = /^[+\-−]?([\d.,]+e[+-]?|n)?$/i;

const GROUPED_DIGITS_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /(?<=^[+-]?)[1-9]\d{0,2}([,'’\s]\d{3})+(?=\.|$)/,
  ',': /(?<=^[+-]?)[1-9]\d{0,2}([.'’\s]\d{3})+(?=,|$)/,
};

/** Returns the decimal separator that `text` proves, or null if it has none or is ambiguous. */
export function findDecimalSeparator(text: string): DecimalSeparator | null {
  if (AMBIGUOUS_NUMBER_PATTERN.test(text)) return null;
  const separator = LAST_SEPARATOR_PATTERN.exec(text)?.[1];
  if (separator !== '.' && separator !== ',') return null;
  return text.indexOf(separator) === text.lastIndexOf(separator) ? separator : null;
}

/** True if `text` is only the start of a number, such as "", "-" or "1.5e". */
export function isIncompleteNumber(text: string): boolean {
  return INCOMPLETE_NUMBER_PATTERN.test(text);
}

/** Returns the number of characters from the decimal separator on, including any exponent. */
export function getFractionLength(text: string): number {
  return LAST_SEPARATOR_PATTERN.exec(text)?.[0].length ?? 0;
}

/**
 * Accepts digit grouping and a typographic minus sign. Returns NaN for the marker of a missing
 * value, and null for any other text.
 */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  if (decimalSeparator === '.' && PLAIN_NUMBER_PATTERN.test(text)) return Number(text);
  if (MISSING_VALUE_PATTERN.test(text)) return NaN;

  const ungroupedText = text
    .replace('−', '-')
    .replace(GROUPED_DIGITS_PATTERNS[decimalSeparator], (digits) => digits.replace(/\D/g, ''));
  if (decimalSeparator === ',' && ungroupedText.includes('.')) return null;
  const plainText = ungroupedText.replace(decimalSeparator, '.');
  return PLAIN_NUMBER_PATTERN.test(plainText) ? Number(plainText) : null;
}
