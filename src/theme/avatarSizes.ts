export const AVATAR_SIZES = {
  xs: { diameter: 24, ringWidth: 1.5, fontSize: 11, maxInitialCount: 1 },
  sm: { diameter: 32, ringWidth: 2, fontSize: 13, maxInitialCount: 2 },
  md: { diameter: 40, ringWidth: 2, fontSize: 16, maxInitialCount: 2 },
  lg: { diameter: 48, ringWidth: 2, fontSize: 20, maxInitialCount: 2 },
  xl: { diameter: 72, ringWidth: 3, fontSize: 30, maxInitialCount: 2 },
  hero: { diameter: 140, ringWidth: 3, fontSize: 60, maxInitialCount: 2 },
} as const;

export type AvatarSize = keyof typeof AVATAR_SIZES;

/** Two initials fit inside the ring at this fraction of `fontSize`. */
export const TWO_INITIALS_FONT_SCALE = 0.84;
