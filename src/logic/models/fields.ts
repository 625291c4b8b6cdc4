import { z } from 'zod';

export const ID_LENGTH = 21;

/** `ID_LENGTH` base64url characters. */
export const idSchema = z.string().regex(new RegExp(`^[\\w-]{${ID_LENGTH}}$`));

/** An ISO 8601 instant in UTC, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();

/** The device whose sensors produced the data. */
export const sensorSourceSchema = z.enum(['phone', 'watch']);
export type SensorSource = z.infer<typeof sensorSourceSchema>;
