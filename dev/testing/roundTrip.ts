import { FORMAT_VERSION, type Format } from '@/storage/formats/format';

/** Returns `value` as the app reads it after storing it, or undefined if it would be unreadable. */
export function roundTripValue<Value>(value: Value, format: Format<Value>): Value | undefined {
  const data: unknown = JSON.parse(JSON.stringify(format.encodeValue(value)));
  return format.decodeData(data, { version: FORMAT_VERSION, timeZone: null });
}
