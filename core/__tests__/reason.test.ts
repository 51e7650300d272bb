import { R } from '@/testing/builders';
import { Planner } from '@/testing/Planner';

const reasons = (...resistances) =>
  new Planner(resistances.map((r) => R[r])).finishAll().map((card) => card.reason);

test('each card of a full day says why it is next', () => {
  expect(reasons(1, 5, 1, 3, 4, 2, 2)).toEqual([
    'The lightest one in line, to get you moving.',
    'You are under way, so this is the moment for the heaviest one.',
    'After that effort, one that you feel like doing.',
    'Next in turn. A gentle one is saved for last.',
    'A heavy one now, with something lighter to follow.',
    'After that effort, something lighter.',
    'The line is short now, and this one is not heavy.',
  ]);
});

test('a one-dot Big one is not called hard', () => {
  expect(reasons(1, 1)[1]).toBe('Nothing in line asks more of you than this.');
});

test('a heavy start is not called a quick win, and heavy after heavy suggests a pause', () => {
  const [start, ...rest] = reasons(4, 5, 4);
  expect(start).toMatch(/^Nothing lighter.*Split/);
  expect(rest).toEqual(Array(2).fill(expect.stringMatching(/follows another.*pause.*split/)));
});

test('the lines after a postponement and a split say so', () => {
  const atBigOne = () => new Planner([R[1], R[5], R[4], R[2], R[2]]).finish();
  expect(atBigOne().postpone().card.reason).toMatch(/can wait.*lighter/);
  expect(atBigOne().split({ x: R[3], y: R[3] }).card.reason).toMatch(/just split/);
});

test('a piece is never told to split again', () => {
  const cards = new Planner([R[5]]).split({ x: R[4], y: R[4] }).finishAll();
  expect(cards.map(({ reason }) => reason).join()).not.toMatch(/split/i);
});
