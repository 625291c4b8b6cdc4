/** The phases of a swing, in time order. */
export const PHASES = [
  { key: 'prepMs', color: 'phasePreparation' },
  { key: 'accelMs', color: 'phaseAcceleration' },
  { key: 'followMs', color: 'phaseFollowThrough' },
] as const;
