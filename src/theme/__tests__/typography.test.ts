import { getTextStyle } from '../typography';

describe('getTextStyle', () => {
  it.each(['vietnamese', 'cyrillic', 'greek', 'arabic', 'cjk'] as const)(
    'sets %s body text in the system font at the same weight',
    (writingSystem) => {
      const { fontFamily, fontWeight } = getTextStyle('bodyStrong', writingSystem);

      expect({ fontFamily, fontWeight }).toEqual({ fontFamily: undefined, fontWeight: '600' });
    },
  );

  it.each(['latin', 'vietnamese', 'cyrillic'] as const)(
    'sets %s titles in the bundled serif',
    (writingSystem) => {
      expect(getTextStyle('screenTitle', writingSystem).fontFamily).toBe(
        'CormorantGaramond_700Bold',
      );
    },
  );

  it.each(['thai', 'devanagari', 'bengali'] as const)(
    'leaves room for the stacked marks of %s',
    (writingSystem) => {
      const { fontSize, lineHeight } = getTextStyle('sectionTitle', writingSystem);

      expect(lineHeight! / fontSize!).toBeGreaterThanOrEqual(1.5);
    },
  );

  it('does not space out the letters of a joined script', () => {
    expect(getTextStyle('label', 'arabic').letterSpacing).toBeUndefined();
  });
});
