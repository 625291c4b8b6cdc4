import type { LayoutDirection } from './languages';

const NO_BREAK_SPACE = '\u00A0';
const ISOLATE_STARTS: Record<LayoutDirection, string> = { ltr: '\u2066', rtl: '\u2067' };
const ISOLATE_END = '\u2069';

/** A formatted measurement, in parts for two-size typesetting and whole for running text. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

export interface QuantityParts {
  sign?: string;
  digits: string;
  /** Follows the digits as part of the value, like a degree sign. */
  suffix?: string;
  unit?: string;
}

function isolateText(text: string, direction: LayoutDirection): string {
  return ISOLATE_STARTS[direction] + text + ISOLATE_END;
}

/**
 * In right-to-left text, bidirectional isolates keep the sign, digits and suffix in order, and keep a
 * Latin-script unit from joining the Latin-script text next to it instead of its number.
 */
export function createQuantity(
  { sign = '', digits, suffix = '', unit = '' }: QuantityParts,
  direction: LayoutDirection,
): Quantity {
  const isRightToLeft = direction === 'rtl';
  const expression = sign + digits + suffix;
  const value =
    isRightToLeft && expression !== digits ? isolateText(expression, 'ltr') : expression;
  const text = unit === '' ? value : value + NO_BREAK_SPACE + unit;
  return { value, unit, text: isRightToLeft ? isolateText(text, 'rtl') : text };
}
