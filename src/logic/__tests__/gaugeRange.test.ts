import { getGaugeMaximum, separateMarkerRatios } from '../gaugeRange';

describe('getGaugeMaximum', () => {
  it('is lower for table tennis than for golf', () => {
    expect(getGaugeMaximum('tableTennis', 'kmh', 0)).toBeLessThan(
      getGaugeMaximum('golf', 'kmh', 0),
    );
  });

  it('is a round number in mph', () => {
    expect(getGaugeMaximum('tennis', 'mph', 0) % 10).toBe(0);
  });

  it('grows beyond a record above the usual range', () => {
    expect(getGaugeMaximum('tennis', 'kmh', 200)).toBeGreaterThan(200);
  });
});

describe('separateMarkerRatios', () => {
  it('keeps positions that are far enough apart', () => {
    expect(separateMarkerRatios(0.25, 0.75, 0.25)).toEqual([0.25, 0.75]);
  });

  it('separates equal positions', () => {
    expect(separateMarkerRatios(0.5, 0.5, 0.25)).toEqual([0.375, 0.625]);
  });

  it('keeps the order of the positions', () => {
    expect(separateMarkerRatios(0.625, 0.375, 0.5)).toEqual([0.75, 0.25]);
  });
});
