import { buildPlayer } from '@dev/fixtures/builders';

import { getCsvFileName } from '../csvFileName';

function getFileName(name: string | null): string {
  const player = buildPlayer({ name });
  return getCsvFileName('2026-05-01', [buildPlayer(), player], player.id);
}

it.each([
  ['Ana María', 'Ana-María'],
  ['../Leo: "U12"', 'Leo-U12'],
  ['अनिल', 'अनिल'],
  ['❤️', 'player-2'],
  [null, 'player-2'],
])('writes the name %j as %s', (name, expectedSlug) => {
  expect(getFileName(name)).toBe(`velarc-swings-${expectedSlug}-2026-05-01.csv`);
});

it('stays within 255 bytes for 30 graphemes of several code points each', () => {
  const bytes = new TextEncoder().encode(getFileName('श्री'.repeat(30)));

  expect(bytes.length).toBeLessThanOrEqual(255);
});
