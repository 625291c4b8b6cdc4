import { createNameEntries, parseNameList } from '../nameList';

describe('parseNameList', () => {
  it.each([
    ['lines', 'Maya\nLeo\nNoor'],
    ['CRLF and blank lines', '\r\nMaya\r\n\r\n  \r\nLeo\r\nNoor\r\n'],
    ['commas', 'Maya, Leo,Noor,'],
    ['semicolons', 'Maya; Leo;; Noor'],
    ['mixed separators', 'Maya, Leo\nNoor'],
    ['a last name after "and"', 'Maya, Leo and Noor'],
    ['a last name after a comma and "&"', 'Maya, Leo, & Noor'],
    ['a spreadsheet row', 'Maya\tLeo\tNoor'],
    ['Arabic separators', 'Maya، Leo؛ Noor'],
    ['CJK separators', 'Maya、Leo，Noor。'],
    ['numbering of several styles', '1. Maya\n2) Leo\n#3 Noor'],
    ['numbering without spaces', '1.Maya\n2)Leo\n(3)Noor'],
    ['numbering with dashes and colons', '1 - Maya\n2: Leo\n10 – Noor'],
    ['numbering without punctuation', '1 Maya\n2 Leo\n3 Noor'],
    ['numbering on one line', '1. Maya 2. Leo 3. Noor'],
    ['numbering before tabs', '1.\tMaya\n2.\tLeo\n3.\tNoor'],
    ['lettering', 'a) Maya\nb) Leo\nc) Noor'],
    ['Arabic-Indic numbering', '١. Maya\n٢- Leo\n۳) Noor'],
    ['CJK numbering', '１．Maya\n2、Leo\n③Noor'],
    ['keycap numbering', '1️⃣ Maya\n2️⃣ Leo\n3️⃣ Noor'],
    ['bullets', '• Maya\n- Leo\n* Noor'],
    ['check boxes', '- [ ] Maya\n[x] Leo\n✅ Noor'],
    ['quotes', '"Maya", “Leo”, \'Noor\''],
    ['non-breaking spaces', '\u00A0Maya\u00A0\n2.\u00A0Leo\n\u3000Noor'],
    ['zero-width characters', '\uFEFFMaya\u200B\n\u200ELe\u00ADo\n\u200B\n\u202ANoor\u202C\u200D'],
    ['a header cell', 'Name\nMaya\nLeo\nNoor'],
    ['a header row', 'No.\tPlayer\tAge\n1\tMaya\t11\n2\tLeo\t12\n3\tNoor\t11'],
    ['headings and rules', 'Under 12:\nMaya\nLeo\n-----\nUnder 14:\nNoor'],
    ['dates beside the names', 'Maya,2014-03-01\nLeo,2013-11-20\nNoor,2014-07-09'],
    ['email addresses beside the names', 'Maya\tm@example.com\nLeo\tl@example.com\nNoor\t'],
  ])('reads %s', (_, text) => {
    expect(parseNameList(text)).toEqual(['Maya', 'Leo', 'Noor']);
  });

  it.each([
    '50 Cent',
    '2Pac',
    '3rd Sam',
    '23',
    'Jean-Luc',
    "D'Arcy O’Neil",
    "'Ana",
    'A. J. Smith',
    'Sam K.',
    'Sam 2',
    'Sam "Ace" Lee',
    'Leo (U12)',
    'ジョン・スミス',
    'علی\u200Cرضا',
    '👨‍👩‍👧',
  ])('keeps the name %s', (name) => {
    expect(parseNameList(`Maya\n${name}`)).toEqual(['Maya', name]);
  });

  it('joins the name columns of a spreadsheet', () => {
    const text = 'First name\tLast name\nMaya\tLopez\nLeo\tBerg';

    expect(parseNameList(text)).toEqual(['Maya Lopez', 'Leo Berg']);
  });

  it('keeps a comma inside a quoted cell', () => {
    expect(parseNameList('"Lopez, Maya"\n"Berg, Leo"')).toEqual(['Lopez, Maya', 'Berg, Leo']);
  });

  it('skips a localized header', () => {
    expect(parseNameList('NOMBRE\nMaya', ['Nombre'])).toEqual(['Maya']);
  });

  it('keeps a single name that equals a header', () => {
    expect(parseNameList('Player')).toEqual(['Player']);
  });

  it.each(['', ' \n\t', ',;', '•', '1.', '\u200B'])('finds no name in %j', (text) => {
    expect(parseNameList(text)).toEqual([]);
  });
});

describe('createNameEntries', () => {
  it.each([
    ['case', 'Maya', 'MAYA'],
    ['Unicode composition', 'Zo\u00EB', 'Zoe\u0308'],
    ['character width', 'Leo', 'Ｌｅｏ'],
    ['apostrophe', "O'Neil", 'O’Neil'],
    ['Turkish case', 'İpek Işık', 'ipek ışık'],
  ])('marks a duplicate that differs in %s', (_, name, duplicate) => {
    const entries = createNameEntries([name, duplicate], []);

    expect(entries.map((entry) => entry.duplicateSource)).toEqual([null, 'list']);
  });

  it('marks a name that the roster has', () => {
    expect(createNameEntries(['maya'], ['Maya'])[0].duplicateSource).toBe('roster');
  });

  it('treats names with different diacritics as different', () => {
    expect(createNameEntries(['Lê'], ['Le'])[0].duplicateSource).toBeNull();
  });

  it('keeps 30 graphemes of several code points each', () => {
    const name = '👨‍👩‍👧'.repeat(30);

    expect(createNameEntries([name], [])[0]).toMatchObject({ name, isTruncated: false });
  });

  it('truncates a longer name to 30 graphemes', () => {
    const [entry] = createNameEntries(['👨‍👩‍👧'.repeat(31)], []);

    expect(entry).toMatchObject({ name: '👨‍👩‍👧'.repeat(30), isTruncated: true });
  });

  it('marks names that are equal after truncation', () => {
    const entries = createNameEntries([`${'a'.repeat(30)}b`, `${'a'.repeat(30)}c`], []);

    expect(entries[1].duplicateSource).toBe('list');
  });
});
