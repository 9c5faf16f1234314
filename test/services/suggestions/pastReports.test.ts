import { describe, expect, test } from 'vitest';

import { analyzeCapture } from './engineSupport';

describe('verbs whose past tense is their base form, on Wednesday 3 March 2027 at 14:05', () => {
  test.each([
    'cut my finger this morning',
    'this morning cut the grass',
    'put the spare key in the shed this morning',
    'hit 10k steps this morning',
    'hurt my knee this morning',
    'read an article about sleep this morning',
    'set the mouse trap this morning',
    'let the cat out this morning',
    'quit my job this morning',
    'shut the loft hatch at 8am today',
    'taxi cost 20 quid this morning',
    'Jo quit this morning',
    'I set up the meeting this morning',
    'split the bill with Jo last night',
    'yesterday put the keys in the drawer',
    'reset the router earlier today',
  ])('reads "%s" as a memory, because its time is over', (text) => {
    expect(analyzeCapture(text)).toMatchObject([{ type: 'memory', due: null }]);
  });

  test.each([
    'cut my finger today',
    'cut my finger making lunch',
    'hit my head on the door today',
    'Sam hit his head on saturday',
  ])('reads the injury "%s" as a memory', (text) => {
    expect(analyzeCapture(text)).toMatchObject([{ type: 'memory', due: null }]);
  });

  test.each([
    ['put the bins out tonight', '2027-03-03T20:00'],
    ['put the bins out today', '2027-03-03'],
    ['put the bins out by 9 this morning', '2027-03-03T09:00'],
    ['put the wash on at 9am', '2027-03-04T09:00'],
    ['need to cut the grass this morning', '2027-03-03'],
    ['put in a claim for the delay this morning', '2027-03-03'],
    ['cut my hair on saturday', '2027-03-06'],
    ['cut my toe nails tonight', '2027-03-03T20:00'],
    ['cut my finger stitches out friday', '2027-03-05'],
    ['cut my hand on a tin tetanus shot at 4', '2027-03-03T16:00'],
    ['read the email from this morning', null],
    ["read yesterday's paper", null],
    ['let Jo know I was late this morning', null],
    ['set up a meeting about last week', null],
  ])('keeps "%s" a task', (text, due) => {
    expect(analyzeCapture(text)).toMatchObject([{ type: 'task', due }]);
  });

  test.each([
    ['cut the grass this afternoon', '09:30', 'task', '2027-03-03T14:00'],
    ['cut the grass this afternoon', '17:59', 'task', '2027-03-03'],
    ['cut the grass this afternoon', '18:00', 'memory', null],
    ['cut the grass this morning', '11:59', 'task', '2027-03-03'],
    ['cut the grass this morning', '12:00', 'memory', null],
    ['cut my finger this morning', '09:30', 'memory', null],
    ['put the bins out tonight', '23:40', 'task', '2027-03-03'],
  ])('reads "%s" at %s as a %s', (text, time, type, due) => {
    expect(analyzeCapture(text, { now: `2027-03-03T${time}` })).toMatchObject([{ type, due }]);
  });

  test('keeps the task after a report', () => {
    expect(analyzeCapture('cut my finger this morning change the dressing tonight')).toMatchObject([
      { type: 'memory' },
      { type: 'task', due: '2027-03-03T20:00' },
    ]);
  });

  test('follows the Task hint', () => {
    expect(analyzeCapture('cut the grass this morning', { hasTaskHint: true })).toMatchObject([
      { type: 'task', due: '2027-03-03' },
    ]);
  });
});

describe('a plan after a report', () => {
  test.each([
    ['called the gp today call again tomorrow', '2027-03-04'],
    ['signed up for the trial today cancel in 7 days', '2027-03-10'],
    ['paid deposit today balance due 1st june', '2027-06-01'],
    ["didn't call Mum today do it tomorrow", '2027-03-04'],
    ['forgot to call Mum today do it tomorrow', '2027-03-04'],
    ['started antibiotics monday finish on sunday', '2027-03-07'],
    ['took meds at 8 take again at 4', '2027-03-03T16:00'],
    ['took paracetamol at 12 can have more at 4', '2027-03-03T16:00'],
    ['gave calpol 1.30pm next dose at 5.30', '2027-03-03T17:30'],
    ['put the wash on this morning hang it out at 6', '2027-03-03T18:00'],
    ['cut my finger this morning gp at 4', '2027-03-03T16:00'],
    ['dropped the car off pick up at 5', '2027-03-03T17:00'],
    ['rang them at 10 no answer try again at 3', '2027-03-03T15:00'],
    ["spoke to the bank they'll call back friday", '2027-03-05'],
    ['ordered the part arrives tuesday', '2027-03-09'],
    ['forgot dentist friday leave at 3', '2027-03-05T15:00'],
  ])('dates "%s" by the plan', (text, due) => {
    expect(analyzeCapture(text)).toMatchObject([{ type: 'task', due }]);
  });

  test.each([
    'had a phone call at 3',
    'sent the tax return on monday',
    'tried to fix it today',
    'saw Jo next door at 12',
    'slept badly due to the storm on monday',
    'learned I can park there on sundays',
  ])('finds no plan in "%s"', (text) => {
    expect(analyzeCapture(text)).toMatchObject([{ type: 'memory' }]);
  });
});
