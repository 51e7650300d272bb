import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { completionsOn } from './ledger';
import type { Ledger } from './ledger';
import type { LocalDate } from './model';
import { localDateOf } from './time';

const GRID_DAYS = 70;

export type Shade = 0 | 1 | 2 | 3;
export type ActivityDay = { date: LocalDate; count: number; shade: Shade };

export function shadeOf(count: number): Shade {
  if (count >= 6) return 3;
  if (count >= 3) return 2;
  return count >= 1 ? 1 : 0;
}

/** The 70 calendar days that end on `today`, oldest first. */
export function activityUntil(ledger: Ledger, today: LocalDate): ActivityDay[] {
  const end = parseISO(today);
  return Array.from({ length: GRID_DAYS }, (_, index) => {
    const date = localDateOf(subDays(end, GRID_DAYS - 1 - index));
    const count = completionsOn(ledger, date).length;
    return { date, count, shade: shadeOf(count) };
  });
}

export function bestComboOn(ledger: Ledger, date: LocalDate): number {
  return completionsOn(ledger, date).reduce((best, one) => Math.max(best, one.comboAtFinish), 0);
}
