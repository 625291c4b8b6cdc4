/** In display order. */
export const SPORT_IDS = ['tennis', 'badminton', 'tableTennis', 'baseball', 'golf'] as const;
export type SportId = (typeof SPORT_IDS)[number];
