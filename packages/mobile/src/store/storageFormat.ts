// The device storage format: one key per location, one key per other section,
// and each value a JSON envelope `{ version, data }`.

import { z } from 'zod';
import {
  alertSettingsSchema,
  DEFAULT_ALERT_SETTINGS,
} from '../domain/alerts/alertSettings';
import { scheduledAlertSchema } from '../domain/alerts/scheduledAlert';
import { DEFAULT_PREFERENCES, preferencesSchema } from '../domain/preferences';
import { accountSchema } from '../domain/sync/account';

const STORAGE_VERSION = 1;
export const LOCATION_KEY_PREFIX = 'location:';
/** Entries that failed validation are moved under this prefix. */
export const UNREADABLE_KEY_PREFIX = 'unreadable:';

export const sectionsSchema = z.object({
  account: accountSchema.nullable(),
  alertSettings: alertSettingsSchema,
  preferences: preferencesSchema,
  scheduledAlerts: z.array(scheduledAlertSchema),
  /** True from when unreadable data is found until the driver dismisses the notice. */
  hasUnreadableDataNotice: z.boolean(),
  /** The locations whose alerts a sync turned off, until the driver dismisses the notice. */
  remotelyDisabledNicknames: z.array(z.string()),
});

export type Sections = z.infer<typeof sectionsSchema>;

export const DEFAULT_SECTIONS: Sections = {
  account: null,
  alertSettings: DEFAULT_ALERT_SETTINGS,
  preferences: DEFAULT_PREFERENCES,
  scheduledAlerts: [],
  hasUnreadableDataNotice: false,
  remotelyDisabledNicknames: [],
};

const envelopeSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  data: z.unknown(),
});

export function isSectionKey(key: string): key is keyof Sections {
  return Object.hasOwn(DEFAULT_SECTIONS, key);
}

export function serializeEntry(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Throws if `serialized` is not JSON, has another version or fails `schema`. */
export function parseEntry<Data>(
  serialized: string,
  schema: z.ZodType<Data>
): Data {
  return schema.parse(envelopeSchema.parse(JSON.parse(serialized)).data);
}
