import type { SwingRepository } from '@/storage/swingRepository';

import type { ToastStore } from '../toastStore';
import type { SwingList } from './swingList';
import type { SwingSaver } from './swingSaver';

/** What the swing store's actions work with. */
export interface SwingContext {
  repository: SwingRepository;
  saver: SwingSaver;
  toastStore: ToastStore;
  getList: () => SwingList;
  updateList: (update: (list: SwingList) => Partial<SwingList>) => void;
}
