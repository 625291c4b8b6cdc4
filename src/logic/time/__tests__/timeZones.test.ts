import { getUtcOffsetMinutes } from '../timeZones';

describe('getUtcOffsetMinutes', () => {
  it.each([
    ['UTC', '2026-05-01T00:00:00Z', 0],
    ['America/Los_Angeles', '2026-01-01T03:00:00Z', -480],
    ['Asia/Kathmandu', '2026-05-01T18:20:31Z', 345],
    ['Pacific/Kiritimati', '2026-12-31T12:00:00Z', 840],
    ['Europe/Berlin', '2026-03-29T00:59:59Z', 60],
    ['Europe/Berlin', '2026-03-29T01:00:00Z', 120],
  ])('finds that %s at %s is %i minutes from UTC', (timeZone, timestamp, expectedMinutes) => {
    expect(getUtcOffsetMinutes(Date.parse(timestamp), timeZone)).toBe(expectedMinutes);
  });
});
