import { z } from 'zod';

/** In display order. */
export const SPORT_IDS = ['tennis', 'badminton', 'tableTennis', 'baseball', 'golf'] as const;

export const sportIdSchema = z.enum(SPORT_IDS);
export type SportId = z.infer<typeof sportIdSchema>;
