import { R } from '@/testing/builders';

import { checkPieces, suggestPieces } from '../split';
import { stepsIn } from '../steps';

test.each([
  ['wash, dry and fold the laundry', ['Wash the laundry', 'Dry the laundry', 'Fold the laundry']],
  ['Wash, dry, and fold the laundry.', ['Wash the laundry', 'Dry the laundry', 'Fold the laundry']],
  ['Print and sign the lease', ['Print the lease', 'Sign the lease']],
  ['Call the bank and pay rent', ['Call the bank', 'Pay rent']],
  ['Buy milk, eggs & bread', ['Buy milk', 'Buy eggs', 'Buy bread']],
  ['Draft it, then send it to Sam and Jo', ['Draft it', 'Send it to Sam and Jo']],
  ['Find the form and then post it', ['Find the form', 'Post it']],
  ['1. Sand, 2. Paint 3) Varnish', ['Sand', 'Paint', 'Varnish']],
  ['Pack bags; load the car;', ['Pack bags', 'Load the car']],
  ['买菜，做饭、洗碗', ['买菜', '做饭', '洗碗']],
  ['Print, sign and scan contract', ['Print contract', 'Sign contract', 'Scan contract']],
  ['Pick up kids, milk and bread', ['Pick up kids', 'Pick up milk', 'Pick up bread']],
  ['Reply to Tom, Anna and Bob', ['Reply to Tom', 'Reply to Anna', 'Reply to Bob']],
  ['Read chapters 1, 2 and 3', ['Read chapters 1', 'Read chapters 2', 'Read chapters 3']],
  [
    'Clean kitchen, hall and the spare room',
    ['Clean kitchen', 'Clean hall', 'Clean the spare room'],
  ],
  ['Pack (clothes, charger)', ['Pack: clothes', 'Pack: charger']],
  ['Groceries: milk, eggs', ['Groceries: milk', 'Groceries: eggs']],
  ['laundry + dishes / bins', ['Laundry', 'Dishes', 'Bins']],
  ['dishes,laundry,bins', ['Dishes', 'Laundry', 'Bins']],
  ['Find passport. Book photos - send form.', ['Find passport', 'Book photos', 'Send form']],
])('%j lists its steps', (title, steps) => expect(stepsIn(title)).toEqual(steps));

test.each([
  'File the tax return',
  'Buy fish and chips',
  'Call Mum and Dad',
  'Call dentist, urgent',
  'Pay rent by Friday, March 3',
  'Book flight to Paris, France',
  'If it rains then cancel the picnic',
  'Call Dr. Patel',
  'Meet at 10:30 (room 4)',
  'Buy a pen and paint',
  'Pay the $1,200 bill',
  ',',
])('%j is one thing', (title) => expect(stepsIn(title)).toEqual([]));

test('steps past the eighth share the last piece', () => {
  const pieces = suggestPieces({ title: 'a,b,c,d,e,f,g,h,i', ...R[5] });
  expect(pieces.map(({ title }) => title)).toEqual(['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H, I']);
});

test('any other title starts with two blank, easier pieces', () => {
  const blank = { title: '', ease: 2, motivation: 1 };
  expect(suggestPieces({ title: 'Taxes', ...R[5] })).toEqual([blank, blank]);
});

test('Save needs two written pieces, ignores blank rows and names a long one', () => {
  const check = (...titles) => checkPieces(titles.map((title) => ({ title, ...R[1] })));
  expect(check('a', ' ')).toMatchObject({ pieces: null, problem: 'Write at least two pieces.' });
  expect(check(' a ', '', 'b').pieces.map(({ title }) => title)).toEqual(['a', 'b']);
  expect(check('a', 'b', 'c'.repeat(121))).toMatchObject({
    pieces: null,
    problem: 'Piece 3 is too long.',
  });
});
