// The hands of a right-handed player. The phone is upright, from (-30, -80) to (30, 52).

/** A finger, or the rest of a hand. Every field but `transform` is SVG path data. */
export interface HandPart {
  outline: string;
  creases?: string;
  nail?: string;
  wristStrap?: string;
  transform?: string;
}

function transformParts(parts: HandPart[], transform: string): HandPart[] {
  return parts.map((part) => ({
    ...part,
    transform: part.transform ? `${transform} ${part.transform}` : transform,
  }));
}

function repeatPart(part: HandPart, transforms: string[]): HandPart[] {
  return transforms.map((transform) => ({ ...part, transform }));
}

/** A finger that comes from behind the phone. Its middle joint is at the origin. */
const FINGERTIP: HandPart = {
  outline:
    'M2 -10C12 -11 22 -10 29 -8.5C36 -7 42 -6 46 -4C53 -1 52 9 44 10C37 10.5 31 9 26 9C18 9 10 10 2 10C-11 10 -11 -9 2 -10Z',
  creases: 'M3 -4Q5 0 3 4M25 -3Q26.5 0 25 3',
  nail: 'M37 -2.5L44 -1.5C48.5 0 48 6.5 43 6.5L36.5 6C34.5 4 34.5 -0.5 37 -2.5Z',
};

/** A finger that curls behind the phone. It joins the back of the hand at the origin. */
const FINGER_BASE: HandPart = {
  outline: 'M0 -9C12 -9.5 26 -10 36 -9C48 -8 48 9 36 9C24 9.5 12 9 0 9',
  creases: 'M30 -4Q32 0 30 4M35 -3Q36.5 0 35 3M-15 -5Q-10 0 -15 5',
};

/** The palm side of a fist, with the thumb across the screen. */
export const HANDSHAKE_GRIP: HandPart[] = [
  ...repeatPart(FINGERTIP, [
    'translate(-32 30) rotate(14) scale(0.82)',
    'translate(-37 11) rotate(15) scale(0.96)',
    'translate(-39 -9) rotate(16)',
    'translate(-37 -40) rotate(14) scale(0.94)',
  ]),
  {
    outline:
      'M190 86C150 58 104 32 84 14C76 7 72 -4 66 -13C59 -24 50 -34 40 -37C32 -39 22 -37 13 -36C3 -34 -8 -29 -14 -24C-21 -18 -16 -9 -7 -11C1 -12 8 -15 14 -16C19 -16 23 -15 25 -12C17 0 18 18 28 29C19 36 19 52 30 57C38 60 46 57 55 61C80 76 116 116 148 146',
    creases: 'M28 29C33 34 41 37 49 37M15 -30Q17 -26 16 -22',
    nail: 'M-3 -27L-11 -22.5C-15 -19 -12 -15 -8 -16L0 -19C1 -22 0 -25 -3 -27Z',
    wristStrap: 'M91 20Q83 48 62 66',
  },
];

/** The palm side of a hand, with the thumb along the screen. */
export const THUMB_GRIP: HandPart[] = [
  ...repeatPart(FINGERTIP, [
    'translate(-32 34) rotate(16) scale(0.8)',
    'translate(-36 15) rotate(20) scale(0.94)',
    'translate(-38 -5) rotate(23)',
    'translate(-37 -29) rotate(26) scale(0.92)',
  ]),
  {
    outline:
      'M160 134C130 98 92 62 76 40C70 31 68 20 63 9C59 -1 53 -11 45 -18C40 -23 35 -29 32 -35C29 -43 26 -51 21 -56C14 -62 5 -56 8 -47C10 -40 11 -33 15 -26C18 -20 21 -14 22 -8C14 6 15 28 26 40C17 48 18 62 28 68C34 72 40 72 46 78C66 98 90 144 110 180',
    creases: 'M26 40C30 45 37 50 44 52M19 -29Q22 -33 27 -33',
    nail: 'M13 -44L11.5 -50C11 -55 17 -57 20 -52L23 -46C21 -43 16 -42 13 -44Z',
    wristStrap: 'M82 48Q72 71 51 84',
  },
];

/** The back of a hand, with the index finger across the screen and the thumb behind the phone. */
export const PADDLE_GRIP: HandPart[] = [
  { outline: 'M-66 38C-62 16 -52 -4 -31.5 -20V30' },
  {
    outline:
      'M-170 128C-136 100 -96 70 -78 52C-66 38 -44 8 -26 -1C-18 -5 -4 -12 8 -18C20 -23 32 -28 43 -31C54 -33 58 -20 48 -15C38 -10 27 -6 17 -1C10 3 3 6 -1 10Q-5 17 4 17L18 16V65L0 71C-14 76 -30 84 -44 92C-66 106 -100 152 -126 182',
    creases:
      'M11 -14Q15 -11 15 -7M32 -23Q35 -21 35 -17M-23 9Q-17 10 -17 16M-28 35L-48 48M-23 52L-43 61M-33 19L-53 39',
    nail: 'M41 -27L46 -28.5C51 -29 53 -22 48 -20L44 -18.5C41 -20 40 -24 41 -27Z',
    wristStrap: 'M-84 58Q-73 83 -52 98',
  },
  ...repeatPart(FINGER_BASE, [
    'translate(-1 63.3) rotate(-16) scale(0.84)',
    'translate(-3 46.8) rotate(-14) scale(0.98)',
    'translate(-4 28) rotate(-14) scale(1.04)',
  ]),
];

/** The back of a fist, with the thumb behind the phone. */
const BAT_TOP_HAND: HandPart[] = [
  { outline: 'M-86 -32C-72 -52 -54 -64 -33 -66V-20' },
  {
    outline:
      'M-200 -42C-160 -36 -116 -29 -96 -31C-74 -34 -46 -52 -26 -54C-18 -55 -8 -54 0 -54L14 -52V12L-4 16C-14 17 -24 20 -36 21C-58 24 -78 20 -94 21C-120 22 -160 32 -200 36',
    creases: 'M-34 -40L-60 -29M-32 -24L-60 -17M-32 -7L-58 -4',
  },
  ...repeatPart(FINGER_BASE, [
    'translate(-2 8.2) rotate(-3) scale(0.84)',
    'translate(-5 -8.3) rotate(-3)',
    'translate(-5 -26.7) rotate(-3) scale(1.04)',
    'translate(-6 -45.1) rotate(-2)',
  ]),
];

/** The left hand holds the phone, and the right hand closes over its thumb. */
export const BAT_GRIP: HandPart[] = [
  ...transformParts(HANDSHAKE_GRIP, 'translate(0 10) scale(-0.94 0.94)'),
  ...transformParts(BAT_TOP_HAND, 'translate(0 -14) scale(0.94)'),
];

/** Seen from in front of the player: the left hand, then the right hand over its thumb. */
export const CLUB_GRIP: HandPart[] = transformParts(
  [
    {
      outline:
        'M66 -230C54 -186 36 -140 22 -116C14 -104 -4 -92 -10 -70L-10 -6C4 2 22 4 32 -2C40 -6 42 -13 41 -18C49 -21 52 -29 50 -35C57 -40 58 -47 56 -53C62 -66 62 -84 66 -98C78 -126 110 -174 130 -206',
      creases: 'M41 -18Q32 -15 24 -18M50 -35Q42 -32 34 -35M30 -50L38 -80M44 -54L49 -76',
      wristStrap: 'M25 -122Q44 -107 69 -104',
    },
    {
      outline:
        'M-134 -186C-110 -154 -74 -112 -62 -86C-58 -74 -62 -54 -61 -36C-61 -22 -54 -10 -50 2C-47 12 -46 24 -42 34C-38 44 -26 50 -14 51C-3 51 -2 37 -12 35C-18 34 -23 31 -25 26C-27 14 -26 -4 -21 -16Q-18 -21 -15 -15C-12 -6 -9 2 -7 10C-6 18 -4 27 0 32C6 39 17 35 16 25C15 18 15 11 14 5C14 -4 17 -14 17 -26C17 -54 -4 -82 -17 -106C-30 -132 -52 -182 -70 -218',
      creases:
        'M-18 -19Q-20 -30 -25 -40M-1 8Q4 6 9 7M-39 28L-33 26M-36 34L-31 31M-52 -24Q-47 -19 -41 -22',
      nail: 'M1 20L2.5 27C5 33 13 31 12.5 25L11.5 18C8 16 4 17 1 20Z',
    },
  ],
  'rotate(180)',
);
