/** The number of base64url characters in an id. */
export const ID_LENGTH = 21;

/** The device whose sensors produced the data. */
export type SensorSource = 'phone' | 'watch';
