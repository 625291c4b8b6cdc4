import { detectWritingSystem, isolateUserText } from '../userTextScript';

describe('detectWritingSystem', () => {
  it.each([
    ['Zoë Łukasik', undefined],
    ['Ștefan Țiriac', undefined],
    ['Nguyễn', 'vietnamese'],
    ['Ольга', 'cyrillic'],
    ['佐藤', 'cjk'],
    ['Noor نور', 'arabic'],
  ])('returns for %s the writing system %s', (text, expectedWritingSystem) => {
    expect(detectWritingSystem(text)).toBe(expectedWritingSystem);
  });
});

describe('isolateUserText', () => {
  it.each([
    ['Maya', 'ltr', 'Maya'],
    ['Maya', 'rtl', '\u2068Maya\u2069'],
    ['نور', 'ltr', '\u2068نور\u2069'],
  ] as const)('returns for %s in a %s line the text %j', (text, direction, expectedText) => {
    expect(isolateUserText(text, direction)).toBe(expectedText);
  });
});
