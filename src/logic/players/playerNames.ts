import deburr from 'lodash/deburr';
import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

import { FIRST_PLAYER_ID, type Player } from '../models/player';
import { normalizeLine } from '../userText';

/** In graphemes. */
export const MAX_NAME_LENGTH = 30;

export type NameError = 'empty' | 'tooLong' | 'duplicate';

/** True for the player whose display name is "You". */
export function isUnnamedFirstPlayer({ id, name }: Pick<Player, 'id' | 'name'>): boolean {
  return id === FIRST_PLAYER_ID && !name;
}

/** Returns a key that is equal for names that differ only in case, Unicode form or apostrophe. */
export function getNameKey(name: string): string {
  return (
    normalizeLine(name)
      .normalize('NFKC')
      .replace(/\u200C|\u200D/g, '')
      .replaceAll('’', "'")
      .replaceAll('İ', 'I')
      // The round trip also folds the letters that have two lower-case forms, such as ß and ς.
      .toUpperCase()
      .toLowerCase()
  );
}

/** `name` must be normalized. Returns null if it is valid. */
export function validateName(name: string, otherNames: readonly string[]): NameError | null {
  if (name === '') return 'empty';
  if (countGraphemes(name) > MAX_NAME_LENGTH) return 'tooLong';
  return otherNames.map(getNameKey).includes(getNameKey(name)) ? 'duplicate' : null;
}

/** Ignores case and the diacritics of Latin letters. */
export function isSearchMatch(name: string, query: string): boolean {
  return deburr(getNameKey(name)).includes(deburr(getNameKey(query)));
}

function findInitial(word: string): string | undefined {
  return collectGraphemes(word).find((grapheme) => !/^\p{P}/u.test(grapheme));
}

function hasLetterCase(grapheme: string): boolean {
  return grapheme.toLowerCase() !== grapheme.toUpperCase();
}

/**
 * Returns the first graphemes of the first and last words. A script without letter case gets only
 * the first, because two would join or read as a word.
 */
export function getInitials(name: string): string {
  const [first = '', ...others] = name.split(' ').flatMap((word) => findInitial(word) ?? []);
  const last = hasLetterCase(first) ? others.filter(hasLetterCase).at(-1) : undefined;
  return (first + (last ?? '')).toUpperCase();
}
