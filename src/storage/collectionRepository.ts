import { createStore } from 'zustand/vanilla';

import {
  createPagedCollection,
  type CollectionDefinition,
  type Identified,
  type PagedCollection,
} from './pagedCollection';
import type { LoadStatus, Repository, StorageContext } from './repository';

interface CollectionState<Item> {
  loadStatus: LoadStatus;
  itemsById: ReadonlyMap<string, Item>;
}

/** Small items that are all held in memory. A change resolves to false if its first write fails. */
export interface CollectionRepository<Item> extends Repository<CollectionState<Item>> {
  /** In the order in which they were added. */
  listItems: () => Item[];
  /** Adds or replaces by id. */
  saveItems: (items: readonly Item[]) => Promise<boolean>;
  /** Saves the result of `mergeItem` for each of `items` and the current item with its id. */
  mergeItems: (
    items: readonly Item[],
    mergeItem: (currentItem: Item | undefined, item: Item) => Item,
  ) => Promise<boolean>;
  deleteItems: (ids: readonly string[]) => Promise<boolean>;
  /** Counts the invalid items, and each unreadable page as one. They stay in storage. */
  countUnreadable: () => number;
}

export function createCollectionRepository<Item extends Identified>(
  { storage, writeQueue, reportError, getLaunchKeys }: StorageContext,
  definition: CollectionDefinition<Item>,
): CollectionRepository<Item> {
  const state = createStore<CollectionState<Item>>(() => ({
    loadStatus: 'loading',
    itemsById: new Map(),
  }));
  /** The changes that `collection` does not have yet. Null is a deletion. */
  const pendingItems = new Map<string, Item | null>();
  let collection: PagedCollection<Item> | null = null;

  function publishItems(items: Iterable<readonly [string, Item]>, loadStatus: LoadStatus): void {
    const itemsById = new Map(items);
    for (const [id, item] of pendingItems) {
      if (item) itemsById.set(id, item);
      else itemsById.delete(id);
    }
    state.setState({ loadStatus, itemsById });
  }

  async function readCollection(): Promise<PagedCollection<Item>> {
    collection ??= createPagedCollection(storage, await getLaunchKeys(), definition);
    await collection.readPages();
    publishItems(
      collection.listItems().map((item) => [item.id, item]),
      collection.hasUnreadPages() ? 'partial' : 'ready',
    );
    return collection;
  }

  async function writePendingItems(): Promise<void> {
    const pages = collection ?? (await readCollection());
    for (const [id, item] of pendingItems) {
      if (item) pages.putItem(item);
      else pages.removeItem(id);
    }
    pendingItems.clear();
    await pages.writeDirtyPages();
  }

  async function loadData(): Promise<void> {
    try {
      await getLaunchKeys();
      await writeQueue.enqueueTask(readCollection);
    } catch (error) {
      reportError(error);
      state.setState({ loadStatus: 'failed' });
    }
  }

  async function commitChanges(changes: readonly [string, Item | null][]): Promise<boolean> {
    if (changes.length === 0) return true;
    for (const [id, item] of changes) pendingItems.set(id, item);
    const { itemsById, loadStatus } = state.getState();
    publishItems(itemsById, loadStatus);
    if (!collection) await loadData();
    return writeQueue.enqueueWrite(writePendingItems);
  }

  function saveItems(items: readonly Item[]): Promise<boolean> {
    return commitChanges(items.map((item) => [item.id, item]));
  }

  return {
    state,
    loadData,
    listItems: () => [...state.getState().itemsById.values()],
    saveItems,
    mergeItems: (items, mergeItem) =>
      saveItems(items.map((item) => mergeItem(state.getState().itemsById.get(item.id), item))),
    deleteItems: (ids) => commitChanges(ids.map((id) => [id, null])),
    countUnreadable: () => collection?.countUnreadable() ?? 0,
    resetState() {
      collection = null;
      pendingItems.clear();
      state.setState(state.getInitialState());
    },
  };
}
