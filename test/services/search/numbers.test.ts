import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildSearchPreview } from '@/services/search/searchPreview';
import { extractTerms } from '@/services/search/tokenizer';
import { createTestApp } from '@/test/support/testApp';

import { getFirstPreview, getHighlights, searchTitles, searchTrashTitles } from './support';

async function createAppWithMemories(titles) {
  const app = await createTestApp();
  for (const title of titles) await app.addMemory(title);
  return app;
}

/**
 * Each of `spellings`, as a query, is a full match for all of them, and for none of `others`.
 * Any of the newer `nearMisses` that it finds come last.
 */
async function expectEquivalence(spellings, others, nearMisses = []) {
  const texts = [...spellings, ...others, ...nearMisses];
  const app = await createAppWithMemories(texts.map((text) => `Sam ${text}`));
  const expectedTitles = spellings.map((text) => `Sam ${text}`).sort();
  for (const query of [...spellings, ...expectedTitles]) {
    const { results, isPartialMatch } = await app.services.search.searchItems(query);
    const titles = results.map(({ item }) => item.title);
    expect(titles.slice(0, spellings.length).sort(), query).toEqual(expectedTitles);
    for (const text of others) expect(titles, query).not.toContain(`Sam ${text}`);
    expect(isPartialMatch, query).toBe(false);
    for (const result of results) {
      expect(getHighlights(buildSearchPreview(result).title).join(''), query).toMatch(/\d/);
    }
  }
}

describe('clock times', () => {
  test.each([
    [
      ['6pm', '6 PM', '6p.m.', '6 p. m.', '6:00pm', '6.00 p.m.', '06:00 pm', '18:00', '18.00'],
      ['6am', '6:30pm', '16:00', '1700'],
      ['6 am to 5 pm', '6:30 pm', '6:00 a.m.', '06:00'],
    ],
    [
      ['6:30pm', '6:30 pm', '6.30 p.m.', '630pm', '18:30'],
      ['6:30am', '6pm'],
      ['6:30 am', '6.30 a.m.', '06:30'],
    ],
    [
      ['6am', '6 a.m.', '6:00 am', '06:00'],
      ['6pm', '18:00'],
      ['6:00pm', '6:00 pm', '6.00 p.m.', '$6.00'],
    ],
    [
      ['10pm', '10 pm', '22:00'],
      ['10am', '11pm', '10:00'],
    ],
    [
      ['1pm', '13:00'],
      ['11pm', '1am'],
    ],
    [['12am', '12:00 am', '00:00', '0:00'], ['12pm'], ['12:00 pm']],
  ])('%j find each other, but not %j', expectEquivalence);

  test.each([
    ['12pm', '12:00'],
    ['6:00', '6pm'],
    ['6:30pm', '6:30 Amy'],
    ['6pm', '18:00 am Montag'],
    ['9:30', '0930'],
  ])('"%s" finds "%s"', async (query, title) => {
    expect(await searchTitles(await createAppWithMemories([title]), query)).toEqual([title]);
  });
});

describe('prices', () => {
  test.each([
    [['$20', '$20.00', '20$', '20,00 $'], ['£20', '$2'], ['20:00']],
    [['$20.50', '20,50 $'], ['$20', '$20.00', '$20.05'], ['$2050']],
    [['£1250', '£1,250', '£1250.00', '£1,250.00'], ['£12.50']],
    [['₹125000', '₹125,000', '₹1,25,000'], ['₹1250.00']],
  ])('%j find each other, but not %j', expectEquivalence);

  test('Trash lists the same spellings', async () => {
    const app = await createTestApp();
    const tasks = [await app.addTask('$20'), await app.addTask('$2000')];
    await app.services.trash.moveToTrash(tasks.map((task) => task.id));
    expect(await searchTrashTitles(app, '$20.00')).toEqual(['$20']);
  });
});

describe('decimals and dates', () => {
  test.each([
    [['1250.50', '1,250.50', '1.250,50'], ['125050']],
    [['03/10', '3/10', '3-10'], ['15:10'], ['3:10', '$3.10', '310']],
  ])('%j find each other, but not %j', expectEquivalence);
});

describe('quantities', () => {
  test.each([
    [
      ['50mg', '50 mg', '50.0 MG'],
      ['50ml', '5.0mg'],
    ],
    [
      ['2.5ml', '2,5 ml', '2.50ml'],
      ['25ml', '2.05ml'],
    ],
    [['1,500g', '1500 g'], ['1500kg']],
    [['3lb', '3 lbs'], ['13lb']],
  ])('%j are one value, and %j are not it', (spellings, others) =>
    expectEquivalence(spellings, others),
  );
});

describe('an am, pm or currency sign after a space', () => {
  test.each([
    ['2 pm', 'Delivery 2-4 pm'],
    ['9 am', 'Engineer 9-11 am'],
    ['1 pm', 'Plumber between 1 and 3 pm'],
    ['6 pm', 'Call at 6:30 pm'],
    ['12 €', 'Lunch 12,50 €'],
    ['20 €', 'Fee 20 euros'],
    ['flight 5 am', 'Flight 5:30 am'],
  ])('"%s" finds "%s" after an older item with the phrase', async (query, title) => {
    const titles = [`Sam ${query}`, title];
    expect(await searchTitles(await createAppWithMemories(titles), query)).toEqual(titles);
  });

  test('an amount without the sign is a partial match', async () => {
    const app = await createAppWithMemories(['Fee 20 euros']);
    expect(await app.services.search.searchItems('20 €')).toMatchObject({
      results: [{}],
      isPartialMatch: true,
    });
  });
});

describe('phone numbers', () => {
  test.each([
    [
      [
        '07700900123',
        '07700 900123',
        '07700 900 123',
        '+44 7700 900123',
        '+447700900123',
        '+447700 900123',
        '+44 (0)7700 900123',
        '0044 7700 900123',
      ],
      ['07700 900124', '+44 7701 900123'],
    ],
    [['06 12 34 56 78', '0612345678', '+33 6 12 34 56 78', '+33612345678'], ['07 12 34 56 78']],
    [['(415) 555-0142', '4155550142', '+1 415-555-0142', '+14155550142'], ['(416) 555-0142']],
    [['087 123 4567', '+353 87 123 4567', '+353871234567'], ['086 123 4567']],
  ])('%j find each other, but not %j', expectEquivalence);

  test('numbers that could form a phone number still match in any order', async () => {
    const app = await createAppWithMemories(['gate 4417, alarm 09021']);
    expect(await app.services.search.searchItems('09021 4417')).toMatchObject({
      results: [{}],
      isPartialMatch: false,
    });
  });
});

test.each([
  ['2 pm', 'Delivery 2-4 pm'],
  ['flight 5 am', 'Flight 5:30 am'],
  ['03/14', 'Delivery 3/14 PM'],
  ['3/14', 'Delivery 03/14 PM'],
  ['08:00', 'Pill at 8:00 and 8:00 pm'],
  ['8:00am', 'Pill at 8:00 and 8:00 pm'],
  ['09:30', 'Yoga 15€ 9:30'],
  ['$20.00', '$20, 2 weeks ago'],
  ['7pm', 'Dinner at7pm'],
  ['7pm', 'Yoga 6to7pm'],
  ['5pm', 'Open 9amto5pm'],
  ['10pm', 'Bed at 10pn'],
  ['22:00', 'June 6 10 pm'],
  ['22:00', 'Party 6-10pm'],
  ['18:30', 'dinner at 6 30 pm'],
  ['18:30', 'Train at 1830'],
  ['6pm', 'Backup at 18:00:00'],
  ['6pm', 'Trains 17:00,18:00'],
  ['6pm', '会议１８：００开始'],
  ['6pm', 'Yoga 15 € 18.00'],
  ['6pm', 'Yoga 18.00 $15'],
  ['10pm', 'from 6:10 pm to 10 pm'],
  ['3:10pm', 'Train 15.10'],
  ['9.05', 'Train 09:05'],
  ['$20.00', '$20.50 or $20'],
  ['$20.00', 'It was $20.'],
  ['$20.00', '$20 100 sheets'],
  ['$20.5', '20,50 $'],
  ['€1250', 'Loyer 1 250,00 €'],
  ['€250', 'Room 12 250 €'],
  ['€20', 'Eintritt 20,- €'],
  ['20€', 'at 6 € 20'],
  ['1,250.00', 'Rent 1250.00'],
  ['3/14', 'Due 2027-03-14'],
  ['03/10', 'Due 3.10.2027'],
  ['12-25', 'Gate 1225'],
  ['1830', 'Train 18:30'],
  ['2.5 mg', 'Take 2.5mg'],
  ['2.5mg', 'Take 2.5 mg'],
  ['6-10 pm', 'Party 6-10pm'],
])('"%s" is a full match for "%s"', async (query, title) => {
  const app = await createAppWithMemories([title]);
  expect(await app.services.search.searchItems(query)).toMatchObject({
    results: [{ item: { title } }],
    isPartialMatch: false,
  });
});

test.each([
  ['18:00', 'Train at 1800', '1800'],
  ['18:47', 'Train 1847', '1847'],
  ['19:45', 'Kick-off 1945', '1945'],
  ['18:00hrs', 'Briefing 1800hrs', '1800hrs'],
  ['1800hrs', 'Briefing 18:00hrs', '18:00hrs'],
  ['9:30', 'Flight BA123 0930', '0930'],
  ['9:30', 'Scan 14/03/2027 0930', '0930'],
  ['9:30am', 'Dentist at 9 30', '9 30'],
  ['8:05am', 'Bus 8 05 am', '8 05 am'],
  ['18:10', 'Dinner at 6 10 pm', '6 10 pm'],
  ['6pm', 'Yoga 18.00 € 15', '18.00'],
  ['09/28', 'Card expiry 0928', '0928'],
  ['4/25', 'Due 04.25.2027', '04.25'],
  ['3-14', 'Paid 03-14 € 5', '03-14'],
  ['1214b', 'Flat 12-14b', '12-14b'],
  ['12-90X', 'Keypad 1290X', '1290X'],
  ['12-34 56-78', 'Account 12345678', '12345678'],
])('"%s" is a full match for "%s" that highlights "%s"', async (query, title, expected) => {
  const app = await createAppWithMemories([title]);
  expect(getHighlights((await getFirstPreview(app, query)).title)).toEqual([expected]);
  expect((await app.services.search.searchItems(query)).isPartialMatch).toBe(false);
});

test.each([
  ['10pm', '10am'],
  ['1pm', '11pm'],
  ['18:30', '6:30'],
  ['6:10pm', '22:00'],
  ['$20.50', '$20'],
  ['$20.50', '$2050'],
  ['$20.00', '$2000'],
  ['15/10', 'Dentist 3:10pm'],
  ['14/03', 'Bus 2:03 pm'],
  ['16-03', 'Train 4:03 pm'],
  ['16–03', 'Train 4:03 pm'],
  ['15.10', 'Dentist 3:10pm'],
  ['$20.00', '$20.50'],
  ['$20.00', '$20,500'],
  ['20$', '$20.50'],
  ['$50', '20,50 $'],
  ['$6', 'Table 6 $20'],
  ['10pm', '6:10 pm'],
  ['22:00', '6:10pm'],
  ['10pm', '10km'],
  ['6pm', '18,00 €'],
  ['6pm', '18.00 €'],
  ['6pm', '18.00 euros'],
  ['6pm', 'Lap 1:18:00'],
  ['6:20pm', '192.168.18.20'],
  ['3:10pm', '15.10.2027'],
  ['10am', '₹10.00'],
  ['6am', '6:00 pm'],
  ['8am', '0800 123 456'],
  ['0900', '9am'],
  ['9:30', '$930'],
  ['20:19', 'built in 2019'],
  ['03/14', '$3.14'],
  ['03/14', '3:14'],
  ['99.99', '9999'],
  ['25mg', '2.5mg'],
  ['125mcg', '12.5mcg'],
  ['15tsp', '1.5 tsp'],
  ['1250mg', '12.50mg'],
  ['9:58', '020 7946 0958'],
  ['400mg', '500mg'],
  ['14th', '15th'],
  ['4th', '14th'],
])('"%s" does not find "%s", even as a partial match', async (query, title) => {
  expect(await searchTitles(await createAppWithMemories([title]), query)).toEqual([]);
});

test.each([
  ['$20', ['$20', '20,00 $'], ['$20.50', '$20,500', '$200']],
  ['10pm', ['10pm', '22:00'], ['6:10pm']],
  ['10 pm', ['10 pm', '10pm'], ['6:10 pm']],
  ['9:30', ['9:30', '09:30'], ['$9.30', '9/30']],
  ['6:30pm', ['6:30pm', '18:30'], ['6:30']],
  ['3:10pm', ['3:10pm', '15:10'], ['15.10']],
  ['15/10', ['15/10'], ['15:10', '$15.10']],
  ['1250', ['1250', '1,250'], ['12:50']],
  ['18:00', ['18:00', '6pm'], ['1800', '$1,800']],
  ['5mg', ['5mg', '5 mg'], ['2.5mg']],
  ['2500mg', ['2,500mg'], ['2 500mg']],
  ['50 mg', ['50 mg', '50mg'], ['500 mg', '2.50 mg']],
])('"%s" lists %j before a page of the newer %j', async (query, matches, nearMisses) => {
  const app = await createTestApp();
  for (const text of matches) await app.addMemory('note', { body: `Sam ${text}` });
  for (let index = 0; index < 3; index++) {
    for (const text of nearMisses) await app.addMemory(`Sam ${text}`);
  }
  for (const text of [query, `sam ${query}`]) {
    const { results } = await app.services.search.searchItems(text, { limit: matches.length });
    expect(
      results.map(({ item }) => item.body),
      text,
    ).toEqual(matches.map((match) => `Sam ${match}`));
  }
});

test('a price is before a newer, longer one when another word has a typo', async () => {
  const titles = ['dentist $20', 'dentist $20.50'];
  expect(await searchTitles(await createAppWithMemories(titles), 'dentsit $20')).toEqual(titles);
});

test.each([
  ['$500', '1,500 $'],
  ['£1250', '£1,250,000'],
  ['6:30pm', '6:30 am'],
  ['2.5mg', '25 mg'],
  ['dinner 6pm', 'dinner 18,00 €'],
  ['1250 € rent', 'rent 12,50 €'],
  ['2.480,75 €', 'Invoice 2480,75 EUR'],
  ['take 2.5 mg', 'take 25mg or 30 mg'],
])('"%s" is only a partial match for "%s"', async (query, title) => {
  const app = await createAppWithMemories([title]);
  expect(await app.services.search.searchItems(query)).toMatchObject({
    results: [{}],
    isPartialMatch: true,
  });
});

test('a time in the original words of a sorted capture finds its item', async () => {
  const app = await createTestApp();
  const { id } = await app.addTextCapture('call the vet at 6pm');
  await app.services.captures.convertCaptures([id], () => [{ type: 'task', title: 'Vet' }]);
  expect(await searchTitles(app, '18:00')).toEqual(['Vet']);
});

test('a price in the notes is before a newer one in the original words', async () => {
  const app = await createTestApp();
  await app.addTask('Dentist', { notes: '$20' });
  const { id } = await app.addTextCapture('pay the vet $20');
  await app.services.captures.convertCaptures([id], () => [{ type: 'task', title: 'Vet' }]);
  expect(await searchTitles(app, '$20')).toEqual(['Dentist', 'Vet']);
});

test('a time in one form finds exactly the same time in the other forms', async () => {
  const minutes = ['00', '06', '10', '18'];
  const formLists = [1, 6, 10, 11].flatMap((hour) =>
    minutes.flatMap((minute) => [
      [`${hour}:${minute}am`, `${hour}.${minute} a.m.`],
      [`${hour}:${minute}pm`, `${hour}.${minute} p.m.`, `${hour + 12}:${minute}`],
    ]),
  );
  const prices = formLists.map((forms) => `$${forms.at(-1).replace(':', '.').split(' ')[0]}`);
  const app = await createAppWithMemories([...formLists.flat(), ...prices]);
  for (const forms of formLists) {
    expect((await searchTitles(app, forms[0])).sort(), forms[0]).toEqual(forms.toSorted());
  }
});

test.each([
  ['18:00', 'from 6 am until 6.00 p.m.', ['6.00 p.m']],
  ['6:30pm', 'from 6:30am until 18:30', ['18:30']],
  ['$20.00', 'it was $20 each', ['$20']],
  ['07700900123', 'ring +44 7700 900123', ['7700 900123']],
  ['+44 7700 900123', 'ring 07700900123', ['07700900123']],
])('the snippet for "%s" highlights its spelling in "%s"', async (query, text, expected) => {
  const app = await createTestApp();
  await app.addMemory('notes', { body: `${'filler '.repeat(50)}${text}` });
  expect(getHighlights((await getFirstPreview(app, query)).snippet)).toEqual(expected);
});

test('any text of numbers and units is first when it is the query', async () => {
  const part = fc.constantFrom(
    ...'0|00|6|18|30|44|7700|900123|pm|a.m.|$|€|+|#|:|.|,| | '.split('|'),
  );
  const text = fc.array(part, { maxLength: 8 }).map((parts) => `${parts.join('')} 6`);
  const titles = fc.sample(text, { seed: 20270109, numRuns: 200 });
  const app = await createAppWithMemories(titles);
  for (const title of titles) {
    const [firstTitle = ''] = await searchTitles(app, title);
    expect(extractTerms(firstTitle), title).toEqual(extractTerms(title));
  }
});
