import { buildSwingSeries } from './buildSwingSeries';
import { computeSpeedAxis, createBarScale } from '../speedScales';

describe('createBarScale', () => {
  it('gives the fastest swing the full length', () => {
    expect(createBarScale(buildSwingSeries([83.7, 114.3]))(114.3)).toBe(1);
  });

  it('gives a single swing the full length', () => {
    expect(createBarScale(buildSwingSeries([80]))(80)).toBe(1);
  });

  it('keeps the bar of a much slower swing visible', () => {
    expect(createBarScale(buildSwingSeries([20, 150]))(20)).toBeGreaterThan(0.2);
  });

  it('draws nearly equal speeds at nearly equal lengths', () => {
    expect(createBarScale(buildSwingSeries([99.8, 100]))(99.8)).toBeGreaterThan(0.95);
  });
});

describe('computeSpeedAxis', () => {
  const swings = buildSwingSeries([110, 108, 100]);

  it('gives a drop of 10 km/h more than half of the axis', () => {
    const [lowKmh, highKmh] = computeSpeedAxis(swings);

    expect(10 / (highKmh - lowKmh)).toBeGreaterThan(0.5);
  });

  it('spans at least 10 km/h for equal speeds', () => {
    const [lowKmh, highKmh] = computeSpeedAxis(buildSwingSeries([80, 80]));

    expect(highKmh - lowKmh).toBeGreaterThanOrEqual(10);
  });

  it('never starts below zero', () => {
    expect(computeSpeedAxis(buildSwingSeries([3]))[0]).toBe(0);
  });

  it('extends to a nearby goal', () => {
    expect(computeSpeedAxis(swings, 115)[1]).toBeGreaterThan(115);
  });

  it('ignores a distant goal', () => {
    expect(computeSpeedAxis(swings, 160)).toEqual(computeSpeedAxis(swings));
  });
});
