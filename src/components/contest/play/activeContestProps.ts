import type { Contest } from '@/logic/models/contest';
import type { SwingSummary } from '@/logic/models/swing';

export interface ActiveContestProps {
  /** It has at least one pending turn. */
  contest: Contest;
  /** The swings that count in `contest`, oldest first. */
  swings: readonly SwingSummary[];
}
