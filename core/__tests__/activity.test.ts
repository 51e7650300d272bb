import { HOUR, R } from '@/testing/builders';
import { Planner } from '@/testing/Planner';

import { activityUntil, bestComboOn, shadeOf } from '../activity';
import { emptyLedger } from '../ledger';

test('the grid has 70 distinct days across a clock change', () => {
  const dates = activityUntil(emptyLedger(), '2025-11-10').map(({ date }) => date);
  expect(new Set(dates).size).toBe(70);
  expect([dates[0], dates[69]]).toEqual(['2025-09-02', '2025-11-10']);
});

test('a task finished at 23:30 in New York counts on that day', () => {
  const day = new Planner([R[1]]);
  day.now = Date.parse('2026-07-09T03:30:00Z');
  expect(activityUntil(day.finish().ledger, '2026-07-09').slice(-2)).toEqual([
    { date: '2026-07-08', count: 1, shade: 1 },
    { date: '2026-07-09', count: 0, shade: 0 },
  ]);
});

test('shades change at 1, 3 and 6', () => {
  expect([0, 1, 2, 3, 5, 6, 40].map(shadeOf)).toEqual([0, 1, 1, 2, 2, 3, 3]);
});

test('the best combo of the day outlasts a break', () => {
  const day = new Planner([R[1], R[1], R[1]]).finish().finish().wait(HOUR).finish();
  expect(bestComboOn(day.ledger, day.day.session.date)).toBe(2);
});
