import type { Repositories } from '@/storage/repositories';

/** The dependencies of an export or a restore. */
export interface TransferContext {
  repositories: Repositories;
  /** `progressRatio` runs from 0 to 1. */
  reportProgress: (progressRatio: number) => void;
}
