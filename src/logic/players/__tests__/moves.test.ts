import { buildPlayer, buildSwing } from '@dev/fixtures/builders';

import type { Handedness } from '../../models/settings';
import type { Swing } from '../../models/swing';
import { correctStrokeSide } from '../moves';

/** Returns the side of a right-hander's forehand after a move to a player who is `handed`. */
function moveForehand(overrides: Partial<Swing>, handed: Handedness) {
  const swing = buildSwing({ strokeSide: 'forehand', ...overrides });
  const edit = correctStrokeSide(swing, buildPlayer({ handed: 'right' }), buildPlayer({ handed }));
  return { ...swing, ...edit }.strokeSide;
}

describe('correctStrokeSide', () => {
  it('mirrors a detected side for the other handedness', () => {
    expect(moveForehand({ strokeSideBasis: 'right' }, 'left')).toBe('backhand');
  });

  it('keeps a detected side for the same handedness', () => {
    expect(moveForehand({ strokeSideBasis: 'right' }, 'right')).toBe('forehand');
  });

  it("keeps a side that was detected while the owner had the new owner's handedness", () => {
    expect(moveForehand({ strokeSideBasis: 'left' }, 'left')).toBe('forehand');
  });

  it('keeps a side that the user has set', () => {
    expect(moveForehand({ strokeSideBasis: 'manual' }, 'left')).toBe('forehand');
  });

  it('treats a tennis side without a basis as detected', () => {
    expect(moveForehand({ sportId: 'tennis' }, 'left')).toBe('backhand');
  });

  it('treats a badminton side without a basis as set by the user', () => {
    expect(moveForehand({ sportId: 'badminton' }, 'left')).toBe('forehand');
  });

  it('leaves a swing without a side unlabelled', () => {
    expect(moveForehand({ strokeSide: null }, 'left')).toBeNull();
  });
});
