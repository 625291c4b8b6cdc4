import { range } from 'd3-array';

import { findSpeedSource, sampleSpeedSourceSwings } from '../speedSourceRule';
import { buildBlock } from './buildBlocks';

/** Builds nine swings whose terms rise from 30 and 70 km/h by the given steps. */
function buildSplits(armStepKmh: number, wristStepKmh: number) {
  return range(9).map((index) => ({
    handSpeedAtPeakKmh: 30 + armStepKmh * index,
    maxSpeedKmh: 100 + (armStepKmh + wristStepKmh) * index,
  }));
}

describe('findSpeedSource', () => {
  it('names the wrist, with its term in the fastest and the slowest third', () => {
    // The wrist terms are 70, 72 and 74 km/h in the slowest third, and 82, 84 and 86 in the fastest.
    expect(findSpeedSource(buildSplits(0, 2))).toMatchObject({
      source: 'wrist',
      fastestKmh: 84,
      slowestKmh: 72,
    });
  });

  it('names the arm', () => {
    expect(findSpeedSource(buildSplits(2, 0))).toMatchObject({ source: 'arm' });
  });

  it('names neither if both rise in proportion', () => {
    expect(findSpeedSource(buildSplits(0.6, 1.4))).toBeNull();
  });

  it('does not name a term that gives less than half of the gap', () => {
    expect(findSpeedSource(buildSplits(0.9, 1.1))).toBeNull();
  });
});

describe('sampleSpeedSourceSwings', () => {
  it('takes the most frequent stroke', () => {
    const backhands = buildBlock(8, 80, { strokeSide: 'backhand' });
    const forehands = buildBlock(6, 100, { strokeSide: 'forehand' });

    expect(sampleSpeedSourceSwings([...forehands, ...backhands])).toEqual(backhands);
  });

  it('takes 60 of 3,000 swings', () => {
    expect(sampleSpeedSourceSwings(buildBlock(3000, 100))).toHaveLength(60);
  });
});
