import { BackupFileError } from './transferResults';

// Far above the longest valid line. Without a limit, a file with no line breaks would fill memory.
export const MAX_LINE_LENGTH = 1_000_000;

/** Returns the non-blank lines that `chunk` completes. A null `chunk` ends the stream. */
type DecodeLines = (chunk: Uint8Array | null) => string[];

/** Decodes a UTF-8 stream, without its byte-order mark, into lines. Invalid UTF-8 throws. */
export function createLineDecoder(): DecodeLines {
  const textDecoder = new TextDecoder('utf-8', { fatal: true });
  let incompleteLine = '';

  // The decoder is never flushed: a file that ends inside a character is truncated, not invalid.
  function decodeText(chunk: Uint8Array): string {
    try {
      return textDecoder.decode(chunk, { stream: true });
    } catch (cause) {
      throw new BackupFileError('wrongEncoding', { cause });
    }
  }

  return function decodeLines(chunk) {
    const lines = (incompleteLine + (chunk ? decodeText(chunk) : '')).split('\n');
    const isLastLineComplete = !chunk || lines[lines.length - 1].length > MAX_LINE_LENGTH;
    incompleteLine = isLastLineComplete ? '' : (lines.pop() ?? '');
    return lines.filter((line) => line.trim() !== '');
  };
}
