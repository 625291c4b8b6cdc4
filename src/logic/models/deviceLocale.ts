/** The device's language and region preferences. */
export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** ISO 3166-1 code, or null if the device reports none. */
  regionCode: string | null;
  /** Null if the device reports no preference. */
  is24HourClock: boolean | null;
}
