import { createFakeReportError } from '@dev/fakes/fakeReportError';
import type { FakeStorage } from '@dev/fakes/fakeStorage';

import { createStorageContext } from '../repository';

export function createTestContext(storage: FakeStorage) {
  return createStorageContext({ storage, reportError: createFakeReportError() }, () => 'UTC');
}
