import { parseNumericCsv } from '../numericCsv';

const COLUMNS = ['t', 'ax'];

it.each([
  ['plain text', 't,ax\n0,9.81\n1250,-0.5\n'],
  ['a byte-order mark', '\uFEFFt,ax\n0,9.81\n1250,-0.5\n'],
  ['CRLF line ends', 't,ax\r\n0,9.81\r\n1250,-0.5\r\n'],
  ['CR line ends', 't,ax\r0,9.81\r1250,-0.5\r'],
  ['semicolons', 't;ax\n0;9.81\n1250;-0.5\n'],
  ['tabs', 't\tax\n0\t9.81\n1250\t-0.5\n'],
  ['blank rows', '\nt,ax\n\n0,9.81\n,\n1250,-0.5\n \n'],
  ['reordered columns', 'ax,t\n9.81,0\n-0.5,1250\n'],
  ['an extra column', 't,note,ax\n0,"slow, low",9.81\n1250,,-0.5\n'],
  ['trailing delimiters', 't,ax\n0,9.81,\n1250,-0.5,\n'],
  ['upper case and spaces', ' T , Ax \n0, 9.81\n1250, -0.5\n'],
  ['quoted cells', '"t","ax"\n"0","9.81"\n"1250","-0.5"\n'],
  ['title rows', 'sep=;\nTennis, Monday, court 2\nt;ax\n0;9.81\n1250;-0.5\n'],
  ['a row of units', 't,ax\nms,m/s2\n0,9.81\n1250,-0.5\n'],
  ['decimal commas', 't;ax\n0;9,81\n1250;-0,5\n'],
  ['quoted decimal commas', 't,ax\n0,"9,81"\n1250,"-0,5"\n'],
  ['digit grouping', 't,ax\n0,9.81\n"1,250",-0.5\n'],
  ['digit grouping and decimal commas', 't;ax\n0;9,81\n1.250;-0,5\n'],
  ['exponents', 't,ax\n0,9.81E+00\n1.25e3,-5e-1\n'],
  ['a typographic minus sign', 't,ax\n0,9.81\n1250,−0.5\n'],
  ['no line end after the last row', 't,ax\n0,9.81\n1250,-0.50'],
  ['an empty last column', 't,ax,note\n0,9.81,slow\n1250,-0.5,\n'],
  ['an omitted last column', 't,ax,note\n0,9.81,slow\n1250,-0.5\n'],
])('reads a file with %s', (_description, text) => {
  expect(parseNumericCsv(text, COLUMNS)).toEqual([
    { t: 0, ax: 9.81 },
    { t: 1250, ax: -0.5 },
  ]);
});

it.each([
  ['before a delimiter', '10'],
  ['before a delimiter and then terminated', '10\n'],
  ['after a delimiter', '10,'],
  ['after a sign', '10,-'],
  ['between integer digits', '10,1'],
  ['between decimals', '10,1.2'],
  ['before an exponent', '10,1.25'],
  ['after the sign of an exponent', '10,1.25e-'],
  ['inside an exponent', '10,1.25e-0'],
  ['inside quotes', '10,"1.2'],
])('ignores a last row that is truncated %s', (_description, lastRow) => {
  expect(parseNumericCsv(`t,ax\n0,9.81e+00\n${lastRow}`, COLUMNS)).toEqual([{ t: 0, ax: 9.81 }]);
});

it.each(['nan', 'NA', 'n/a', 'null', '-inf'])('reads %s as a missing value', (cell) => {
  expect(parseNumericCsv(`t,ax\n0,${cell}`, COLUMNS)).toEqual([{ t: 0, ax: NaN }]);
});

it.each([
  ['no content', '', 'line 1: column t is missing'],
  ['a missing column', 'Title\nt,ay\n0,1', 'line 2: column ax is missing'],
  ['a duplicated column', 't,ax,ax\n0,1,2', 'line 1: column ax is duplicated'],
  ['only a header', 't,ax\n', 'line 1: no rows'],
  ['text in a cell', 't,ax\n0,1\n\n10,fast', /^line 4: .* column ax, found "fast"/],
  ['an empty cell', 't,ax\n0,', /^line 2: .* column ax/],
  ['a truncated row before the last', 't,ax\n0,1\n10\n20,1', /^line 3: .* column ax/],
  ['a bad cell after a cell of two lines', 't,ax,note\n0,1,"a\nb"\n10,?,', 'line 4:'],
  ['an unclosed quote', 't,ax\n0,1\n10,"2\n20,3', 'line 3:'],
  ['an unquoted decimal comma', 't,ax\n0,9,81', 'line 2: expected 2 cells, found 3'],
  ['both decimal separators', 't;ax\n0;9,81\n10;9.81', /^line 3: .* found "9.81"/],
  ['only ambiguous commas', 't;ax\n0;9,810', 'line 2: "9,810" is ambiguous'],
])('names the line of a file with %s', (_description, text, expectedMessage) => {
  expect(() => parseNumericCsv(text, COLUMNS)).toThrow(expectedMessage);
});
