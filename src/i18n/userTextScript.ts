// Text that a user has typed can be in any script, whatever the app's language.
import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { LayoutDirection, WritingSystem } from './languages';

/** The first match applies, so the scripts that need the tallest lines come first. */
const SCRIPT_PATTERNS: readonly [WritingSystem, RegExp][] = [
  ['arabic', /[\u0600-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/],
  // Includes the other Indic scripts, which need the same line height.
  ['devanagari', /[\u0904-\u0DF4]/],
  // Includes Lao, Tibetan, Myanmar and Khmer.
  ['thai', /[\u0E01-\u109F\u1780-\u17F9]/],
  ['hebrew', /[\u05D0-\u05F4]/],
  ['cjk', /[\u1100-\u11FF\u2E80-\uD7FF\uFF00-\uFFEF]/],
  // Includes Armenian, Georgian and Ethiopic, which no bundled font has either.
  ['greek', /[\u0370-\u03FF\u0531-\u058F\u10A0-\u139F]/],
  ['cyrillic', /[\u0400-\u052F]/],
  // The Latin letters beyond Latin Extended-A, except the Romanian Ș and Ț, which every font has.
  ['vietnamese', /[\u0180-\u0217\u021C-\u02AF\u1E00-\u1EFF]/],
];

const RIGHT_TO_LEFT_PATTERN = /[\u05D0-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Returns the writing system that `text` needs, or undefined if every one can set it. */
export function detectWritingSystem(text: string): WritingSystem | undefined {
  return SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Keeps `text` from reordering its neighbours in a line of `direction`. */
export function isolateUserText(text: string, direction: LayoutDirection): string {
  if (direction === 'ltr' && !RIGHT_TO_LEFT_PATTERN.test(text)) return text;
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** In Latin letters. A CJK character is as wide as two. */
export function estimateNameWidth(name: string): number {
  return countGraphemes(name) * (detectWritingSystem(name) === 'cjk' ? 2 : 1);
}
