export type DecimalSeparator = '.' | ',';

const PLAIN_NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** Reads as a fraction and as a grouped integer, such as 1,234. */
const AMBIGUOUS_NUMBER_PATTERN = /^[+\-−]?[1-9]\d{0,2}[.,]\d{3}$/;
const LAST_SEPARATOR_PATTERN = /([.,])\d+(e[+-]?\d+)?$/i;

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

/** Accepts digit grouping, a typographic minus sign and `nan`. Returns null for any other text. */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  if (decimalSeparator === '.' && PLAIN_NUMBER_PATTERN.test(text)) return Number(text);
  if (text.toLowerCase() === 'nan') return NaN;

  const ungroupedText = text
    .replace('−', '-')
    .replace(GROUPED_DIGITS_PATTERNS[decimalSeparator], (digits) => digits.replace(/\D/g, ''));
  if (decimalSeparator === ',' && ungroupedText.includes('.')) return null;
  const plainText = ungroupedText.replace(decimalSeparator, '.');
  return PLAIN_NUMBER_PATTERN.test(plainText) ? Number(plainText) : null;
}
