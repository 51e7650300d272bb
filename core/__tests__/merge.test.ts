import * as fc from 'fast-check';

import { DAY, finished, MORNING, pendingTask, R } from '@/testing/builders';
import { Planner } from '@/testing/Planner';

import { mergeEntries } from '../merge';
import { completionEntry, taskEntry } from '../model';
import { timestampOf } from '../time';
import { deleteTask } from '../transitions';
import { markerOf, purgeDeleted, restoreCompletions } from '../upkeep';

const base = pendingTask('t', R[3], MORNING);
const at = (offset) => timestampOf(MORNING + offset);
const join = (entries) => entries.reduce(mergeEntries, undefined);

test('the later write wins, and an older one changes nothing', () => {
  const renamed = taskEntry({ ...base, title: 'new', updatedAt: at(1) });
  expect(join([taskEntry(base), renamed]).task.title).toBe('new');
  expect(mergeEntries(renamed, taskEntry(base))).toBe(renamed);
});

test('a completion outranks a later edit, and the first of two completions counts', () => {
  const [, early] = finished(base, MORNING + 1);
  const [, late] = finished(base, MORNING + 2);
  const renamed = taskEntry({ ...base, title: 'new', updatedAt: at(9) });
  expect(join([completionEntry(late), renamed, completionEntry(early)])).toMatchObject({
    task: { title: 'new', status: 'done', doneAt: at(1) },
    completion: early,
  });
});

test('shuffled and redelivered changes converge', () => {
  const moment = fc.integer({ min: 0, max: 2 });
  const task = fc
    .record({
      title: fc.constantFrom('a', 'b'),
      status: fc.constantFrom('pending', 'postponed', 'deleted', 'split'),
      updatedAt: moment.map(at),
    })
    .map((fields) => ({ ...base, ...fields }));
  const entry = fc.oneof(
    task.map(taskEntry),
    fc.tuple(task, fc.constantFrom('deleted', 'split')).map((pair) => taskEntry(markerOf(...pair))),
    fc
      .tuple(moment, fc.constantFrom(30, 33))
      .map(([time, points]) => completionEntry({ ...finished(base, time)[1], points })),
  );
  fc.assert(
    fc.property(fc.array(entry, { minLength: 2, maxLength: 6 }), fc.nat(), (entries, cut) => {
      const middle = 1 + (cut % (entries.length - 1));
      const halves = [join(entries.slice(middle).reverse()), join(entries.slice(0, middle))];
      expect(join([...halves, ...entries])).toEqual(
        join([...entries, ...entries.slice().reverse()]),
      );
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test('a deleted task loses its title after 30 days, and stays deleted', () => {
  const day = new Planner([R[1]]);
  const stale = day.ledger.entries.get('A');
  day.apply(deleteTask(day.card.task, day.now));
  expect(purgeDeleted(day.ledger, day.now + 29 * DAY).entries).toEqual([]);
  const [purged] = purgeDeleted(day.ledger, day.now + 31 * DAY).entries;
  expect(purged.task).toEqual({ id: 'A', purged: true, status: 'deleted', updatedAt: at(1) });
  expect(mergeEntries(stale, purged)).toEqual(purged);
});

test('a task finished on one device keeps its title when another has purged it', () => {
  const [task, completion] = finished(base, MORNING + 1);
  const purged = taskEntry(markerOf({ ...base, updatedAt: at(2) }, 'deleted'));
  const done = { id: 't', task, completion };
  expect([join([purged, done]), join([done, purged])]).toEqual([done, done]);
});

test('a done task without its completion gets the same points back', () => {
  const day = new Planner([R[1], R[4]]).finish().wait(1000).finish();
  const whole = day.ledger.entries.get('B');
  day.apply({ entries: [{ ...whole, completion: null }], sessions: [] });
  expect(restoreCompletions(day.ledger).entries).toEqual([whole]);
});
