import { z } from 'zod';

import { splitIntoBatches } from '@/logic/splitIntoBatches';
import type { KeyValueStorage } from '@/services/types';

import { readValues } from './batchOperations';
import { getKeySuffixes } from './storageKeys';
import { encodeValue } from './versionedValue';

// A full page of summaries or sessions is about 50 KB, and a save rewrites one page of each.
export const MAX_PAGE_ITEM_COUNT = 250;

// Bounds the time that decoding blocks the JS thread, so that Start responds during a long load.
const READ_BATCH_PAGE_COUNT = 20;

interface Identified {
  id: string;
}

interface Page<Item> {
  key: string;
  items: Item[];
}

/** Items stored in numbered pages. Changes stay in memory until `writeDirtyPages`. */
export interface PagedCollection<Item> {
  storage: KeyValueStorage;
  keyPrefix: string;
  /** The readable pages, in ascending order. No other stored page is ever overwritten. */
  pages: Page<Item>[];
  /** The page that receives new items. It has the highest page number in storage. */
  openPage: Page<Item> | null;
  nextPageNumber: number;
  pagesByItemId: Map<string, Page<Item>>;
  dirtyPages: Set<Page<Item>>;
  /** The ids of removed items that a stored page may still hold. */
  unwrittenRemovalIds: Set<string>;
  /** The keys of pages that are corrupt or failed to read. Newer versions are not included. */
  damagedPageKeys: string[];
}

interface PagedCollectionOptions<Item> {
  storage: KeyValueStorage;
  /** The result of `storage.getAllKeys`. */
  storedKeys: readonly string[];
  keyPrefix: string;
  /** Only validates. Defaults and transforms are not applied. */
  itemSchema: z.ZodType<Item>;
}

/** Validates a page in place, because parsing would copy every item. */
function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  const compiledSchema = z.compile(z.array(itemSchema));
  return z.custom<Item[]>((items) => z.validate(compiledSchema, items));
}

/** Skips unreadable pages. If two pages hold the same id, the later page's item is kept. */
export async function readPagedCollection<Item extends Identified>({
  storage,
  storedKeys,
  keyPrefix,
  itemSchema,
}: PagedCollectionOptions<Item>): Promise<PagedCollection<Item>> {
  const pageNumbers = getKeySuffixes(storedKeys, keyPrefix)
    .map(Number)
    .filter(Number.isInteger)
    .sort((first, second) => first - second);
  const pageKeys = pageNumbers.map((pageNumber) => keyPrefix + pageNumber);
  const pageSchema = createPageSchema(itemSchema);
  const collection: PagedCollection<Item> = {
    storage,
    keyPrefix,
    pages: [],
    openPage: null,
    nextPageNumber: Math.max(-1, ...pageNumbers) + 1,
    pagesByItemId: new Map(),
    dirtyPages: new Set(),
    unwrittenRemovalIds: new Set(),
    damagedPageKeys: [],
  };

  for (const batch of splitIntoBatches(pageKeys, READ_BATCH_PAGE_COUNT)) {
    const results = await readValues(storage, batch, pageSchema);
    results.forEach((result, index) => {
      const key = batch[index];
      collection.openPage = null;
      if (result.status === 'valid') appendPage(collection, { key, items: result.value });
      else if (result.status !== 'newerVersion') collection.damagedPageKeys.push(key);
    });
  }
  return collection;
}

function appendPage<Item extends Identified>(
  collection: PagedCollection<Item>,
  page: Page<Item>,
): void {
  for (const { id } of page.items) {
    removeItem(collection, id);
    collection.pagesByItemId.set(id, page);
  }
  collection.pages.push(page);
  collection.openPage = page;
}

function getPageWithCapacity<Item extends Identified>(
  collection: PagedCollection<Item>,
): Page<Item> {
  const { openPage, keyPrefix, nextPageNumber } = collection;
  if (openPage && openPage.items.length < MAX_PAGE_ITEM_COUNT) return openPage;

  const page = { key: keyPrefix + nextPageNumber, items: [] };
  collection.nextPageNumber += 1;
  appendPage(collection, page);
  return page;
}

export function listItems<Item>(collection: PagedCollection<Item>): Item[] {
  return collection.pages.flatMap((page) => page.items);
}

/** Replaces the item with the same id in its page, or appends `item` to the last page. */
export function putItem<Item extends Identified>(
  collection: PagedCollection<Item>,
  item: Item,
): void {
  let page = collection.pagesByItemId.get(item.id);
  if (page) {
    page.items = page.items.map((pageItem) => (pageItem.id === item.id ? item : pageItem));
  } else {
    page = getPageWithCapacity(collection);
    page.items.push(item);
    collection.pagesByItemId.set(item.id, page);
  }
  collection.dirtyPages.add(page);
}

export function removeItem<Item extends Identified>(
  collection: PagedCollection<Item>,
  id: string,
): void {
  const page = collection.pagesByItemId.get(id);
  if (!page) return;
  page.items = page.items.filter((item) => item.id !== id);
  collection.pagesByItemId.delete(id);
  collection.unwrittenRemovalIds.add(id);
  collection.dirtyPages.add(page);
}

/** Rejects at the first failed write. The unwritten pages stay dirty for the next call. */
export async function writeDirtyPages<Item>(collection: PagedCollection<Item>): Promise<void> {
  const { storage, dirtyPages } = collection;
  for (const page of [...dirtyPages]) {
    if (page.items.length === 0) await storage.removeItem(page.key);
    else await storage.setItem(page.key, encodeValue(page.items));
    dirtyPages.delete(page);
  }
  collection.unwrittenRemovalIds.clear();
}
