import { addMinutes } from 'date-fns/addMinutes';

import type { Resistance, Session, Timestamp } from './model';

const COMBO_WINDOW_MINUTES = 30;

export function pointsFor(resistance: Resistance, combo: number): number {
  // The multiplier is counted in tenths, so the result is whole without rounding.
  const tenths = Math.min(10 + (combo - 1), 20);
  return resistance * tenths;
}

/** The last moment at which a Done still extends the combo. */
export function comboDeadline(lastDoneAt: Timestamp): number {
  return addMinutes(Date.parse(lastDoneAt), COMBO_WINDOW_MINUTES).getTime();
}

/** The combo that a Done at `now` would extend, or 0 when there is none. */
export function runningCombo(
  { combo, lastDoneAt }: Pick<Session, 'combo' | 'lastDoneAt'>,
  now: number,
): number {
  return lastDoneAt !== null && now <= comboDeadline(lastDoneAt) ? combo : 0;
}
