/** Sets the process's IANA time zone. Defined only in `timeZoneEnvironment.js`. */
declare function setTimeZone(timeZone: string): void;
