import { range } from 'd3-array';

import {
  convertFromKmh,
  convertToKmh,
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

  it.each([
    ['US', 'mph'],
    ['GB', 'mph'],
    ['CA', 'kmh'],
    [null, 'kmh'],
  ])('starts region %s in %s', (regionCode, expectedUnit) => {
    expect(getRegionSpeedUnit(regionCode)).toBe(expectedUnit);
  });
});
