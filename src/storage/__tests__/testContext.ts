import { createFakeReportError } from '@dev/fakes/fakeErrorLog';
import type { FakeStorage } from '@dev/fakes/fakeStorage';

import { createStorageContext } from '../repository';

export function createTestContext(storage: FakeStorage) {
  return createStorageContext({ storage, reportError: createFakeReportError() }, () => 'UTC');
}
