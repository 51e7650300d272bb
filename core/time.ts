import { lightFormat } from 'date-fns/lightFormat';

import type { LocalDate, Timestamp } from './model';

export function localDateOf(time: number | Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function timestampOf(time: number): Timestamp {
  return new Date(time).toISOString();
}

/** The time now, but always after `previous`: a slow clock must not lose to the past. */
export function stampAfter(previous: Timestamp | null, now: number): Timestamp {
  return timestampOf(previous === null ? now : Math.max(now, Date.parse(previous) + 1));
}

/** Code-unit order, which unlike `localeCompare` is the same on every device. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
