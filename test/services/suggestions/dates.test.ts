import { describe, expect, test } from 'vitest';

import { analyzeCapture } from './engineSupport';

function expectDue(text: string, due: string | null) {
  expect(analyzeCapture(text)).toMatchObject([{ due }]);
}

describe('due dates, on Wednesday 3 March 2027 at 14:05', () => {
  test.each([
    ['send the report tmrw', '2027-03-04'],
    ['water the plants 2day', '2027-03-03'],
    ['timesheet by eod', '2027-03-03T17:00'],
    ['expenses eom', '2027-03-31'],
    ['bins out thurs', '2027-03-04'],
    ['haircut sat 11', '2027-03-06T11:00'],
    ['drop the car off fri @ 8', '2027-03-05T08:00'],
    ['gym wed between 5 and 6', '2027-03-10T17:00'],
    ['vet sat to check his paw', '2027-03-06'],
    ['wed dentist', '2027-03-10'],
    ['dentist 4 friday', '2027-03-05T16:00'],
    ['exam 2 friday', '2027-03-05'],
    ['pick up the kids 3.30', '2027-03-03T15:30'],
    ['leave in 1h30', '2027-03-03T15:35'],
    ['lock up at 2100 hrs', '2027-03-03T21:00'],
  ])('reads the shorthand in "%s"', expectDue);

  test.each([
    ['ring the bank wendesday', '2027-03-10'],
    ['send invoices firday', '2027-03-05'],
    ['call the vet tommorow', '2027-03-04'],
  ])('reads the misspelling in "%s"', expectDue);

  test.each([
    ['move the van in twenty five minutes', '2027-03-03T14:30'],
    ['take the bread out in an hour and a half', '2027-03-03T15:35'],
    ['physio tomorrow nine fifteen', '2027-03-04T09:15'],
    ['leave at half four', '2027-03-03T16:30'],
    ['get the kids at like um quarter to six', '2027-03-03T17:45'],
    ['order flowers by the twenty first', '2027-03-21'],
    ['remind me on fifteenth about the rent', '2027-03-15'],
    ['call Jo at seven p. m.', '2027-03-03T19:00'],
    ['alarm for nineteen hundred', '2027-03-03T19:00'],
    ['alarm for five hundred and thirty', '2027-03-04T05:30'],
    ['leave at a quarter till six', '2027-03-03T17:45'],
  ])('reads the spoken number in "%s"', expectDue);

  test.each([
    ['hand it in next friday', '2027-03-12'],
    ['return the keys a week on friday', '2027-03-12'],
    ['chase the refund next week', '2027-03-08'],
    ['mow the lawn this weekend', '2027-03-06'],
    ['grant report due jan 31', '2028-01-31'],
    ['order the cake 2 days before the 30th', '2027-03-28'],
    ['post the cards before easter', '2027-03-28'],
    ['chase them in 3 working days', '2027-03-08'],
    ['dentist march ninth ten thirty', '2027-03-09T10:30'],
    ['dentist march 9 10 30', '2027-03-09T10:30'],
    ['rebook 2 mondays from now', '2027-03-15'],
    ['remind me of tomorrows meeting', '2027-03-04'],
    ['book leave from monday to wednesday', '2027-03-08'],
    ['pay the fee by 5 jan 2026', '2026-01-05'],
    ['renew it on 2 june in 2028', '2028-06-02'],
    ['renew it on the 1st of Jun, 2028', '2028-06-01'],
    ['pay by 16. Nov. 2027', '2027-11-16'],
    ['clear the loft second week of may', '2027-05-08'],
    ['pack last week of june', '2027-06-25'],
    ['ring the school after the weekend', '2027-03-08'],
    ['call the bank during the week', '2027-03-05'],
    ["I'll start Oct 2", '2027-10-02'],
    ['the review is scheduled for 3 p.m. tomorrow', '2027-03-04T15:00'],
    ['book the hall on friday for 3 in the afternoon', '2027-03-05T15:00'],
  ])('resolves the day in "%s"', expectDue);

  test.each([
    ['call the school at 4', '2027-03-03T16:00'],
    ['dentist at 11', '2027-03-04T11:00'],
    ['call the vet tomorrow at nine', '2027-03-04T09:00'],
    ['call the vet tomorrow at three', '2027-03-04T15:00'],
    ['cinema friday at 9', '2027-03-05T21:00'],
    ['buy the tickets at midnight', '2027-03-04T00:00'],
    ['submit by friday midnight', '2027-03-05T23:59'],
    ['call Jo tomorrow 7:30:00 in the evening', '2027-03-04T19:30'],
    ['set my alarm for five thirty', '2027-03-04T05:30'],
    ['get up at 5 tomorrow', '2027-03-04T05:00'],
  ])('chooses am or pm for "%s"', expectDue);

  test.each([
    ['collect the cake friday no wait saturday', '2027-03-06'],
    ['dentist friday at 3 sorry i mean thursday', '2027-03-04T15:00'],
    ['call Sam tomorrow at 7pm actually make that 8', '2027-03-04T20:00'],
    ['not today but tomorrow ring the roofer', '2027-03-04'],
  ])('follows the correction in "%s"', expectDue);

  test.each([
    ['remind me a day before the party on friday', '2027-03-04'],
    ['meeting at 4 remind me 15 minutes before', '2027-03-03T15:45'],
  ])('subtracts the notice that "%s" asks for', expectDue);

  test.each([
    ['set alarm for 7 tomorrow', '2027-03-04T07:00'],
    ['set alarm for 630 tomorrow', '2027-03-04T06:30'],
    ['taxi booked for 9 tomorrow', '2027-03-04T09:00'],
    ['appointment is 10 tomorrow', '2027-03-04T10:00'],
    ['dentist 1430 friday', '2027-03-05T14:30'],
    ['meeting moved to 4 today', '2027-03-03T16:00'],
    ['move dentist from 3 to 4 tomorrow', '2027-03-04T16:00'],
    ['move the car at ten to four tomorrow', '2027-03-04T15:50'],
  ])('reads the time before the day in "%s"', expectDue);

  test.each([
    ['change dose to 2 tomorrow', '2027-03-04'],
    ['change the booking to 6 tomorrow', '2027-03-04'],
    ['flight 1430 friday', '2027-03-05'],
    ['plumber 200 friday', '2027-03-05'],
    ['the vet is one this month', '2027-03-31'],
    ['Sam is 7 tomorrow', '2027-03-04'],
    ['dinner booked for 4 tonight', '2027-03-03T20:00'],
  ])('reads no time from the number in "%s"', expectDue);

  test.each([
    ['remind me in 5-10 minutes to check the rice', '2027-03-03T14:10'],
    ['chase in 2-3 days', '2027-03-05'],
    ['chase in 3 to 5 working days', '2027-03-08'],
    ['chase in two or three weeks', '2027-03-17'],
    ['conference 3rd-5th may', '2027-05-03'],
    ['away from the 3rd to the 5th of may', '2027-05-03'],
    ['conference from the 3rd to the 5th of may', '2027-05-03'],
    ['away 28th to 2nd may', '2027-04-28'],
    ['away 28th to 2nd jan', '2027-12-28'],
    ['course on the 10th and 11th of april', '2027-04-10'],
  ])('uses the start of the range in "%s"', expectDue);

  test.each([
    ['move the party from the 3rd to the 5th of may', '2027-05-05'],
    ['rent moved from the first to the fifth of april', '2027-04-05'],
  ])('uses the new date in "%s"', expectDue);

  test.each([
    ['call Mum late afternoon', '2027-03-03T16:00'],
    ['call Mum early evening', '2027-03-03T18:00'],
    ['call Mum tomorrow late morning', '2027-03-04T11:00'],
    ['call Mum late evening', '2027-03-03T21:00'],
    ['ring Nan this eve', '2027-03-03T19:00'],
    ['email Sam by close of play', '2027-03-03T17:00'],
    ['meet Ali around sixish', '2027-03-03T18:00'],
  ])('reads the approximate time in "%s"', expectDue);

  test('reads "this lunchtime" as noon', () => {
    expect(analyzeCapture('call Mum this lunchtime', { now: '2027-03-03T09:30' })).toMatchObject([
      { due: '2027-03-03T12:00' },
    ]);
  });

  test.each([
    ['parking runs out at 3:47', '2027-03-03T15:47'],
    ['ticket expires at 4', '2027-03-03T16:00'],
    ['offer ends at midnight', '2027-03-04T00:00'],
    ['booked the cinema tonight', '2027-03-03T20:00'],
  ])('dates the statement "%s"', expectDue);

  test('keeps the stated time when the requested notice has passed', () => {
    expectDue('meeting at 3 remind me an hour before', '2027-03-03T15:00');
  });

  test('joins a day and a time that stand apart', () => {
    expectDue('on friday ring the dentist at three', '2027-03-05T15:00');
  });

  test('prefers the date of the action to the date of its topic', () => {
    expectDue("about friday's party, text Jo tomorrow", '2027-03-04');
  });

  test('moves "tonight" to the next hour once its default time has passed', () => {
    expect(analyzeCapture('bins out tonight', { now: '2027-03-03T21:40' })).toMatchObject([
      { due: '2027-03-03T22:00' },
    ]);
  });

  test.each([
    [true, '2027-05-04'],
    [false, '2027-04-05'],
  ])('reads 4/5 with isDayFirst %s as %s', (isDayFirst, due) => {
    expect(analyzeCapture('pay the fee by 4/5', { isDayFirst })).toMatchObject([{ due }]);
  });

  test('finds a date at the end of a very long transcript', () => {
    const text = `${'the walk was long and we got there at 4. '.repeat(400)}oh also call Jo tomorrow`;
    expect(analyzeCapture(text).at(-1)).toMatchObject({ title: 'Call Jo', due: '2027-03-04' });
  });
});

describe('text that is not a date', () => {
  test.each([
    'Sell the monitor',
    'Decide on marble',
    'Sun cream',
    'I may quit',
    'Add 1/2 cup of rice',
    'Ask April about the rota',
    'Fix the sat nav',
    'Buy a second kettle',
    'Take the box to the 3rd floor',
    'Look at 3 flats',
    'Drop the keys at 14 Elm Road',
    'Book a table for 6',
    'Book a meeting room for six',
    'Buy a card for June',
    'Put the kettle on first',
    'Find the payslip for 3 March 2019',
    'Buy the Sunday papers',
    'Buy Christmas cards',
    'Do the weekly shop',
    'Shred bills older than March 3',
    'Call the vet 31 feb',
    'Bill them at 2 hours',
    'Defrost it the day before',
    'Book early morning flight',
    'Baby usually naps late morning',
  ])('leaves "%s" undated and untouched', (text) => {
    expect(analyzeCapture(text)).toMatchObject([{ title: text, due: null, repeat: null }]);
  });

  test.each([
    'paid the plumber two weeks ago',
    'the interview was on thursday',
    'return the shoes i bought on monday',
    'reply to the email from monday',
    'find the receipt from last friday',
  ])('gives no due date to the past event in "%s"', (text) => expectDue(text, null));
});

describe('repeats', () => {
  test.each([
    ['pills every morning at 8', 'FREQ=DAILY', '2027-03-04T08:00'],
    ['water the fern every 3 days', 'FREQ=DAILY;INTERVAL=3', '2027-03-03'],
    ['swim every mon and thurs', 'FREQ=WEEKLY;BYDAY=MO,TH', '2027-03-04'],
    ['call Dad on sundays', 'FREQ=WEEKLY;BYDAY=SU', '2027-03-07'],
    ['recycling every other friday', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR', '2027-03-05'],
    ['pack lunch on weekdays', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', '2027-03-03'],
    ['wake me at 7 monday through friday', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', '2027-03-04T07:00'],
    ['run every day except sunday', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR,SA', '2027-03-03'],
    ['water the orchid 1x a week', 'FREQ=WEEKLY', '2027-03-03'],
    ['pay rent on the 1st of every month', 'FREQ=MONTHLY;BYMONTHDAY=1', '2027-04-01'],
    ['invoice on the last day of each month', 'FREQ=MONTHLY;BYMONTHDAY=-1', '2027-03-31'],
    ['test the alarms first monday of every month', 'FREQ=MONTHLY;BYDAY=1MO', '2027-04-05'],
    ['renew the domain every year on march 9', 'FREQ=YEARLY', '2027-03-09'],
    ['take the tablets every 4 hours', 'FREQ=HOURLY;INTERVAL=4', '2027-03-03T18:05'],
    ['feed the cat every day until friday', 'FREQ=DAILY;UNTIL=20270305', '2027-03-03'],
    ['antibiotics every day for 7 days', 'FREQ=DAILY;UNTIL=20270309', '2027-03-03'],
  ])('reads "%s" as %s from %s', (text, repeat, due) => {
    expect(analyzeCapture(text)).toMatchObject([{ repeat, due }]);
  });
});
