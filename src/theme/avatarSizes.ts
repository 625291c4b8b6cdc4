export const AVATAR_SIZES = {
  xs: { diameter: 24, ringWidth: 1.5, fontSize: 11 },
  sm: { diameter: 32, ringWidth: 2, fontSize: 13 },
  md: { diameter: 40, ringWidth: 2, fontSize: 16 },
  lg: { diameter: 48, ringWidth: 2, fontSize: 20 },
  xl: { diameter: 72, ringWidth: 3, fontSize: 30 },
  hero: { diameter: 140, ringWidth: 3, fontSize: 60 },
} as const;

export type AvatarSize = keyof typeof AVATAR_SIZES;

/** Two initials fit inside the ring at this fraction of `fontSize`. */
export const TWO_INITIALS_FONT_SCALE = 0.84;
