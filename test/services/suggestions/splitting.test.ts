import { describe, expect, test } from 'vitest';

import { analyzeCapture } from './engineSupport';

function listTitles(text: string) {
  return analyzeCapture(text).map((thought) => thought.title);
}

describe('splitting', () => {
  test.each([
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
    expect(listTitles(text)).toEqual(titles);
  });

  test.each([
    'gin and tonic',
    'buy milk, eggs and bread',
    'print and sign the waiver',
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

  test('shares a leading day until the topic changes', () => {
    const thoughts = analyzeCapture('tomorrow call the bank and post the letter oh also buy milk');
    expect(thoughts.map((thought) => thought.due)).toEqual(['2027-03-04', '2027-03-04', null]);
  });
});

describe('a boundary between thoughts', () => {
  test.each([
    [
      '"then" after a journey',
      'go to the market then buy paint',
      ['Go to the market', 'Buy paint'],
    ],
    ['a call after a journey', 'go to the bank and ring Jo', ['Go to the bank', 'Ring Jo']],
    [
      'a task after an appointment',
      'go to the dentist and pay the rent',
      ['Go to the dentist', 'Pay the rent'],
    ],
    ['an activity verb', 'book the train, then pack', ['Book the train', 'Pack']],
    ['an activity noun', 'feed cat, laundry', ['Feed cat', 'Laundry']],
    ['"then" between activities', 'laundry and then dishes', ['Laundry', 'Dishes']],
    [
      'goods in a list of tasks',
      'pay rent, ask Raj about leave, coffee filters',
      ['Pay rent', 'Ask Raj about leave', 'Coffee filters'],
    ],
    ['a dated event after goods', 'buy treats, vet on monday', ['Buy treats', 'Vet']],
    ['a slash', 'call the pharmacy / pay the fine', ['Call the pharmacy', 'Pay the fine']],
    [
      'a verb with its usual object',
      'get petrol check tyre pressure',
      ['Get petrol', 'Check tyre pressure'],
    ],
    ['a verb in a list without articles', 'wash car sweep patio', ['Wash car', 'Sweep patio']],
    ['a repeated verb', 'book van book storage', ['Book van', 'Book storage']],
    ['"back up my"', 'clear the desk back up my phone', ['Clear the desk', 'Back up my phone']],
    [
      '"need to" after a plural',
      'book flights need to find my passport',
      ['Book flights', 'Find my passport'],
    ],
    [
      '"and to"',
      'I need to email the bank and to pay the rent',
      ['Email the bank', 'Pay the rent'],
    ],
    ['"but also"', 'clean the car but also ring the bank', ['Clean the car', 'Ring the bank']],
    [
      'a second date, despite a pronoun',
      'wrap the gift tonight and post it tomorrow',
      ['Wrap the gift', 'Post it'],
    ],
    ['a second dated event', 'haircut monday dentist friday', ['Haircut', 'Dentist']],
    [
      'a parallel obligation',
      "I haven't paid Jo and I haven't called the bank",
      ["I haven't paid Jo", "I haven't called the bank"],
    ],
    [
      'the verb after a list of goods',
      'buy nappies and wipes call the nurse',
      ['Buy nappies and wipes', 'Call the nurse'],
    ],
  ])('is found at %s', (_rule, text, titles) => {
    expect(listTitles(text)).toEqual(titles);
  });

  test.each([
    ['a delegated task', 'remind Dan to book the van and pay the deposit'],
    ['a compound that starts with a verb', 'ask the recruiter about salary and start date'],
    ['a compound with a verb inside', 'get the wedding invite list from mum'],
    ['a compound to buy', 'buy chicken feed pellets'],
    ['the result of a task', 'find a plumber and get a quote'],
    ['a preparatory step', 'open the app and turn off notifications'],
    ['two purposes of one call', 'call the bank to check the balance and to order a card'],
    ['the reason for a call', 'call the landlord. the boiler needs a part'],
    ['a condition', 'if it rains, bring the washing in'],
    ['a self-correction', 'email Dave sorry I mean email Steve'],
    ['"w/"', 'plan lunch w/ book club people'],
    ['"back up" as a direction', 'put the shelf back up in the hall'],
  ])('is not found in %s', (_rule, text) => {
    expect(analyzeCapture(text)).toHaveLength(1);
  });
});

describe('long prose', () => {
  const prose = `describe ${'the long path by the old mill '.repeat(12)}`;

  test('does not end at "and"', () => {
    expect(analyzeCapture(`${prose}and paint the view`)).toHaveLength(1);
  });

  test('ends at a request', () => {
    expect(listTitles(`${prose}and I need to call Jo`).at(-1)).toBe('Call Jo');
  });
});
