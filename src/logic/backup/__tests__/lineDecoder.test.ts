import fc from 'fast-check';
import splitIntoChunks from 'lodash/chunk';

import { createLineDecoder, MAX_LINE_LENGTH } from '../lineDecoder';

function decodeInChunks(text: string, chunkSizeBytes: number) {
  const chunks = splitIntoChunks([...new TextEncoder().encode(text)], chunkSizeBytes);
  return [...chunks.map((bytes) => Uint8Array.from(bytes)), null].flatMap(createLineDecoder());
}

describe('createLineDecoder', () => {
  it('keeps multi-byte characters whole at any chunk size', () => {
    const lineArbitrary = fc.string({ unit: 'grapheme' }).map((text) => JSON.stringify(text));

    fc.assert(
      fc.property(fc.array(lineArbitrary), fc.integer({ min: 1, max: 9 }), (lines, chunkSize) => {
        expect(decodeInChunks(lines.join('\n'), chunkSize)).toEqual(lines);
      }),
      { seed: 1 },
    );
  });

  it('drops a byte-order mark that spans chunks', () => {
    expect(decodeInChunks('\uFEFFfirst\n', 1)).toEqual(['first']);
  });

  it('skips blank lines', () => {
    expect(decodeInChunks('\nfirst\n \r\n\nsecond\n\n', 4)).toEqual(['first', 'second']);
  });

  it('does not buffer more than MAX_LINE_LENGTH while it waits for a line break', () => {
    const chunk = new TextEncoder().encode('x'.repeat(MAX_LINE_LENGTH + 1));

    expect(createLineDecoder()(chunk)).toHaveLength(1);
  });
});
