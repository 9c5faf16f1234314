import { describe, expect, it } from 'vitest';

import { analyzeCapture } from './engineSupport';

describe('type', () => {
  it.each([
    'fix the wobbly chair',
    'bin bags',
    'dentist friday 3pm',
    'the gutters need clearing',
    "we're out of coffee",
    'ugh i still havent replied to Ana',
    'the plumber is coming on tuesday',
    'tap is dripping, call a plumber',
  ])('reads "%s" as a task', (text) => {
    expect(analyzeCapture(text)).toMatchObject([{ type: 'task' }]);
  });

  it.each([
    'the gate code is 4417',
    'bike lock 7731',
    'call with Ana went well',
    'spare fuses in the kitchen drawer',
    'what if there was a library for tools',
    'the pharmacy closes at 6',
    'so tired this morning',
    "tomorrow's meeting is cancelled",
  ])('reads "%s" as an undated memory', (text) => {
    expect(analyzeCapture(text)).toMatchObject([{ type: 'memory', due: null }]);
  });

  it('does not call a dated remark a clear task', () => {
    expect(analyzeCapture('Jo is away on friday')).toMatchObject([{ isClearTask: false }]);
  });

  it('makes a hinted remark a clear task', () => {
    expect(analyzeCapture('the pharmacy closes at 6', { hasTaskHint: true })).toMatchObject([
      { type: 'task', isClearTask: true, due: '2027-03-03T18:00' },
    ]);
  });

  it('keeps the memory in a hinted ramble', () => {
    const thoughts = analyzeCapture('call Jo and the gate code is 4417', { hasTaskHint: true });
    expect(thoughts.map((thought) => thought.type)).toEqual(['task', 'memory']);
  });

  it.each([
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
  it.each([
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
  ])('turns "%s" into "%s"', (text, title) => {
    expect(analyzeCapture(text)).toMatchObject([{ title, details: '' }]);
  });

  it('keeps the whole of a long thought in the details', () => {
    const text = `The walk was lovely. ${'It went on and on past the old mill. '.repeat(9)}`.trim();
    expect(analyzeCapture(text)).toMatchObject([{ title: 'The walk was lovely', details: text }]);
  });
});

describe('hashtags', () => {
  it('moves hashtags from the title to the tags', () => {
    expect(analyzeCapture('#Work send the deck #urgent #work')).toMatchObject([
      { title: 'Send the deck', tags: ['Work', 'urgent'] },
    ]);
  });

  it('keeps a hashtag that the sentence needs in the title', () => {
    expect(analyzeCapture('call #mum')).toMatchObject([{ title: 'Call #mum', tags: ['mum'] }]);
  });

  it.each([
    'Chase order #4417',
    'Try #ff8800',
    'Read https://example.com/#intro',
    `Fix #${'x'.repeat(51)}`,
  ])('finds no tag in "%s"', (text) => {
    expect(analyzeCapture(text)).toMatchObject([{ title: text, tags: [] }]);
  });
});

describe('splitting', () => {
  it.each([
    [
      'call the vet tomorrow at nine oh also bin bags and the gate code is 4417',
      ['Call the vet', 'Bin bags', 'The gate code is 4417'],
    ],
    ['email the landlord buy milk call mum', ['Email the landlord', 'Buy milk', 'Call mum']],
    ['the film was great anyway i need to get petrol', ['The film was great', 'Get petrol']],
    ['dentist tuesday 3pm, haircut friday', ['Dentist', 'Haircut']],
    ['To do:\n1. pay rent\n2. book flights', ['Pay rent', 'Book flights']],
    ['- order lenses\r\n- reply to Ana\r\n', ['Order lenses', 'Reply to Ana']],
  ])('splits %j', (text, titles) => {
    expect(analyzeCapture(text).map((thought) => thought.title)).toEqual(titles);
  });

  it.each([
    'gin and tonic',
    'buy milk, eggs and bread',
    'print and sign the lease',
    'find my passport and scan it',
    'ring the bank and ask about the overdraft',
    'go to the post office and send the parcel',
    "call the vet, she's limping again",
    'help dad move the sofa',
    'Priya likes tea and she also likes cake',
    'Packing:\nsocks\ncharger\nbuy an adaptor',
  ])('keeps %j whole', (text) => {
    expect(analyzeCapture(text)).toHaveLength(1);
  });

  it('shares a leading day until the topic changes', () => {
    const thoughts = analyzeCapture('tomorrow call the bank and post the letter oh also buy milk');
    expect(thoughts.map((thought) => thought.due)).toEqual(['2027-03-04', '2027-03-04', null]);
  });
});
