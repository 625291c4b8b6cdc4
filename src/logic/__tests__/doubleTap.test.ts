import { isUnintendedSecondTap, type Tap } from '../doubleTap';

const FIRST_TAP: Tap = { timestampMs: 1000, x: 200, y: 600, controlKey: 'start' };
const SECOND_TAP: Tap = { timestampMs: 1150, x: 206, y: 592, controlKey: 'stop' };

describe('isUnintendedSecondTap', () => {
  it.each([60, 250])('is true for another control under the finger after %i ms', (delayMs) => {
    const tap = { ...SECOND_TAP, timestampMs: FIRST_TAP.timestampMs + delayMs };

    expect(isUnintendedSecondTap(tap, FIRST_TAP)).toBe(true);
  });

  it('is false for the unchanged control', () => {
    expect(isUnintendedSecondTap({ ...SECOND_TAP, controlKey: 'start' }, FIRST_TAP)).toBe(false);
  });

  it('is false after half a second', () => {
    expect(isUnintendedSecondTap({ ...SECOND_TAP, timestampMs: 1500 }, FIRST_TAP)).toBe(false);
  });

  it('is false for the adjacent control', () => {
    expect(isUnintendedSecondTap({ ...SECOND_TAP, x: 244, y: 600 }, FIRST_TAP)).toBe(false);
  });
});
