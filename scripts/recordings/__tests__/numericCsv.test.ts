import { parseNumericCsv } from '../numericCsv';

const COLUMNS = ['t', 'ax'];

it.each([
  ['plain text', 't,ax\n0,9.81\n1250,-0.5'],
  ['a byte-order mark', '\uFEFFt,ax\n0,9.81\n1250,-0.5\n'],
  ['CRLF line ends', 't,ax\r\n0,9.81\r\n1250,-0.5\r\n'],
  ['CR line ends', 't,ax\r0,9.81\r1250,-0.5\r'],
  ['semicolons', 't;ax\n0;9.81\n1250;-0.5'],
  ['tabs', 't\tax\n0\t9.81\n1250\t-0.5'],
  ['blank rows', '\nt,ax\n\n0,9.81\n,\n1250,-0.5\n \n'],
  ['reordered columns', 'ax,t\n9.81,0\n-0.5,1250'],
  ['an extra column', 't,note,ax\n0,"slow, low",9.81\n1250,,-0.5'],
  ['trailing delimiters', 't,ax\n0,9.81,\n1250,-0.5,'],
  ['upper case and spaces', ' T , Ax \n0, 9.81\n1250, -0.5'],
  ['quoted cells', '"t","ax"\n"0","9.81"\n"1250","-0.5"'],
  ['title rows', 'sep=;\nTennis, Monday, court 2\nt;ax\n0;9.81\n1250;-0.5'],
  ['decimal commas', 't;ax\n0;9,81\n1250;-0,5'],
  ['quoted decimal commas', 't,ax\n0,"9,81"\n1250,"-0,5"'],
  ['digit grouping', 't,ax\n0,9.81\n"1,250",-0.5'],
  ['digit grouping and decimal commas', 't;ax\n0;9,81\n1.250;-0,5'],
  ['exponents', 't,ax\n0,9.81E+00\n1.25e3,-5e-1'],
  ['a typographic minus sign', 't,ax\n0,9.81\n1250,−0.5'],
])('reads a file with %s', (_description, text) => {
  expect(parseNumericCsv(text, COLUMNS)).toEqual([
    { t: 0, ax: 9.81 },
    { t: 1250, ax: -0.5 },
  ]);
});

it('reads nan as a missing value', () => {
  expect(parseNumericCsv('t,ax\n0,nan', COLUMNS)).toEqual([{ t: 0, ax: NaN }]);
});

it.each([
  ['no content', '', 'line 1: column t is missing'],
  ['a missing column', 'Title\nt,ay\n0,1', 'line 2: column ax is missing'],
  ['a duplicated column', 't,ax,ax\n0,1,2', 'line 1: column ax is duplicated'],
  ['only a header', 't,ax\n', 'line 1: no rows'],
  ['text in a cell', 't,ax\n0,1\n\n10,fast', /^line 4: .* column ax, found "fast"/],
  ['an empty cell', 't,ax\n0,', /^line 2: .* column ax/],
  ['a truncated row', 't,ax\n0,1\n10', /^line 3: .* column ax/],
  ['a bad cell after a cell of two lines', 't,ax,note\n0,1,"a\nb"\n10,?,', 'line 4:'],
  ['an unclosed quote', 't,ax\n0,1\n10,"2\n20,3', 'line 3:'],
  ['an unquoted decimal comma', 't,ax\n0,9,81', 'line 2: expected 2 cells, found 3'],
  ['both decimal separators', 't;ax\n0;9,81\n10;9.81', /^line 3: .* found "9.81"/],
  ['only ambiguous commas', 't;ax\n0;9,810', 'line 2: "9,810" is ambiguous'],
])('names the line of a file with %s', (_description, text, expectedMessage) => {
  expect(() => parseNumericCsv(text, COLUMNS)).toThrow(expectedMessage);
});
