import { describe, expect, test } from 'vitest';

import { analyzeCapture } from './engineSupport';

describe('type', () => {
  test.each([
    'fix the loose handle',
    'bin bags',
    'dentist friday 3pm',
    'the gutters need clearing',
    "we're out of coffee",
    'ugh i still havent replied to Ana',
    'the plumber is coming on tuesday',
    'tap is dripping, call a plumber',
    'the gutters want clearing',
    "there's the gas bill to pay",
    'can someone take the bins out',
    'school wants the form back',
    "why haven't I booked the van",
    'was going to ring the school',
    'I have yoga every thursday',
    "they're ringing me back at 4",
    'they called and changed it to friday',
    'booked the dentist friday',
  ])('reads "%s" as a task', (text) => {
    expect(analyzeCapture(text)).toMatchObject([{ type: 'task' }]);
  });

  test.each([
    'the gate code is 4417',
    'bike lock 7731',
    'call with Ana went well',
    'spare fuses in the kitchen drawer',
    'what if there was a library for tools',
    'the pharmacy closes at 6',
    'so tired this morning',
    "tomorrow's meeting is cancelled",
    'last dose 8am',
    'last train is 23:10',
    'visiting hours 2 to 4pm',
    'migraine at 3pm',
    'long day today',
    'dreading monday',
    "can't wait for friday",
    "it's supposed to rain tomorrow",
    'hurt my back on saturday',
    'changed the sheets on sunday',
    'booked the dentist today',
    'I usually have lunch at 1pm',
    'lunch is served until 2',
    'coffee after 2pm ruins my sleep',
    '8 hours sleep last night',
    'the key sticks so you have to lift the door',
  ])('reads "%s" as an undated memory', (text) => {
    expect(analyzeCapture(text)).toMatchObject([{ type: 'memory', due: null }]);
  });

  test.each([
    'shoudl email the tutor',
    'remeber to lock up',
    'pik up parcel',
    'should prob cancel audible',
  ])('reads the mistyped "%s" as one clear task', (text) => {
    expect(analyzeCapture(text)).toMatchObject([{ isClearTask: true }]);
  });

  test('does not call a dated remark a clear task', () => {
    expect(analyzeCapture('Jo is away on friday')).toMatchObject([{ isClearTask: false }]);
  });

  test('makes a hinted remark a clear task', () => {
    expect(analyzeCapture('the pharmacy closes at 6', { hasTaskHint: true })).toMatchObject([
      { type: 'task', isClearTask: true, due: '2027-03-03T18:00' },
    ]);
  });

  test('keeps the memory in a hinted ramble', () => {
    const thoughts = analyzeCapture('call Jo and the gate code is 4417', { hasTaskHint: true });
    expect(thoughts.map((thought) => thought.type)).toEqual(['task', 'memory']);
  });

  test.each([
    '',
    '🔑',
    'asdfgh qwerty',
    'dentista martes 10:30',
    'Zahnarzt am Montag anrufen',
    '明天去银行取钱',
  ])('makes no guess for "%s"', (text) => {
    expect(analyzeCapture(text)).toEqual([]);
  });
});

describe('title', () => {
  test.each([
    ['remind me to call the vet tomorrow at nine', 'Call the vet'],
    ['um so I need to, uh, renew my passport please', 'Renew my passport'],
    ['monday: submit the form', 'Submit the form'],
    ['collect the cake friday no wait saturday', 'Collect the cake'],
    ['parents evening is tomorrow at 6', 'Parents evening'],
    ['put the oven on at 5', 'Put the oven on'],
    ['ask Dad to do it tomorrow', 'Ask Dad to do it'],
    ['book a table for friday', 'Book a table for friday'],
    ['iPhone repair friday', 'iPhone repair'],
    ['remind me tomorrow at 2', 'Reminder'],
    ['set a reminder for four p. m.', 'Reminder'],
    ['add limes to my shopping list', 'Limes'],
    ['add it to my list', 'Add it to my list'],
    ['add Ravi to my list of suppliers', 'Add Ravi to my list of suppliers'],
    ['on my task list, add ironing', 'Ironing'],
    ['give me a nudge at five to leave', 'Leave'],
    ["I don't want to forget to pay Jo", 'Pay Jo'],
    ['just remembered I owe Pete a tenner', 'I owe Pete a tenner'],
    ['clear the shed at some point', 'Clear the shed'],
    ['call Jo in an hour or so', 'Call Jo'],
    ['chase Jo in a day or two', 'Chase Jo'],
    ['remind me in ten or fifteen minutes to stir', 'Stir'],
    ["tell Jo I can't do friday", "Tell Jo I can't do friday"],
    ['reply no later than friday', 'Reply'],
    ['invoice Greg b4 fri', 'Invoice Greg'],
    ['monday 8 sharp ring the surgery', 'Ring the surgery'],
    ['dentist friday, remind me the day before', 'Dentist friday, remind me the day before'],
  ])('turns "%s" into "%s"', (text, title) => {
    expect(analyzeCapture(text)).toMatchObject([{ title, details: '' }]);
  });

  test('keeps the whole of a long thought in the details', () => {
    const text = `The walk was lovely. ${'It went on and on past the old mill. '.repeat(9)}`.trim();
    expect(analyzeCapture(text)).toMatchObject([{ title: 'The walk was lovely', details: text }]);
  });
});

describe('hashtags', () => {
  test('moves hashtags from the title to the tags', () => {
    expect(analyzeCapture('#Work send the deck #urgent #work')).toMatchObject([
      { title: 'Send the deck', tags: ['Work', 'urgent'] },
    ]);
  });

  test('keeps a hashtag that the sentence needs in the title', () => {
    expect(analyzeCapture('call #mum')).toMatchObject([{ title: 'Call #mum', tags: ['mum'] }]);
  });

  test.each([
    'Chase order #4417',
    'Try #ff8800',
    'Read https://example.com/#intro',
    `Fix #${'x'.repeat(51)}`,
  ])('finds no tag in "%s"', (text) => {
    expect(analyzeCapture(text)).toMatchObject([{ title: text, tags: [] }]);
  });
});
