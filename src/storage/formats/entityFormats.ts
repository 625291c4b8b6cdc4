import { z } from 'zod';

import type { Calibration } from '@/logic/models/calibration';
import type { Contest } from '@/logic/models/contest';
import type { PartialProfile } from '@/logic/models/profile';
import type { Session } from '@/logic/models/session';
import type { SwingSummary } from '@/logic/models/swing';
import type { DeliveryRecord, OutboxRecord } from '@/logic/watch/delivery';
import type { LinkState } from '@/logic/watch/linkState';
import type { SelectionLog } from '@/logic/watch/selectionLog';
import type { WatchSettings } from '@/logic/watch/watchSettings';

import { createFormat, createUnversionedFormat } from './format';
import {
  migrateOutboxRecord,
  migrateSession,
  migrateSettings,
  migrateSummary,
  migrateSwing,
} from './migrations';
import { packOutboxEntry, packSwing, unpackOutboxEntry, unpackSwing } from './packing';
import * as version1 from './version1';
import * as version2 from './version2';

export const SWING_FORMAT = createFormat({
  version1Schema: version1.swingSchema,
  migrateData: migrateSwing,
  schema: version2.swingSchema,
  unpackData: unpackSwing,
  packValue: packSwing,
});

export const SUMMARY_FORMAT = createFormat({
  version1Schema: version1.summarySchema,
  migrateData: migrateSummary,
  schema: version2.summarySchema,
  unpackData: (summary): SwingSummary => summary,
  packValue: (summary) => summary,
});

export const SESSION_FORMAT = createFormat({
  version1Schema: version1.sessionSchema,
  migrateData: migrateSession,
  schema: version2.sessionSchema,
  unpackData: (session): Session => session,
  packValue: (session) => session,
});

export const CONTEST_FORMAT = createFormat({
  // Version 1 has no contests.
  version1Schema: z.never(),
  migrateData: (contest) => contest,
  schema: version2.contestSchema,
  unpackData: (contest): Contest => contest,
  packValue: (contest) => contest,
});

export const PROFILE_FORMAT = createFormat({
  version1Schema: version1.settingsSchema,
  migrateData: migrateSettings,
  schema: version2.profileSchema,
  unpackData: (profile): PartialProfile => profile,
  packValue: (profile) => profile,
});

export const OUTBOX_RECORD_FORMAT = createFormat({
  version1Schema: version1.outboxRecordSchema,
  migrateData: migrateOutboxRecord,
  schema: version2.outboxRecordSchema,
  unpackData: ({ index, entry }): OutboxRecord => ({ index, entry: unpackOutboxEntry(entry) }),
  packValue: ({ index, entry }) => ({ index, entry: packOutboxEntry(entry) }),
});

export const CALIBRATION_FORMAT = createUnversionedFormat<Calibration>(version1.calibrationSchema);
export const LINK_STATE_FORMAT = createUnversionedFormat<LinkState>(version1.linkStateSchema);
export const DELIVERY_RECORD_FORMAT = createUnversionedFormat<DeliveryRecord>(
  version1.deliveryRecordSchema,
);
export const WATCH_SETTINGS_FORMAT = createUnversionedFormat<Partial<WatchSettings>>(
  version2.watchSettingsSchema.partial(),
);
export const SELECTION_LOG_FORMAT = createUnversionedFormat<SelectionLog>(
  version2.selectionLogSchema,
);
