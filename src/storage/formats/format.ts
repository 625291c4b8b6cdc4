import once from 'lodash/once';
import { z } from 'zod';

import type { TimeZone } from '@/logic/time/timeZones';

/** The version that storage, backups and watch messages are written in. */
export const FORMAT_VERSION = 2;

/** Where encoded data comes from. */
export interface DataOrigin {
  version: number;
  /** The zone of data that has no UTC offset. */
  timeZone: TimeZone;
}

/** Converts between one entity and its JSON data. */
export interface Format<Value> {
  /** Upgrades `data` to the current version. Returns undefined if it is invalid. */
  decodeData: (data: unknown, origin: DataOrigin) => Value | undefined;
  encodeValue: (value: Value) => unknown;
}

export interface ItemFormat<Value> extends Format<Value> {
  /** Returns the result of `decodeData` for each member of `dataList`. */
  decodeList: (dataList: readonly unknown[], origin: DataOrigin) => (Value | undefined)[];
}

interface FormatDefinition<Version1, Stored, Value> {
  version1Schema: z.ZodType<Version1>;
  migrateData: (data: Version1, timeZone: TimeZone) => Stored;
  schema: z.ZodType<Stored>;
  unpackData: (data: Stored) => Value;
  packValue: (value: Value) => Stored;
}

export function createFormat<Version1, Stored, Value>({
  version1Schema,
  migrateData,
  schema,
  unpackData,
  packValue,
}: FormatDefinition<Version1, Stored, Value>): ItemFormat<Value> {
  // On Hermes, an uncompiled schema takes most of a read's time.
  const getVersion1Schema = once(() => z.compile(version1Schema));
  const getSchema = once(() => z.compile(schema));
  const getListSchema = once(() => z.compile(z.array(schema)));

  function upgradeData(data: unknown, { version, timeZone }: DataOrigin): Stored | undefined {
    if (version === FORMAT_VERSION) return getSchema().safeParse(data).data;
    const version1Data = getVersion1Schema().safeParse(data).data;
    return version1Data === undefined ? undefined : migrateData(version1Data, timeZone);
  }

  function decodeData(data: unknown, origin: DataOrigin): Value | undefined {
    const currentData = upgradeData(data, origin);
    return currentData === undefined ? undefined : unpackData(currentData);
  }

  return {
    decodeData,
    decodeList(dataList, origin) {
      // Parsing a valid list in one call takes a third less time, which shortens the launch.
      const validList =
        origin.version === FORMAT_VERSION && getListSchema().safeParse(dataList).data;
      return validList
        ? validList.map(unpackData)
        : dataList.map((data) => decodeData(data, origin));
    },
    encodeValue: packValue,
  };
}

/** Returns the format of a value that `schema` accepts in every version. */
export function createUnversionedFormat<Value>(schema: z.ZodType<Value>): Format<Value> {
  return { decodeData: (data) => schema.safeParse(data).data, encodeValue: (value) => value };
}
