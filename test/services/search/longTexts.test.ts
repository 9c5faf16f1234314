import { describe, expect, test } from 'vitest';

import { createLibrary, searchTitles } from './support';

const NEWSLETTER = [
  'Dear parents and carers, welcome back to the spring term! What a start it has been for everyone.',
  'The school gate is open from twenty to nine, and the wifi password is on the notice board.',
  'Please book a time for parents’ evening with the code that we sent you last week.',
  'Lost property is in the hall, where a large number of shoes are waiting to be claimed.',
].join(' ');

/** Of varied length, because the length decides which items are sampled for word counts. */
const buildNewsletters = (count) =>
  Array.from({ length: count }, (_, index) => ['News', NEWSLETTER + '.'.repeat(index)]);

describe('a long title', () => {
  test.each(['code gate', 'gaet code', 'gate cod', 'code'])(
    'of a capture ranks below an older, short title for "%s"',
    async (query) => {
      const app = await createLibrary(['Gate code']);
      await app.addTextCapture(NEWSLETTER);
      expect(await searchTitles(app, query)).toEqual(['Gate code', NEWSLETTER]);
    },
  );

  test.each(['gate', '9:30'])('ranks above a newer body for "%s" at its start', async (query) => {
    const title = `${query} ${'filler '.repeat(20)}end`;
    const app = await createLibrary([title, ['note', query]]);
    expect(await searchTitles(app, query)).toEqual([title, 'note']);
  });

  test('ranks above a newer body for its tag', async () => {
    const app = await createLibrary([['note', 'garden']]);
    const { title } = await app.addMemory(`${'filler '.repeat(20)}end`, {
      tags: ['garden'],
      createdAt: '2019-05-01T00:00:00.000Z',
    });
    expect(await searchTitles(app, 'garden')).toEqual([title, 'note']);
  });

  test.each(['9:30pm', '21:30'])('is a full match for "%s" at any position', async (query) => {
    const titles = Array.from(
      { length: 20 },
      (_, index) => `${'x'.repeat(70 + index)} 9:30pm ${'y'.repeat(50)}`,
    );
    expect(await searchTitles(await createLibrary(titles), query)).toHaveLength(titles.length);
  });
});

test('a partial match in a title ranks above many newer ones in bodies', async () => {
  const app = await createLibrary(['Gate code', ...buildNewsletters(30)]);
  expect((await searchTitles(app, 'gate zzz'))[0]).toBe('Gate code');
});

test.each([
  ['what is the gate code', 'Gate code'],
  ['code for the gate', 'Gate code'],
  ['where is the gate', 'Gate code'],
  ['wifi password', 'Wi-Fi password'],
  ['lost shoes', 'Lost shoe'],
])('"%s" finds the title "%s" ahead of many newer bodies with every word', async (query, title) => {
  const app = await createLibrary([title, ...buildNewsletters(30)]);
  expect((await searchTitles(app, query))[0]).toBe(title);
});

test.each([
  ['school form', ['School', 'the consent form is in the folder'], 'Pick up Theo from school'],
  ['gym pin', ['Gym', 'pin 4417'], 'Pink gym bag'],
  ['boiler off', ['Boiler', 'turn it off at the red valve'], 'Boiler check'],
  ['IT password', ['IT helpdesk', 'password is heron42'], 'Wifi password'],
  ['IT password', ['Work', `${NEWSLETTER} The IT password is heron42`], 'Wifi password'],
  ['dentist 2nd', ['Dentist', 'on the 2nd'], 'Dentist 2:30'],
  ['picnic sunday', ['Picnic', 'Sunday at noon'], 'Sun cream for picnic'],
])(
  '"%s" finds an exact match in a body ahead of a newer, similar title',
  async (query, entry, title) => {
    expect(await searchTitles(await createLibrary([entry, title]), query)).toEqual([
      entry[0],
      title,
    ]);
  },
);

describe('partial matches after full ones', () => {
  async function searchPartialTitles(entries, query) {
    const app = await createLibrary(entries);
    const { results } = await app.services.search.searchItems(query);
    return results
      .filter(({ isTrailingPartialMatch }) => isTrailingPartialMatch)
      .map(({ item }) => item.title);
  }

  test.each([
    ['one long text', 'gate number', buildNewsletters(1)],
    ['several long texts', 'what is the gate number', buildNewsletters(3)],
    ['texts with an abbreviation', 'gate 14th', ['gate 14']],
    ['one text with another letter', 'gate bank', ['gate band', 'bank']],
    ['several texts with another letter', 'gate bank', ['gate band', 'gate bang', 'bank']],
  ])('are listed when the full matches are %s', async (_, query, entries) => {
    expect(await searchPartialTitles(['Gate code', ...entries], query)).toContain('Gate code');
  });

  test.each([
    ['a short body', [['Flight', 'gate number 12'], ...buildNewsletters(2)]],
    ['the title of the only long text', [['Gate number', NEWSLETTER]]],
    [
      'the title of one of several long texts',
      [['Gate numbers', NEWSLETTER], ...buildNewsletters(1)],
    ],
    [
      'inside other words, beside a similar word',
      ['Tailgate number', 'Floodgate number', 'gate', 'gats'],
    ],
    ['literal, beside a similar word', ['Gate number', 'late']],
  ])('are not listed when a full match is %s', async (_, entries) => {
    expect(await searchPartialTitles(['Gate code', ...entries], 'gate number')).toEqual([]);
  });

  test('are not listed for a tag', async () => {
    expect(
      await searchPartialTitles(['Gate code', ['#school', NEWSLETTER]], '#school gate'),
    ).toEqual([]);
  });

  test('continue on the next page', async () => {
    const app = await createLibrary(['Gate code', ...buildNewsletters(30)]);
    const { nextOffset } = await app.services.search.searchItems('gate number');

    const { results } = await app.services.search.listMoreResults('gate number', null, nextOffset);

    expect(results.at(-1)).toMatchObject({
      item: { title: 'Gate code' },
      isTrailingPartialMatch: true,
    });
  });
});
