import {
  array,
  boolean,
  integer,
  isoDate,
  isoTimestamp,
  literal,
  minValue,
  nonEmpty,
  nullable,
  number,
  object,
  optional,
  picklist,
  pipe,
  string,
  variant,
} from 'valibot';
import type { GenericSchema } from 'valibot';

import type { Completion, Marker, Session, Task } from './model';
import type { Settings } from './settings';

const text = pipe(string(), nonEmpty());
const timestamp = pipe(string(), isoTimestamp());
const localDate = pipe(string(), isoDate());
const count = pipe(number(), integer(), minValue(0));
const answer = picklist([1, 2, 3]);
const resistance = picklist([1, 2, 3, 4, 5]);

export const versionSchema: GenericSchema<number> = count;

export const taskSchema: GenericSchema<Task> = object({
  id: text,
  title: text,
  ease: answer,
  motivation: answer,
  resistance,
  status: picklist(['pending', 'postponed', 'done', 'split', 'deleted']),
  parentId: nullable(text),
  createdAt: timestamp,
  updatedAt: timestamp,
  doneAt: nullable(timestamp),
  postponeCount: count,
  postponedUntilIndex: nullable(count),
  postponedOn: optional(localDate),
});

export const markerSchema: GenericSchema<Marker> = object({
  id: text,
  purged: literal(true),
  status: picklist(['deleted', 'split']),
  updatedAt: timestamp,
});

export const completionSchema: GenericSchema<Completion> = object({
  id: text,
  taskId: text,
  doneAt: timestamp,
  localDate,
  resistance,
  points: count,
  comboAtFinish: count,
});

export const sessionSchema: GenericSchema<Session> = object({
  id: text,
  date: localDate,
  completedCount: count,
  lastResistance: nullable(resistance),
  combo: count,
  lastDoneAt: nullable(timestamp),
  points: count,
  bigDone: boolean(),
  lastAnswer: optional(
    variant('kind', [
      object({ kind: literal('postponed'), resistance }),
      object({ kind: literal('split'), taskId: text }),
    ]),
  ),
});

export const settingsSchema: GenericSchema<Settings> = object({
  adIntroSeen: boolean(),
  adConsent: picklist(['unknown', 'personalized', 'generic']),
  trackingStatus: picklist(['undetermined', 'granted', 'denied', 'restricted']),
  lastSyncAt: nullable(timestamp),
  schemaVersion: count,
  consentStarted: optional(boolean()),
  lastHeardAt: optional(timestamp),
  cloudLink: optional(object({ mark: text, madeAt: timestamp, pauseSeen: optional(boolean()) })),
  damageSeen: optional(array(string())),
});
