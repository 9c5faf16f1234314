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

  test('ranks above a newer body for one of its first words', async () => {
    const title = `gate ${'filler '.repeat(20)}end`;
    const app = await createLibrary([title, ['note', 'gate']]);
    expect(await searchTitles(app, 'gate')).toEqual([title, 'note']);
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
    const titles = Array.from({ length: 20 }, (_, index) => `${'x '.repeat(index)}9:30pm`);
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
  ['wifi pass', 'Wi-Fi password'],
  ['lost shoes', 'Lost shoe'],
  ['shoes lost', 'Lost shoestring'],
])('"%s" finds the title "%s" ahead of many newer bodies with every word', async (query, title) => {
  const app = await createLibrary([title, ...buildNewsletters(30)]);
  expect((await searchTitles(app, query))[0]).toBe(title);
});

describe('partial matches after full ones', () => {
  async function searchCloseTitles(entries, query) {
    const app = await createLibrary(entries);
    const { results } = await app.services.search.searchItems(query);
    return results.filter(({ isCloseMatch }) => isCloseMatch).map(({ item }) => item.title);
  }

  test.each([
    ['one long text', 'gate number', buildNewsletters(1)],
    ['several long texts', 'what is the gate number', buildNewsletters(3)],
    ['one text with another letter', 'gate bank', ['gate band', 'bank']],
    ['several texts with another letter', 'gate bank', ['gate band', 'gate bang', 'bank']],
  ])('are listed when the full matches are %s', async (_, query, entries) => {
    expect(await searchCloseTitles(['Gate code', ...entries], query)).toContain('Gate code');
  });

  test.each([
    ['a short body', [['Flight', 'gate number 12'], ...buildNewsletters(2)]],
    ['the title of the only long text', [['Gate number', NEWSLETTER]]],
    [
      'the title of one of several long texts',
      [['Gate numbers', NEWSLETTER], ...buildNewsletters(1)],
    ],
    ['literal, beside a similar word', ['Gate number', 'late']],
  ])('are not listed when a full match is %s', async (_, entries) => {
    expect(await searchCloseTitles(['Gate code', ...entries], 'gate number')).toEqual([]);
  });

  test('are not listed for a tag', async () => {
    expect(await searchCloseTitles(['Gate code', ['#school', NEWSLETTER]], '#school gate')).toEqual(
      [],
    );
  });

  test('continue on the next page', async () => {
    const app = await createLibrary(['Gate code', ...buildNewsletters(30)]);
    const { nextOffset } = await app.services.search.searchItems('gate number');

    const { results } = await app.services.search.listMoreResults('gate number', null, nextOffset);

    expect(results.at(-1)).toMatchObject({ item: { title: 'Gate code' }, isCloseMatch: true });
  });
});
