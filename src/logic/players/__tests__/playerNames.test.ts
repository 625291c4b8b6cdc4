import { getInitials, isSearchMatch, validateName } from '../playerNames';

describe('getInitials', () => {
  it.each([
    ['maya', 'M'],
    ['Maya de la Cruz', 'MC'],
    ['Ольга Петрова', 'ОП'],
    ['Leo (U12)', 'LU'],
    ['Sam 2', 'S'],
    ["'Ana", 'A'],
    ['Ọ\u0300ṣun', 'Ọ\u0300'],
    ['نور حداد', 'ن'],
    ['𠮷田 優希', '𠮷'],
    ['प्रिया शर्मा', 'प्रि'],
    ['น้ำฝน', 'น้ำ'],
    ['👨‍👩‍👧 Berg', '👨‍👩‍👧'],
    ['...', ''],
  ])('abbreviates %s as %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});

describe('validateName', () => {
  it.each([
    ['', 'empty'],
    ['a'.repeat(31), 'tooLong'],
    ['LEO', 'duplicate'],
    ['प्रि'.repeat(30), null],
  ])('returns for %j the error %s', (name, expectedError) => {
    expect(validateName(name, ['Leo'])).toBe(expectedError);
  });
});

describe('isSearchMatch', () => {
  it.each([
    ['tomas', true],
    [' SILVA', true],
    ['', true],
    ['thomas', false],
  ])('matches Tomás Silva with %j: %s', (query, expected) => {
    expect(isSearchMatch('Tomás Silva', query)).toBe(expected);
  });
});
