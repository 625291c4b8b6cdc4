// Far above the longest valid line. Without a limit, a file with no line breaks would fill memory.
export const MAX_LINE_LENGTH = 1_000_000;

/** Returns the non-blank lines that `chunk` completes. A null `chunk` ends the stream. */
type DecodeLines = (chunk: Uint8Array | null) => string[];

/** Decodes a UTF-8 stream, without its byte-order mark, into lines. */
export function createLineDecoder(): DecodeLines {
  const textDecoder = new TextDecoder();
  let incompleteLine = '';

  return function decodeLines(chunk) {
    const text = chunk ? textDecoder.decode(chunk, { stream: true }) : textDecoder.decode();
    const lines = (incompleteLine + text).split('\n');
    const isLastLineComplete = !chunk || lines[lines.length - 1].length > MAX_LINE_LENGTH;
    incompleteLine = isLastLineComplete ? '' : (lines.pop() ?? '');
    return lines.filter((line) => line.trim() !== '');
  };
}
