import { bisector } from 'd3-array';

import type { SwingSummary } from '../models/swing';

/** Binary search in summaries that are in ascending `startedAtMs`. */
export const startTimeBisector = bisector((summary: SwingSummary) => summary.startedAtMs);
