import type { SwingSummary } from '@/logic/models/swing';
import type { SwingRepository } from '@/storage/swingRepository';

import type { SwingList } from './swingList';
import type { SwingSaver } from './swingSaver';
import type { ToastStore } from '../toasts/toastStore';

/** What the swing store's actions work with. */
export interface SwingContext {
  repository: SwingRepository;
  saver: SwingSaver;
  toastStore: ToastStore;
  /** Imported swings that `finishImport` has yet to list. A later change of one removes it. */
  importedSummariesById: Map<string, SwingSummary>;
  getList: () => SwingList;
  updateList: (update: (list: SwingList) => Partial<SwingList>) => void;
}

/** True while a save of the swing, such as Undo, is pending. It supersedes any earlier change. */
export function isSavePending({ saver }: SwingContext, id: string): boolean {
  return saver.pendingSwingsById.has(id);
}
