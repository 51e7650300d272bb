import * as v from '@badrap/valita';

import type { Completion, Marker, Session, Task } from './model';
import type { Settings } from './settings';

export type Schema<T> = v.Type<T>;

const DATE = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|[+-][01]\d:[0-5]\d)`;

const matching = (pattern: RegExp): Schema<string> => v.string().assert((one) => pattern.test(one));
const oneOf = <const T extends string | number>(...values: T[]): Schema<T> =>
  v.union(...values.map((value) => v.literal(value)));

const text = v.string().assert((one) => one !== '');
const timestamp = matching(new RegExp(`^${DATE}${TIME}$`));
const localDate = matching(new RegExp(`^${DATE}$`));
const count = v.number().assert((one) => Number.isInteger(one) && one >= 0);
const answer = oneOf(1, 2, 3);
const resistance = oneOf(1, 2, 3, 4, 5);

export const versionSchema: Schema<number> = count;

export const taskSchema: Schema<Task> = v.object({
  id: text,
  title: text,
  ease: answer,
  motivation: answer,
  resistance,
  status: oneOf('pending', 'postponed', 'done', 'split', 'deleted'),
  parentId: text.nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
  doneAt: timestamp.nullable(),
  postponeCount: count,
  postponedUntilIndex: count.nullable(),
  postponedOn: localDate.optional(),
});

export const markerSchema: Schema<Marker> = v.object({
  id: text,
  purged: v.literal(true),
  status: oneOf('deleted', 'split'),
  updatedAt: timestamp,
});

export const taskOrMarkerSchema: Schema<Task | Marker> = v.union(taskSchema, markerSchema);

export const completionSchema: Schema<Completion> = v.object({
  id: text,
  taskId: text,
  doneAt: timestamp,
  localDate,
  resistance,
  points: count,
  comboAtFinish: count,
});

export const sessionSchema: Schema<Session> = v.object({
  id: text,
  date: localDate,
  completedCount: count,
  lastResistance: resistance.nullable(),
  combo: count,
  lastDoneAt: timestamp.nullable(),
  points: count,
  bigDone: v.boolean(),
  lastAnswer: v
    .union(
      v.object({ kind: v.literal('postponed'), resistance }),
      v.object({ kind: v.literal('split'), taskId: text }),
    )
    .optional(),
});

export const settingsSchema: Schema<Settings> = v.object({
  adIntroSeen: v.boolean(),
  adConsent: oneOf('unknown', 'personalized', 'generic'),
  trackingStatus: oneOf('undetermined', 'granted', 'denied', 'restricted'),
  lastSyncAt: timestamp.nullable(),
  schemaVersion: count,
  consentStarted: v.boolean().optional(),
  lastHeardAt: timestamp.optional(),
  cloudLink: v
    .object({ mark: text, madeAt: timestamp, pauseSeen: v.boolean().optional() })
    .optional(),
  damageSeen: v.array(v.string()).optional(),
});
