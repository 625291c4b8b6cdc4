import { readdirSync } from 'node:fs';
import path from 'node:path';

import * as pluralCategories from 'make-plural/pluralCategories';

import { LANGUAGE_TAGS, LANGUAGES, type LanguageTag } from '../languages';

type Message = string | Record<string, string>;

function flattenMessages(tree: object, prefix = ''): [string, Message][] {
  return Object.entries(tree).flatMap(([key, value]): [string, Message][] =>
    typeof value === 'string' || 'other' in value
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const loadMessages = (tag: LanguageTag) => flattenMessages(LANGUAGES[tag].loadTranslations());
const listForms = (message: Message) =>
  typeof message === 'string' ? [message] : Object.values(message);
const listPlaceholders = (text: string) => [...new Set(text.match(/%\{\w+\}/g))].sort().join();

const ENGLISH_TEXTS = Object.fromEntries(
  loadMessages('en').map(([key, message]) => [key, listForms(message)[0]]),
);

/** Returns the keys that have a form for which `isInvalid` holds. */
function findInvalidKeys(
  tag: LanguageTag,
  isInvalid: (text: string, englishText: string) => boolean,
) {
  return loadMessages(tag)
    .filter(([key, message]) =>
      listForms(message).some((text) => isInvalid(text, ENGLISH_TEXTS[key])),
    )
    .map(([key]) => key);
}

it('registers every language file', () => {
  const fileNames = readdirSync(path.join(__dirname, '../locales'));

  expect(LANGUAGE_TAGS.map((tag) => `${tag}.json`).sort()).toEqual(fileNames.sort());
});

describe.each(LANGUAGE_TAGS)('%s.json', (tag) => {
  it('has exactly the keys of English', () => {
    const keys = loadMessages(tag).map(([key]) => key);

    expect(keys.sort()).toEqual(Object.keys(ENGLISH_TEXTS).sort());
  });

  it('has the placeholders of English', () => {
    expect(
      findInvalidKeys(
        tag,
        (text, englishText) => listPlaceholders(text) !== listPlaceholders(englishText),
      ),
    ).toEqual([]);
  });

  it("has its language's plural categories wherever English has plural forms", () => {
    const { cardinal } = pluralCategories[tag.split('-')[0] as keyof typeof pluralCategories];
    const expectedForms = Object.fromEntries(
      cardinal.map((category) => [category, expect.any(String)]),
    );
    const pluralKeys = loadMessages('en').flatMap(([key, message]) =>
      typeof message === 'string' ? [] : key,
    );

    expect(loadMessages(tag)).toEqual(
      expect.arrayContaining(pluralKeys.map((key) => [key, expectedForms])),
    );
  });

  // A number is a placeholder, so that it is written in the digits of the user's locale.
  it('has no literal digit', () => {
    expect(findInvalidKeys(tag, (text) => /\p{Nd}/u.test(text))).toEqual([]);
  });

  it('does not translate the name Velarc', () => {
    expect(
      findInvalidKeys(
        tag,
        (text, englishText) => englishText.includes('Velarc') && !text.includes('Velarc'),
      ),
    ).toEqual([]);
  });
});

/** Phrases of three or more words whose translation is spelled as in English. */
const IDENTICAL_PHRASE_KEYS: Partial<Record<LanguageTag, string[]>> = {
  nl: ['progress.countTitle.week'],
};

it.each(LANGUAGE_TAGS.filter((tag) => tag !== 'en'))('%s.json has no English sentence', (tag) => {
  expect(
    findInvalidKeys(tag, (text, englishText) => text === englishText && text.split(' ').length > 2),
  ).toEqual(IDENTICAL_PHRASE_KEYS[tag] ?? []);
});
