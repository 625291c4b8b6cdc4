import { ascending, sum } from 'd3-array';
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import partition from 'lodash/partition';

import type { Format, ItemFormat } from './formats/format';
import { getKeySuffixes } from './storageKeys';
import { type ReadResult, type VersionedStorage } from './versionedStorage';

// A full page of summaries or sessions is 30–60 KB, and a save rewrites one page of each.
export const MAX_PAGE_ITEM_COUNT = 250;

// Bounds the time that decoding blocks the JS thread, so that Start responds during a long load.
const READ_BATCH_PAGE_COUNT = 20;

export interface Identified {
  id: string;
}

interface PageContents<Item> {
  items: Item[];
  /** The data of the invalid items, which is written back unchanged. */
  invalidData: unknown[];
}

interface Page<Item> extends PageContents<Item> {
  key: string;
  /** Only a `valid` page is ever written. */
  status: 'valid' | 'unread' | 'corrupt' | 'newerVersion';
}

const PAGE_STATUSES: Record<ReadResult<unknown>['status'], Page<unknown>['status']> = {
  valid: 'valid',
  missing: 'valid',
  readFailed: 'unread',
  dropped: 'unread',
  corrupt: 'corrupt',
  newerVersion: 'newerVersion',
};

export interface CollectionDefinition<Item> {
  keyPrefix: string;
  itemFormat: ItemFormat<Item>;
}

/** Items stored in numbered pages. Changes stay in memory until `writeDirtyPages`. */
export interface PagedCollection<Item> {
  /** Reads the pages that have not been read successfully. */
  readPages: () => Promise<void>;
  hasUnreadPages: () => boolean;
  /** Counts the invalid items, and each unreadable page as one. */
  countUnreadable: () => number;
  /** Empties the pages that are corrupt or unread. Those of a newer version stay. */
  discardDamagedPages: () => void;
  getItem: (id: string) => Item | undefined;
  hasItem: (id: string) => boolean;
  listItems: () => Item[];
  /** Replaces the item with the same id in its page, or appends `item` to the last page. */
  putItem: (item: Item) => void;
  removeItem: (id: string) => void;
  /** Puts the items in ascending order across the pages, and returns them. */
  sortItems: (getSortKey: (item: Item) => number) => Item[];
  /** True if `id` was removed, and a stored page may still hold it. */
  isRemovalUnwritten: (id: string) => boolean;
  /** After a failure, the pages stay dirty for the next call. */
  writeDirtyPages: () => Promise<void>;
}

function createPageFormat<Item>(itemFormat: ItemFormat<Item>): Format<PageContents<Item>> {
  return {
    decodeData(data, origin) {
      if (!Array.isArray(data)) return undefined;
      const decodedItems = itemFormat.decodeList(data, origin);
      return {
        items: compact(decodedItems),
        invalidData: data.filter((_, index) => decodedItems[index] === undefined),
      };
    },
    encodeValue: ({ items, invalidData }) => items.map(itemFormat.encodeValue).concat(invalidData),
  };
}

/** `storedKeys` lists every key in `storage`. Call `readPages` before any other method. */
export function createPagedCollection<Item extends Identified>(
  storage: VersionedStorage,
  storedKeys: readonly string[],
  { keyPrefix, itemFormat }: CollectionDefinition<Item>,
): PagedCollection<Item> {
  const pageFormat = createPageFormat(itemFormat);
  const pageNumbers = getKeySuffixes(storedKeys, keyPrefix)
    .map(Number)
    .filter(Number.isInteger)
    .sort(ascending);
  const pages = pageNumbers.map((pageNumber) => createPage(pageNumber, 'unread'));
  const pagesByItemId = new Map<string, Page<Item>>();
  const dirtyPages = new Set<Page<Item>>();
  const unwrittenRemovalIds = new Set<string>();
  let lastPageNumber = pageNumbers.at(-1) ?? -1;

  function createPage(pageNumber: number, status: Page<Item>['status']): Page<Item> {
    return { key: keyPrefix + pageNumber, status, items: [], invalidData: [] };
  }

  function listItems(): Item[] {
    return ([] as Item[]).concat(...pages.map((page) => page.items));
  }

  function listUnreadPages(): Page<Item>[] {
    return pages.filter((page) => page.status === 'unread');
  }

  function applyReadResult(page: Page<Item>, result: ReadResult<PageContents<Item>>): void {
    page.status = PAGE_STATUSES[result.status];
    if (result.status !== 'valid') return;

    for (const item of result.value.items) {
      if (pagesByItemId.has(item.id)) continue;
      pagesByItemId.set(item.id, page);
      page.items.push(item);
    }
    page.invalidData = result.value.invalidData;
    if (result.isUpgraded || page.items.length < result.value.items.length) dirtyPages.add(page);
  }

  function getPageWithCapacity(): Page<Item> {
    const lastPage = pages.at(-1);
    if (lastPage?.status === 'valid' && lastPage.items.length < MAX_PAGE_ITEM_COUNT) {
      return lastPage;
    }

    lastPageNumber += 1;
    const page = createPage(lastPageNumber, 'valid');
    pages.push(page);
    return page;
  }

  return {
    async readPages() {
      // Last page first: if two pages hold the same id, the later one has the current item.
      for (const batch of chunk(listUnreadPages().reverse(), READ_BATCH_PAGE_COUNT)) {
        const results = await storage.readValues(
          batch.map((page) => page.key),
          pageFormat,
        );
        batch.forEach((page, index) => applyReadResult(page, results[index]));
      }
    },
    hasUnreadPages: () => listUnreadPages().length > 0,
    countUnreadable: () =>
      sum(pages, (page) => (page.status === 'valid' ? page.invalidData.length : 1)),
    discardDamagedPages() {
      for (const page of pages) {
        if (page.status !== 'unread' && page.status !== 'corrupt') continue;
        page.status = 'valid';
        dirtyPages.add(page);
      }
    },
    getItem: (id) => pagesByItemId.get(id)?.items.find((item) => item.id === id),
    hasItem: (id) => pagesByItemId.has(id),
    listItems,
    putItem(item) {
      let page = pagesByItemId.get(item.id);
      if (page) {
        page.items = page.items.map((pageItem) => (pageItem.id === item.id ? item : pageItem));
      } else {
        page = getPageWithCapacity();
        page.items.push(item);
        pagesByItemId.set(item.id, page);
      }
      dirtyPages.add(page);
    },
    removeItem(id) {
      const page = pagesByItemId.get(id);
      if (!page) return;
      page.items = page.items.filter((item) => item.id !== id);
      pagesByItemId.delete(id);
      unwrittenRemovalIds.add(id);
      dirtyPages.add(page);
    },
    sortItems(getSortKey) {
      const items = listItems();
      const isSorted = items.every(
        (item, index) => index === 0 || getSortKey(items[index - 1]) <= getSortKey(item),
      );
      if (isSorted) return items;

      items.sort((first, second) => getSortKey(first) - getSortKey(second));
      for (const page of pages) {
        const pageItems = items.splice(0, page.items.length);
        if (pageItems.some((item, index) => item !== page.items[index])) dirtyPages.add(page);
        page.items = pageItems;
        for (const { id } of pageItems) pagesByItemId.set(id, page);
      }
      return listItems();
    },
    isRemovalUnwritten: (id) => unwrittenRemovalIds.has(id),
    async writeDirtyPages() {
      if (dirtyPages.size === 0) return;
      const [emptyPages, filledPages] = partition(
        [...dirtyPages],
        (page) => page.items.length + page.invalidData.length === 0,
      );
      await storage.removeKeys(emptyPages.map((page) => page.key));
      await storage.writeValues(
        filledPages.map((page) => [page.key, page]),
        pageFormat,
      );
      dirtyPages.clear();
      unwrittenRemovalIds.clear();
    },
  };
}
