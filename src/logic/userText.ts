import { collectGraphemes } from 'unicode-segmenter/grapheme';

/** The soft hyphen, the zero-width spaces and the bidirectional controls. */
const INVISIBLE_PATTERN = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Zero-width joiners and non-joiners are valid only inside a word or an emoji. */
const PADDING_PATTERN = /^(?: |\u200C|\u200D)+|(?: |\u200C|\u200D)+$/g;

/** Returns `text` as one trimmed NFC line, with single spaces and no invisible characters. */
export function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(PADDING_PATTERN, '')
    .normalize('NFC');
}

export function truncateGraphemes(text: string, maxGraphemeCount: number): string {
  return collectGraphemes(text).slice(0, maxGraphemeCount).join('').trimEnd();
}
