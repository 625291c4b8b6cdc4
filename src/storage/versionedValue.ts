import { z } from 'zod';

import { parseJson } from '@/logic/parseJson';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export type DecodedValue<Value> =
  { status: 'valid'; value: Value } | { status: 'missing' | 'corrupt' | 'newerVersion' };

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value });
}

export function decodeValue<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): DecodedValue<Value> {
  if (text === null) return { status: 'missing' };

  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return { status: 'corrupt' };
  if (envelope.data.version > FORMAT_VERSION) return { status: 'newerVersion' };

  const result = schema.safeParse(envelope.data.data);
  return result.success ? { status: 'valid', value: result.data } : { status: 'corrupt' };
}
