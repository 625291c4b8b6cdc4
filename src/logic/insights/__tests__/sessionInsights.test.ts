import { range } from 'd3-array';

import type { SwingSummary } from '@/logic/models/swing';

import { findInsights } from '../sessionInsights';
import { buildBlock, buildSwings, NON_DOMINANT, WARM_UP } from './buildBlocks';

/** From 100 to 89 km/h. */
const FADING_KMH = range(100, 88, -1);

const EARLIER = { sessionId: 'earlier', startedAtMs: 0 };
const USUAL_TEMPO = { backswingMs: 900, downswingMs: 300 };

function getInsights(sessionSwings: SwingSummary[], earlierSwings: SwingSummary[] = []) {
  const sportSwings = [...earlierSwings, ...sessionSwings];
  return findInsights({ sessionSwings, sportSwings, speedSplits: [] });
}

function getKinds(...parameters: Parameters<typeof getInsights>) {
  return getInsights(...parameters).map(({ kind }) => kind);
}

it.each([
  ['one swing', [100]],
  ['five fading swings', [100, 95, 90, 85, 80]],
  ['identical swings', Array<number>(12).fill(97.3)],
  ['one mishit at the end', [101, 99, 99, 101, 101, 99, 99, 101, 101, 99, 99, 60]],
  ['a swing without speed', [101, 99, 99, 101, 101, 99, 99, 0]],
])('finds nothing in %s', (_name, speedsKmh) => {
  expect(getInsights(buildSwings(speedsKmh))).toEqual([]);
});

it('returns only the first two insights', () => {
  const quickTempo = { backswingMs: 600, downswingMs: 300 };
  const swings = [
    ...buildSwings(FADING_KMH, { tempo: quickTempo }),
    ...buildBlock(4, 60, NON_DOMINANT),
  ];
  const earlierSwings = buildBlock(24, 100, { ...EARLIER, tempo: USUAL_TEMPO });

  expect(getKinds(swings, earlierSwings)).toEqual(['fade', 'tempo']);
});

describe('a fade', () => {
  it('has the drop from the first swing to the last', () => {
    expect(getInsights(buildSwings(FADING_KMH))).toMatchObject([
      { kind: 'fade', dropRatio: expect.closeTo(0.11), swingCount: 12 },
    ]);
  });

  it('is found after a slow start', () => {
    expect(getKinds(buildSwings([78, 80, 79, ...FADING_KMH]))).toEqual(['fade', 'slowStart']);
  });

  it('is not reported under 4 %, however significant', () => {
    expect(getInsights(buildSwings(range(100, 97, -0.01)))).toEqual([]);
  });

  it.each<[string, Partial<SwingSummary>, Partial<SwingSummary>]>([
    ['backhands after forehands', { strokeSide: 'forehand' }, { strokeSide: 'backhand' }],
    ['a step between unlabelled strokes', { sportId: 'badminton' }, { sportId: 'badminton' }],
    ['a non-dominant set', {}, NON_DOMINANT],
    ['a faster warm-up', WARM_UP, {}],
  ])('is not found in %s', (_name, firstFields, secondFields) => {
    const swings = [...buildBlock(8, 100, firstFields), ...buildBlock(8, 80, secondFields)];

    expect(getKinds(swings)).not.toContain('fade');
  });

  it('says when the strokes are unknown', () => {
    expect(getInsights(buildSwings(FADING_KMH, { sportId: 'tableTennis' }))).toMatchObject([
      { kind: 'fade', hasUnknownStrokes: true },
    ]);
  });
});

describe('a slow start', () => {
  it('has the deficit of the first three swings', () => {
    expect(getInsights([...buildSwings([85, 85, 85]), ...buildBlock(8, 100)])).toEqual([
      { kind: 'slowStart', deficitRatio: expect.closeTo(0.15), swingCount: 3 },
    ]);
  });

  it('is not found in a planned warm-up', () => {
    expect(getInsights([...buildBlock(3, 70, WARM_UP), ...buildBlock(8, 100)])).toEqual([]);
  });
});

describe('a gap', () => {
  it.each<[string, Partial<SwingSummary>, Partial<SwingSummary>]>([
    ['backhand', { strokeSide: 'forehand' }, { strokeSide: 'backhand' }],
    ['forehand', { strokeSide: 'backhand' }, { strokeSide: 'forehand' }],
    ['otherSide', {}, NON_DOMINANT],
    ['usualSide', NON_DOMINANT, {}],
  ])('names the slower group %s', (slowerGroup, fasterFields, slowerFields) => {
    const swings = [...buildBlock(4, 100, fasterFields), ...buildBlock(4, 80, slowerFields)];

    expect(getInsights(swings)).toEqual([
      { kind: 'gap', slowerGroup, deficitRatio: expect.closeTo(0.2) },
    ]);
  });

  it('needs three swings in each group', () => {
    expect(getInsights([...buildBlock(8, 100), ...buildBlock(2, 60, NON_DOMINANT)])).toEqual([]);
  });
});

describe('consistency', () => {
  const earlierSwings = buildBlock(100, 100, { ...EARLIER, noiseKmh: 4 });

  it.each([1, 9])('compares a spread of %i %% with the usual 4 %%', (noiseKmh) => {
    expect(getInsights(buildBlock(24, 100, { noiseKmh }), earlierSwings)).toEqual([
      {
        kind: 'consistency',
        spreadRatio: expect.closeTo(noiseKmh / 100),
        usualSpreadRatio: expect.closeTo(0.04),
      },
    ]);
  });

  it('is not compared with a short history', () => {
    expect(getInsights(buildBlock(24, 100), earlierSwings.slice(0, 12))).toEqual([]);
  });

  it('is not compared with later sessions', () => {
    const sessionSwings = buildBlock(24, 100, EARLIER);
    const sportSwings = [...sessionSwings, ...buildBlock(100, 100, { noiseKmh: 4 })];

    expect(findInsights({ sessionSwings, sportSwings, speedSplits: [] })).toEqual([]);
  });

  it('does not count progress between sessions as the usual spread', () => {
    const improvingSwings = [70, 85, 100].flatMap((meanKmh) =>
      buildBlock(12, meanKmh, { ...EARLIER, sessionId: String(meanKmh) }),
    );

    expect(getInsights(buildBlock(24, 100), improvingSwings)).toEqual([]);
  });
});

describe('tempo', () => {
  const earlierSwings = buildBlock(24, 100, { ...EARLIER, tempo: USUAL_TEMPO });

  it('is compared with the usual tempo', () => {
    const swings = buildBlock(8, 100, { tempo: { backswingMs: 720, downswingMs: 300 } });

    expect(getInsights(swings, earlierSwings)).toEqual([
      { kind: 'tempo', tempoRatio: expect.closeTo(2.4), usualTempoRatio: 3 },
    ]);
  });

  it('is not reported for a change from 3.0 to 2.9', () => {
    const swings = buildBlock(8, 100, { tempo: { backswingMs: 870, downswingMs: 300 } });

    expect(getInsights(swings, earlierSwings)).toEqual([]);
  });
});
