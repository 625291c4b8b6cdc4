import { joinDetails } from '../joinDetails';

describe('joinDetails', () => {
  it('separates the present details with a dot', () => {
    expect(joinDetails('Tennis', false, '520 ms')).toBe('Tennis · 520 ms');
  });

  it.each([
    ['Arabic', 'الهدف', '١٠٥'],
    ['Persian', '۱۲:۰۰', '۱۰۵'],
  ])('separates %s details with a comma', (_language, first, second) => {
    expect(joinDetails(first, second)).toBe(`${first}\u060C ${second}`);
  });
});

describe('joinDetails with a name', () => {
  it('keeps the dot after an Arabic name in English text', () => {
    expect(joinDetails('\u2068نور\u2069', 'Today')).toBe('\u2068نور\u2069 · Today');
  });
});
