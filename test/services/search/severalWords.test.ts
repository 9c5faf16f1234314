import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createLibrary, getFirstPreview, getHighlights, searchTitles } from './support';

const buildList = (count, buildElement) =>
  Array.from({ length: count }, (_, index) => buildElement(index));

describe('a function word before another word', () => {
  test.each([
    ['my passport', 'Passport'],
    ['call the dentist', 'Call dentist'],
  ])('"%s" finds "%s" ahead of newer texts that have every word', async (query, title) => {
    const mentions = buildList(30, (index) => [`Diary ${index}`, `today: ${query}`]);
    const app = await createLibrary([title, ...mentions]);
    expect((await searchTitles(app, query))[0]).toBe(title);
  });

  test('moves an item up among the titles, and among the other matches', async () => {
    const entries = [
      ['call the vet'],
      ['call the vet today'],
      ['call vet about the cat'],
      ['call vet'],
      ['note with it', 'call the vet'],
      ['note without it', 'call vet'],
    ];
    const app = await createLibrary(entries);
    expect(await searchTitles(app, 'call the vet')).toEqual(entries.map(([title]) => title));
  });

  test.each([
    ['up date', 'update the router'],
    ['tax from 2025', 'tax form 2025'],
  ])('stands for another word: "%s" finds "%s" first', async (query, title) => {
    const app = await createLibrary([title, 'date night', 'tax 2025', 'letter from Jo']);
    expect((await searchTitles(app, query))[0]).toBe(title);
  });

  test('is joined to a word that matches nothing by itself', async () => {
    const app = await createLibrary(['two years ago']);
    expect(await searchTitles(app, 'a go')).toEqual(['two years ago']);
  });

  test('is not corrected to another function word', async () => {
    const app = await createLibrary(['wifi code', ['note', 'here is a wifi code']]);
    expect(await searchTitles(app, 'where wifi code')).toEqual(['wifi code', 'note']);
  });

  test('is highlighted in a full match', async () => {
    const app = await createLibrary(['call the vet']);
    const { title } = await getFirstPreview(app, 'call the vet');
    expect(getHighlights(title)).toEqual(['call', 'the', 'vet']);
  });
});

describe('a tag among several words', () => {
  const titles = ['report #work', 'report #workout', 'report #works'];

  test.each([
    ['#work report', ['report #work', 'report #works']],
    ['#works report', ['report #works', 'report #work']],
    ['#wor report', titles.toReversed()],
    ['report #work', ['report #work', 'report #works', 'report #workout']],
  ])('"%s" finds %j', async (query, expectedTitles) => {
    expect(await searchTitles(await createLibrary(titles), query)).toEqual(expectedTitles);
  });
});

describe('a query of four words', () => {
  const titles = ['buy toothbrush heads at Boots', 'brush the dog'];

  test.each([
    ['a word in use inside a longer one', 'buy brush heads boots', true],
    ['a typo', 'buy toothbrsh heads boots', false],
  ])('finds an item through %s', async (_name, query, isPartialMatch) => {
    const app = await createLibrary(titles);
    expect(await app.services.search.searchItems(query)).toMatchObject({
      results: [{ item: { title: titles[0] } }],
      isPartialMatch,
    });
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
