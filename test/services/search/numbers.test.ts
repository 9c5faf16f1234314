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

/** Each of `spellings`, as a query, is a full match for all of them and for none of `others`. */
async function expectEquivalence(spellings, others) {
  const app = await createAppWithMemories([...spellings, ...others].map((text) => `Sam ${text}`));
  const expectedTitles = spellings.map((text) => `Sam ${text}`).sort();
  for (const query of [...spellings, ...expectedTitles]) {
    const { results, isPartialMatch } = await app.services.search.searchItems(query);
    expect(results.map(({ item }) => item.title).sort(), query).toEqual(expectedTitles);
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
      ['6am', '6 am to 5 pm', '6:00 a.m.', '06:00', '6:30pm', '16:00', '1700'],
    ],
    [
      ['6:30pm', '6:30 pm', '6.30 p.m.', '630pm', '18:30'],
      ['6:30am', '6:30 am', '6.30 a.m.', '06:30', '6pm'],
    ],
    [
      ['6am', '6 a.m.', '6:00 am', '06:00'],
      ['6pm', '6:00pm', '6:00 pm', '6.00 p.m.', '18:00', '$6.00'],
    ],
    [
      ['10pm', '10 pm', '22:00'],
      ['10am', '11pm', '10:00'],
    ],
    [
      ['1pm', '13:00'],
      ['11pm', '1am'],
    ],
    [
      ['12am', '12:00 am', '00:00', '0:00'],
      ['12pm', '12:00 pm'],
    ],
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
    [
      ['$20', '$20.00', '20$', '20,00 $'],
      ['£20', '$2', '20:00'],
    ],
    [
      ['$20.50', '20,50 $'],
      ['$20', '$20.00', '$2050', '$20.05'],
    ],
    [['£1250', '£1,250', '£1250.00', '£1,250.00'], ['£12.50']],
    [['₹125000', '₹125,000', '₹1,25,000'], ['₹1250.00']],
  ])('%j find each other, but not %j', expectEquivalence);

  test('Trash lists the same spellings', async () => {
    const app = await createTestApp();
    const tasks = [await app.addTask('$20'), await app.addTask('$20.50')];
    await app.services.trash.moveToTrash(tasks.map((task) => task.id));
    expect(await searchTrashTitles(app, '$20.00')).toEqual(['$20']);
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
  ['10pm', '10am'],
  ['6 pm', '6 am'],
  ['6:30pm', '6:30am'],
  ['6:30am', '6:30 pm'],
  ['18:30', '6:30'],
  ['6pm', '$18.00'],
  ['$20.50', '$20'],
  ['$200.50', '$200'],
  ['$20.00', '$20.50'],
  ['$20.00', '$20,500'],
  ['$20.00', '$2000'],
])('"%s" does not find "%s", even as a partial match', async (query, title) => {
  expect(await searchTitles(await createAppWithMemories([title]), query)).toEqual([]);
});

test.each([
  ['18:00', 'from 6 am until 6.00 p.m.', ['6.00 p.m']],
  ['6:30pm', 'from 6:30 am until 18:30', ['18:30']],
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
