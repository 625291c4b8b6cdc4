/** The Velarc mark: a swing arc, its trail and the ball. The app and the icon script share it. */
export const BRAND_MARK = {
  viewBoxSize: 100,
  arcPath:
    'M4.5 6C1 52 16 95 47.5 95C72 95 85 67 91 42L72.5 37.5C69 58 62 80 47 80C27 80 10 48 4.5 6Z',
  trailPath:
    'M25.5 15C25 42 34 65 47 65C54 65 57 57 58.5 49C55.5 54 52.5 57.5 48.5 57.5C39 57.5 30 38 25.5 15Z',
  trailOpacity: 0.5,
  ball: { cx: 85, cy: 18, r: 12.8 },
} as const;
