import { R } from '@/testing/builders';

import { checkPieces, stepsIn, suggestPieces } from '../split';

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
  ['a,b,c,d,e,f,g,h,i', ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H, I']],
])('%j lists its steps', (title, steps) => expect(stepsIn(title)).toEqual(steps));

test.each([
  'File the tax return',
  'Buy fish and chips',
  'Call Mum and Dad',
  'Pay the $1,200 bill',
  ',',
])('%j is one thing', (title) => expect(stepsIn(title)).toEqual([]));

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
