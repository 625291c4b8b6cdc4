import { buildSwingSeries } from './buildSwingSeries';
import { computeSpeedBuckets } from '../speedBuckets';

describe('computeSpeedBuckets', () => {
  it('keeps one bucket for each swing of a short session', () => {
    const buckets = computeSpeedBuckets(buildSwingSeries([70, 90, 80]), 3);

    expect(buckets.map((bucket) => bucket.averageKmh)).toEqual([70, 90, 80]);
  });

  it('summarises consecutive swings of a longer session', () => {
    expect(computeSpeedBuckets(buildSwingSeries([70, 90, 80, 50, 60]), 2)).toMatchObject([
      { slowestKmh: 70, averageKmh: 80, bestKmh: 90 },
      { slowestKmh: 50, averageKmh: 55, bestKmh: 60 },
    ]);
  });

  it('counts indexes from the first swing of the session', () => {
    const [, lastBucket] = computeSpeedBuckets(buildSwingSeries([70, 90, 80, 50, 60]), 2);

    expect(lastBucket).toMatchObject({ bestSwingIndex: 4, centerIndex: 3.5 });
  });

  it('reduces 3,000 swings to maxBucketCount', () => {
    expect(computeSpeedBuckets(buildSwingSeries(Array(3000).fill(80)), 40)).toHaveLength(40);
  });
});
