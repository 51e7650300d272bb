import * as fc from 'fast-check';

import { createManualClock } from '@/services/clock/manualClock';
import { ALL_RATINGS, DAY, MINUTE, MORNING } from '@/testing/builders';
import { Device } from '@/testing/Device';

const MOVES =
  'add add add edit delete done done done postpone split undo back restart wait midnight';
const step = fc.record({
  move: fc.constantFrom(...MOVES.split(' ')),
  rating: fc.constantFrom(...ALL_RATINGS),
  choice: fc.nat(50),
});

const resistanceOf = ({ ease, motivation }) => 7 - ease - motivation;
const asStored = (value) => JSON.parse(JSON.stringify(value));
/** A plain account of the day, kept beside the app. `waits` counts Dones until a task returns. */
const blankModel = () => ({
  open: {},
  waits: {},
  points: 0,
  total: 0,
  last: null,
  combo: 0,
  lastAt: 0,
});

async function play(steps) {
  const clock = createManualClock(MORNING);
  const device = await new Device(clock).open();
  let model = blankModel();
  let beforeAnswer = null;
  let named = 0;
  const create = (rating) => {
    const title = `t${(named += 1)}`;
    model.open[title] = resistanceOf(rating);
    return { title, ...rating };
  };

  for (const { move, rating, choice } of steps) {
    const { actions, state } = device;
    const { card } = state.day;
    const chosen = [...state.ledger.open.values()][choice % state.ledger.open.size];
    const undoable = beforeAnswer;
    beforeAnswer =
      card && (move === 'done' || move === 'postpone') ? asStored({ model, day: state.day }) : null;

    if (move === 'add') actions.add(create(rating));
    if (move === 'edit' && chosen) {
      actions.edit(chosen.id, { title: chosen.title, ...rating });
      model.open[chosen.title] = resistanceOf(rating);
    }
    if (move === 'delete' && chosen) {
      actions.remove(chosen.id);
      delete model.open[chosen.title];
    }
    if (move === 'done' && card) {
      actions.finish(card);
      model.combo = clock.now() - model.lastAt <= 30 * MINUTE ? model.combo + 1 : 1;
      model.lastAt = clock.now();
      model.last = model.open[card.task.title];
      const points = Math.round(10 * model.last * Math.min(2, 1 + 0.1 * (model.combo - 1)));
      model.points += points;
      model.total += points;
      delete model.open[card.task.title];
      for (const title of Object.keys(model.waits)) model.waits[title] -= 1;
    }
    if (move === 'postpone' && card) {
      actions.postpone(card);
      model.waits[card.task.title] = 3;
    }
    if (move === 'split' && card) {
      actions.split(card, [create(rating), create(rating)]);
      delete model.open[card.task.title];
    }
    if (move === 'undo' && undoable) {
      actions.undo();
      model = undoable.model;
      expect(asStored(device.state.day)).toEqual(undoable.day);
    }
    if (move === 'back') {
      actions.bringBack();
      model.waits = {};
    }
    if (move === 'wait') await clock.advance(11 * MINUTE);
    if (move === 'midnight') {
      await clock.advance(DAY - ((clock.now() - MORNING) % DAY));
      actions.enterForeground();
      model = { ...blankModel(), open: model.open, total: model.total };
    }
    await clock.advance(1000);
    if (move === 'restart') {
      const shuffled = [...device.storage.values].sort(
        ([a], [b]) => a.charCodeAt(12 + (choice % 5)) - b.charCodeAt(12),
      );
      device.storage.values.clear();
      for (const pair of shuffled.reverse()) device.storage.values.set(...pair);
      expect(asStored((await device.restart()).state.day)).toEqual(asStored(state.day));
    }
    check(device.state, model);
  }
}

function check({ day, ledger }, model) {
  const open = Object.keys(model.open);
  const candidates = open.filter((title) => !(model.waits[title] > 0));
  expect(day.postponedCount).toBe(open.length - candidates.length);
  if (candidates.length === 0) expect(day.card).toBeNull();
  else expect(candidates).toContain(day.card.task.title);
  if (model.last >= 4 && candidates.some((title) => model.open[title] < 4)) {
    expect(day.card.task.resistance).toBeLessThan(4);
  }
  const sum = [...ledger.entries.values()].reduce(
    (all, one) => all + (one.completion?.points ?? 0),
    0,
  );
  expect([day.session.points, ledger.totalPoints, sum]).toEqual([
    model.points,
    model.total,
    model.total,
  ]);
}

test('mixed days follow the model', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 70, size: 'max' }), play), {
    seed: 2027,
    numRuns: 200,
  }));
