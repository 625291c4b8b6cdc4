import type { Repositories } from '@/storage/repositories';

/** What an export or a restore works with. */
export interface TransferContext {
  repositories: Repositories;
  /** `progressRatio` runs from 0 to 1. */
  reportProgress: (progressRatio: number) => void;
}
