import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createLibrary, getFirstPreview, getHighlights, searchTitles } from './support';

const buildList = (count, buildElement) =>
  Array.from({ length: count }, (_, index) => buildElement(index));

describe('"the" or "my" before another word', () => {
  test.each([
    ['my passport', 'Passport'],
    ['call the dentist', 'Call dentist'],
  ])('"%s" finds "%s" ahead of newer notes that have every word', async (query, title) => {
    const mentions = buildList(30, (index) => [`Diary ${index}`, `today: ${query}`]);
    const app = await createLibrary([title, ...mentions]);
    expect((await searchTitles(app, query))[0]).toBe(title);
  });

  test('puts the titles that have it first', async () => {
    const titles = [
      'call the vet',
      'call the vet today',
      'call vet for the cat',
      'call the vets',
      'call vet',
    ];
    expect(await searchTitles(await createLibrary(titles), 'call the vet')).toEqual(titles);
  });

  test('puts first a title that has it and the start of the last word', async () => {
    const titles = ['call the dentist', 'call about dent'];
    expect(await searchTitles(await createLibrary(titles), 'call the dent')).toEqual(titles);
  });

  test('does not put first a title in which an earlier word only starts a word', async () => {
    const titles = ['book vet', 'booklet from the vet'];
    expect(await searchTitles(await createLibrary(titles), 'book the vet')).toEqual(titles);
  });

  test('puts a title with another ending of an earlier word ahead of a long text', async () => {
    const newsletter = ['Newsletter', `Book club. ${'More news. '.repeat(30)}Ask the vet.`];
    const app = await createLibrary(['Booked the vet', newsletter]);
    expect(await searchTitles(app, 'book the vet')).toEqual(['Booked the vet', 'Newsletter']);
  });

  test.each([
    ['call the vets', false],
    ['call a vet', true],
  ])('with only the note "%s", isPartialMatch is %s', async (body, isPartialMatch) => {
    const app = await createLibrary([['note', body]]);
    expect(await app.services.search.searchItems('call the vet')).toMatchObject({
      results: [{}],
      isPartialMatch,
    });
  });

  test('is highlighted in a full match', async () => {
    const app = await createLibrary(['call the vet']);
    const { title } = await getFirstPreview(app, 'call the vet');
    expect(getHighlights(title)).toEqual(['call', 'the', 'vet']);
  });
});

test.each([
  ['where did I put my passport', ['Passport'], ['Scans', 'put a passport scan on my computer']],
  ['where is my passport', ['Passport'], ['Trip', 'ask where passport control is']],
  ['the $20', ['20$ for the lunch'], ['the fare was $20.50']],
  ['IT ticket', ['IT tickets'], ['train ticket']],
  ['IT password', ['Work', 'IT password is hunter2'], ['bank password']],
  ['vitamin a tablet', ['Vitamin A tablets'], ['Vitamin C tablet']],
  ['turn off heat', ['turn off heating'], ['turn on heating']],
  ['a head', ['Head torch'], ['plan ahead']],
  ['up date', ['update the router'], ['date night']],
])('"%s" finds %j ahead of many newer %j', async (query, entry, otherEntry) => {
  const app = await createLibrary([entry, ...buildList(30, () => otherEntry)]);
  expect((await searchTitles(app, query))[0]).toBe(entry[0]);
});

test.each([
  [
    'buy brush heads boots',
    ['buy paint brush, shower heads, boots', 'buy toothbrush heads at Boots'],
  ],
  ['#groceries milk', ['oat milk #groceries', 'milk #grocery']],
])('"%s" finds an approximate match after a literal one', async (query, titles) => {
  expect(await searchTitles(await createLibrary(titles), query)).toEqual(titles);
});

test('other endings rank with starts of words, newest first and ahead of typos', async () => {
  const app = await createLibrary([
    ['prefix', 'the tax formset'],
    ['ending', 'the tax form'],
    ['typo', 'the tax froms'],
  ]);
  expect(await searchTitles(app, 'tax forms')).toEqual(['ending', 'prefix', 'typo']);
});

test.each([
  ['keys for the car', false],
  ['keys in the car', true],
  ['keys for my car', true],
])('"%s" has one match, and isPartialMatch is %s', async (query, isPartialMatch) => {
  const app = await createLibrary(['spare keys for the car', 'socks in my drawer']);
  expect(await app.services.search.searchItems(query)).toMatchObject({
    results: [{ item: { title: 'spare keys for the car' } }],
    isPartialMatch,
  });
});

test.each([3, 200, 201, 260])('%i matches of two words are ranked alike', async (matchCount) => {
  const mentions = buildList(matchCount - 2, (index) => [`note ${index}`, 'code of the gate']);
  const app = await createLibrary(['gate code', ...mentions, 'gates coded']);
  const expectedTitles = [
    'gate code',
    ...mentions.map(([title]) => title).reverse(),
    'gates coded',
  ];
  expect(await searchTitles(app, 'gate code', { limit: matchCount })).toEqual(expectedTitles);
});

test('every rare correction of a word is compared, however many items they have', async () => {
  const mentions = ['bake', 'cake'].flatMap((word) =>
    buildList(25, (index) => `${word} number ${index}`),
  );
  const app = await createLibrary(['wake', ...mentions]);
  expect((await searchTitles(app, 'xake'))[0]).toBe('wake');
});

test('a word that is in many items has the same results as one in fewer', async () => {
  const completions = [...'abcdefghijklmnopqrst'].flatMap((letter) => [
    `plan${letter}`,
    `plan${letter}x`,
  ]);
  const words = ['plan', 'plané', 'garden', 'paint', 'shed', 'fence', '#plan'];
  const buildTextArbitrary = (choices) =>
    fc.shuffledSubarray(choices, { minLength: 1, maxLength: 5 }).map((terms) => terms.join(' '));
  const titles = fc.sample(buildTextArbitrary(words), { seed: 1, numRuns: 40 });
  const app = await createLibrary([...completions.map((word) => `${word} shed`), ...titles]);

  async function searchWithSampleCount(query, sampleCount) {
    await app.services.database.runTransaction((writer) =>
      writer.runStatement(
        'INSERT OR REPLACE INTO search_term_counts SELECT term, ? FROM search_terms',
        [sampleCount],
      ),
    );
    return searchTitles(app, query, { limit: 100 });
  }

  await fc.assert(
    fc.asyncProperty(buildTextArbitrary([...words, 'zzz', 'qqq']), async (query) => {
      expect(await searchWithSampleCount(query, 1000)).toEqual(
        await searchWithSampleCount(query, 10),
      );
    }),
    { seed: 20270109, numRuns: 100 },
  );
});

test('a frequent word and a short prefix rank as a less frequent word does', async () => {
  const completions = [...'abcdefghijklmnopq'].flatMap((letter) => [`de${letter}`, `de${letter}x`]);
  const app = await createLibrary([
    'call dentist',
    ['note', 'call the depot'],
    'calling Dennis',
    completions.join(' '),
  ]);
  const expectedTitles = ['calling Dennis', 'call dentist', 'note'];
  expect(await searchTitles(app, 'call de')).toEqual(expectedTitles);

  await app.services.database.runTransaction((writer) =>
    writer.runStatement("INSERT OR REPLACE INTO search_term_counts VALUES ('call', 1000)"),
  );
  expect(await searchTitles(app, 'call de')).toEqual(expectedTitles);
});

test.each([
  ['renew insurance policy', false],
  ['renew insurance policy online', true],
])(
  '"%s" finds its long word inside another, and isPartialMatch is %s',
  async (query, isPartialMatch) => {
    const title = 'renew reinsurance policy online';
    const app = await createLibrary([title, 'insurance']);
    expect(await app.services.search.searchItems(query)).toMatchObject({
      results: [{ item: { title } }],
      isPartialMatch,
    });
  },
);

test('a query with the most phrases, each with the most terms, finds its item', async () => {
  const characters = buildList(12 * 16, (index) => String.fromCodePoint(0x4e00 + index));
  const text = buildList(12, (index) =>
    characters.slice(index * 16, (index + 1) * 16).join(''),
  ).join(' ');
  const app = await createLibrary([
    ['first', text],
    ['second', text],
  ]);
  expect(await searchTitles(app, text, { type: 'memory' })).toEqual(['second', 'first']);
});

describe('an item with half of the words', () => {
  const QUERY = 'renew passport call office';
  const NEAR_MATCH = 'renew passport office';
  const LONG_NEAR_MATCH = ['Newsletter', `${NEAR_MATCH} ${'filler '.repeat(50)}`];

  async function createLibraryWithCommonWords(entries, commonWords) {
    const app = await createLibrary(entries);
    await app.services.database.runTransaction((writer) =>
      writer.runStatement(
        'INSERT OR REPLACE INTO search_term_counts SELECT value, 10 FROM json_each(?)',
        [JSON.stringify(commonWords)],
      ),
    );
    return app;
  }

  test('is left out after a short item that lacks one word, if all its words are common', async () => {
    const titles = [NEAR_MATCH, 'passport office', 'call office'];
    const app = await createLibraryWithCommonWords(titles, ['call', 'office']);
    expect(await searchTitles(app, QUERY)).toEqual([NEAR_MATCH, 'passport office']);
  });

  test.each([
    ['one of its words is not common', NEAR_MATCH, ['call']],
    ['only a long text lacks one word', LONG_NEAR_MATCH, ['call', 'office']],
    ['no item lacks only one word', 'renew passport', ['call', 'office']],
  ])('is listed when %s', async (_, otherEntry, commonWords) => {
    const app = await createLibraryWithCommonWords([otherEntry, 'call office'], commonWords);
    expect(await searchTitles(app, QUERY)).toEqual([[otherEntry].flat()[0], 'call office']);
  });
});
