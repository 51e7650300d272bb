import { DAY, finished, HOUR, MINUTE, pendingTask, R } from '@/testing/builders';
import { Planner } from '@/testing/Planner';

import { isResting } from '../day';
import { sessionOn } from '../session';
import { bringBackPostponed, deleteTask, editTask, finishCard, reversalOf } from '../transitions';

const resting = (day, id) => isResting(day.ledger.open.get(id), day.day.session);

describe('Postpone', () => {
  test('check 7: the task is back after three completions, and the combo holds', () => {
    const day = new Planner([R[1], R[5], R[2], R[2], R[3], R[3]]).finish().postpone();
    expect(day.ledger.open.get('B')).toMatchObject({
      status: 'postponed',
      postponeCount: 1,
      postponedUntilIndex: 4,
    });
    expect(day.day.session).toMatchObject({ combo: 1, points: 10 });
    expect(resting(day.finish().finish(), 'B')).toBe(true);
    expect(resting(day.finish(), 'B')).toBe(false);
    expect(day.day.session.combo).toBe(4);
  });

  test('the return at the end of the session is no edit', () => {
    const day = new Planner([R[1]]).postpone();
    const stored = day.ledger.open.get('A');
    expect(day.day).toMatchObject({ card: null, postponedCount: 1 });
    expect(day.wait(DAY).card).toMatchObject({ phase: 'Start', task: stored });
  });

  test('an edit keeps a resting task resting and a returned one in line', () => {
    const day = new Planner([R[1]]).postpone();
    const rename = () =>
      day.apply(editTask(day.ledger, day.ledger.open.get('A'), { title: 'x', ...R[5] }, day.now));
    expect(rename().day.card).toBeNull();
    day.wait(DAY);
    expect(rename().card.task).toMatchObject({ title: 'x', resistance: 5, status: 'pending' });
  });

  test('bringing tasks back clears the last answer', () => {
    const day = new Planner([R[1], R[4]]).postpone().postpone();
    expect(day.day.session.lastAnswer).toEqual({ kind: 'postponed', resistance: 4 });
    day.apply(bringBackPostponed(day.ledger, day.now));
    expect(day.day).toMatchObject({ postponedCount: 0, session: { lastAnswer: undefined } });
  });

  test('a Done clears the last answer', () => {
    expect(new Planner([R[1], R[4]]).postpone().finish().day.session.lastAnswer).toBeUndefined();
  });
});

test('check 8: a split archives the parent, earns nothing and keeps the combo', () => {
  const day = new Planner([R[1], R[5]]).finish().split({ z: R[4], y: R[4], x: R[4] });
  expect(day.ledger.entries.get('B').task.status).toBe('split');
  expect(day.day.session).toMatchObject({ points: 10, combo: 1 });
  expect(day.finishAll().map(({ task }) => `${task.parentId}.${task.id}`)).toEqual([
    'B.z',
    'B.y',
    'B.x',
  ]);
});

test('a deleted task leaves the line but keeps its record', () => {
  const day = new Planner([R[1]]);
  day.apply(deleteTask(day.card.task, day.now));
  expect(day.day.card).toBeNull();
  expect(day.ledger.entries.get('A').task).toMatchObject({ status: 'deleted', title: 'A' });
});

test('taking back a Done restores everything, and doing it again earns the same', () => {
  const day = new Planner([R[1], R[4]]).finish();
  const before = day.day;
  const done = finishCard(day.ledger, day.card, day.now);
  const reversal = reversalOf(day.ledger, done);
  expect(day.apply(done).apply(reversal).day).toEqual(before);
  expect(day.ledger.totalPoints).toBe(10);
  expect(day.finish().ledger.totalPoints).toBe(54);
});

test('a Big one finished after midnight counts on the session that showed it', () => {
  const day = new Planner([R[1], R[5], R[4]]).wait(14 * HOUR + 55 * MINUTE).finish();
  const { card } = day;
  day.wait(10 * MINUTE).finish(card);
  expect(sessionOn(day.ledger, card.date).bigDone).toBe(true);
  expect(day.day.session).toMatchObject({ completedCount: 1, points: 50, bigDone: false });
});

test.each([
  [1, 'Big one'],
  [2, 'Alternate'],
])('after %i completions from elsewhere the card is %s', (count, phase) => {
  const day = new Planner([R[5]]);
  const entries = Array.from({ length: count }, (_, index) => {
    const [task, completion] = finished(pendingTask(`t${index}`, R[1], 0), day.now + index);
    return { id: task.id, task, completion };
  });
  expect(day.apply({ entries, sessions: [] }).card.phase).toBe(phase);
});
