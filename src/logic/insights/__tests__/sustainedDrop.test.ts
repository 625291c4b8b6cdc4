import { range } from 'd3-array';

import type { SwingSummary } from '@/logic/models/swing';

import { hasSustainedDrop } from '../sustainedDrop';
import { buildBlock, buildSwings, NON_DOMINANT } from './buildBlocks';

it.each([
  [[90, 90, 90, 90], true],
  [[91, 91, 91, 91], false],
  [[100, 80, 80, 80], false],
  [[99, 99, 99, 50], false],
])('after swings at 100 km/h, returns for %j: %s', (speedsKmh, expected) => {
  expect(hasSustainedDrop([...buildBlock(8, 100), ...buildSwings(speedsKmh)])).toBe(expected);
});

it('finds a gradual drop of 12 % over 120 swings', () => {
  expect(hasSustainedDrop(buildSwings(range(100, 88, -0.1)))).toBe(true);
});

it('needs five earlier swings', () => {
  expect(hasSustainedDrop([...buildBlock(4, 100), ...buildBlock(4, 80)])).toBe(false);
});

it.each<[string, Partial<SwingSummary>, Partial<SwingSummary>]>([
  ['backhands after forehands', { strokeSide: 'forehand' }, { strokeSide: 'backhand' }],
  ['a step between unlabelled strokes', { sportId: 'badminton' }, { sportId: 'badminton' }],
  ['a non-dominant set', {}, NON_DOMINANT],
])('ignores %s', (_name, firstFields, secondFields) => {
  const swings = [...buildBlock(8, 100, firstFields), ...buildBlock(4, 80, secondFields)];

  expect(hasSustainedDrop(swings)).toBe(false);
});
