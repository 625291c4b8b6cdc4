import { getGaugeMaximum } from '../gaugeRange';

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
