import { range } from 'd3-array';

import {
  convertFromKmh,
  convertToKmh,
  getLowestKmhDisplayedAs,
  getRegionSpeedUnit,
  roundToDisplayedSpeed,
} from '../speedUnits';

describe('speed units', () => {
  it('converts by the international mile', () => {
    expect(convertFromKmh(160.9344, 'mph')).toBeCloseTo(100, 10);
  });

  it('displays every whole mph value unchanged after storing it in km/h', () => {
    const speedsMph = range(1, 187);

    const displayedMph = speedsMph.map((speed) =>
      roundToDisplayedSpeed(convertToKmh(speed, 'mph'), 'mph'),
    );

    expect(displayedMph).toEqual(speedsMph);
  });

  it('finds the km/h value at which each whole mph value begins', () => {
    for (const speedMph of range(1, 187)) {
      const lowestKmh = getLowestKmhDisplayedAs(speedMph, 'mph');

      expect(roundToDisplayedSpeed(lowestKmh, 'mph')).toBe(speedMph);
      expect(roundToDisplayedSpeed(lowestKmh - 0.1, 'mph')).toBeLessThan(speedMph);
    }
  });

  it.each([
    ['US', 'mph'],
    ['GB', 'mph'],
    ['CA', 'kmh'],
    [null, 'kmh'],
  ])('starts region %s in %s', (regionCode, expectedUnit) => {
    expect(getRegionSpeedUnit(regionCode)).toBe(expectedUnit);
  });
});
