import { describe, expect, test } from 'vitest';

import { getTitleScopeTerm } from '@/services/search/markers';
import { createTestApp } from '@/test/support/testApp';

import { createLibrary, searchTitles } from './support';

/** Titles of varied length that contain `word` beside a more distinctive word. */
function buildMentions(word, count) {
  return Array.from(
    { length: count },
    (_, index) => `${word} reference${'0'.repeat(index % 8)}${index}`,
  );
}

describe('a whole title', () => {
  const LONG_TITLE = 'ask the man at the shop if he can fix the zip on my blue coat';

  test.each([
    ['Passport', 'passport'],
    ['WiFi', 'wifi'],
    ['PIN', 'pin'],
    ['X', 'x'],
    ['Café!', 'cafe'],
    ['🔑', '🔑'],
    ['银行', '银行'],
    ['Gate code', 'gate code'],
    ['The plan', 'the plan'],
    ['To do', 'to do'],
    ['Passport', 'where is my passport'],
    [LONG_TITLE, LONG_TITLE],
  ])('"%s" is first for "%s" among 300 newer titles that start with it', async (title, query) => {
    const app = await createLibrary([[title, 'filler '.repeat(50)], ...buildMentions(title, 300)]);
    expect((await searchTitles(app, query))[0]).toBe(title);
  });

  test.each([
    ['addMemory', 'Invoice'],
    ['addTask', 'Invoice'],
    ['addMemory', 'Invoice #7'],
  ])('%s: "%s" with tags is ahead of titles that continue with a #', async (addItem, title) => {
    const app = await createLibrary(buildMentions(`${title} #1`, 60));
    await app[addItem](title, { tags: ['work'], createdAt: '2019-05-01T00:00:00.000Z' });
    expect((await searchTitles(app, title))[0]).toBe(title);
  });

  test.each(['call mum', 'call'])(
    '"%s" is first when its words are in 1,500 items',
    async (title) => {
      const app = await createLibrary([title, ...buildMentions('call mum', 1500)]);
      expect((await searchTitles(app, title))[0]).toBe(title);
    },
  );

  test('is ahead of a longer title with the same hash', async () => {
    const getHash = (terms) => getTitleScopeTerm(terms).split('_').at(-1);
    expect(getHash(['pin', 'xspzlnba'])).toBe(getHash(['pin']));
    const titles = ['pin', 'pin xspzlnba'];
    expect(await searchTitles(await createLibrary(titles), 'pin')).toEqual(titles);
  });

  test('follows an edit', async () => {
    const app = await createTestApp();
    const shortenedTask = await app.addTask('pin the hem');
    const lengthenedTask = await app.addTask('pin');
    await app.services.tasks.updateTask(shortenedTask.id, { title: 'pin' });
    await app.services.tasks.updateTask(lengthenedTask.id, { title: 'pin it' });
    expect(await searchTitles(app, 'pin')).toEqual(['pin', 'pin it']);
  });

  test('can be the text of a capture', async () => {
    const app = await createTestApp();
    for (const text of ['pin', 'pin the hem']) await app.addTextCapture(text);
    expect(await searchTitles(app, 'pin')).toEqual(['pin', 'pin the hem']);
  });

  test.each([1, 25, 50, 75])('of 30 items is listed newest first at limit %i', async (limit) => {
    const bodies = Array.from({ length: 60 }, (_, index) => String(index));
    const app = await createLibrary(
      bodies.map((body, index) => [index < 30 ? 'pin' : 'pin it', body]),
    );
    const expectedBodies = [...bodies.slice(0, 30).reverse(), ...bodies.slice(30).reverse()];
    const { results } = await app.services.search.searchItems('pin', { limit });
    expect(results.map(({ item }) => item.body)).toEqual(expectedBodies.slice(0, limit));
  });
});

describe('keywords', () => {
  test.each(['dentist', 'denti'])(
    '"%s" ranks an old item about the word after the three newest mentions',
    async (query) => {
      const mentions = buildMentions('dentist', 60);
      const app = await createLibrary(['call the dentist', ...mentions]);
      expect((await searchTitles(app, query)).slice(0, 4)).toEqual([
        ...mentions.slice(-3).reverse(),
        'call the dentist',
      ]);
    },
  );

  test('a typo of a common word ranks an old item about the word first', async () => {
    const app = await createLibrary(['call the dentist', ...buildMentions('dentist', 60)]);
    expect((await searchTitles(app, 'dentsit'))[0]).toBe('call the dentist');
  });

  test('the keyword is the rarer word, even when it is the shorter one', async () => {
    const app = await createLibrary([
      ...buildMentions('remember', 30),
      'remember chalk',
      ...buildMentions('chalk', 5),
    ]);
    expect((await searchTitles(app, 'chalk'))[3]).toBe('remember chalk');
  });

  test('a promoted item obeys the type filter', async () => {
    const app = await createLibrary(buildMentions('dentist', 5));
    await app.addTask('dentist');
    expect(await searchTitles(app, 'dentist', { type: 'memory' })).not.toContain('dentist');
  });

  test('an item in Trash is not promoted', async () => {
    const app = await createLibrary(buildMentions('dentist', 5));
    await app.services.trash.moveToTrash([(await app.addTask('dentist')).id]);
    expect(await searchTitles(app, 'dentist')).not.toContain('dentist');
  });
});

describe('corrections', () => {
  test.each([
    ['swapped letters', 'gaet', 'gate', 'gait'],
    ['a missing letter', 'plnt', 'plant', 'pint'],
    ['another ending', 'codes', 'code', 'cones'],
    ['a match inside a word', 'frost', 'defrost the freezer', 'front'],
  ])('%s ranks above a wrong letter', async (_, query, likelyTitle, unlikelyTitle) => {
    const app = await createLibrary([likelyTitle, unlikelyTitle]);
    expect(await searchTitles(app, query)).toEqual([likelyTitle, unlikelyTitle]);
  });

  test('swapped letters rank above an extra letter among several words', async () => {
    const app = await createLibrary(['gate code', 'get code']);
    expect(await searchTitles(app, 'gaet code')).toEqual(['gate code', 'get code']);
  });

  test('a short item ranks above a newer, long one', async () => {
    const app = await createLibrary([
      ['short', 'dentist'],
      ['long', `dentist ${'filler '.repeat(20)}`],
    ]);
    expect(await searchTitles(app, 'dentsit')).toEqual(['short', 'long']);
  });

  test('a title match ranks above a shorter body match of the same word', async () => {
    const app = await createLibrary([
      ['dentist', 'filler '.repeat(50)],
      ['note', 'dentist'],
    ]);
    expect(await searchTitles(app, 'dentsit')).toEqual(['dentist', 'note']);
  });

  test('a correction obeys the type filter', async () => {
    const app = await createLibrary(['dentist memory']);
    await app.addTask('dentist task');
    expect(await searchTitles(app, 'dentsit', { type: 'task' })).toEqual(['dentist task']);
  });

  test('every match of a common correction can be paged to', async () => {
    const app = await createLibrary(buildMentions('dentist', 60));
    expect(await searchTitles(app, 'dentsit', { limit: 100 })).toHaveLength(60);
  });

  test('a mistyped item is found beside the correctly typed one', async () => {
    const app = await createLibrary(['call dentist', 'call dentust']);
    expect(await searchTitles(app, 'call dentist')).toEqual(['call dentist', 'call dentust']);
  });
});

test('a word inside a hundred different words finds them all', async () => {
  const app = await createLibrary(Array.from({ length: 100 }, (_, index) => `x${index}board`));
  expect(await searchTitles(app, 'board', { limit: 200 })).toHaveLength(100);
});

describe('a common word among several', () => {
  test('is corrected for swapped letters', async () => {
    const app = await createLibrary(['tax form', 'tax bill', ...buildMentions('from', 60)]);
    expect(await searchTitles(app, 'tax from')).toEqual(['tax form', 'tax bill']);
  });

  test('does not match inside other words', async () => {
    const app = await createLibrary(['car key', 'scarf key', ...buildMentions('car', 60)]);
    expect(await searchTitles(app, 'car key')).toEqual(['car key']);
  });

  test('counts for less than a rare word in a partial match', async () => {
    const app = await createLibrary(['kiln', ...buildMentions('remember', 60)]);
    expect((await searchTitles(app, 'remember kiln'))[0]).toBe('kiln');
  });
});

describe('a partial match of a long query', () => {
  const WORDS = ['apple', 'brick', 'cloud', 'daisy', 'eagle', 'flute', 'grape', 'horse'];
  const QUERY = WORDS.join(' ');

  test('is found for every subset of at least half of the words', async () => {
    const subsets = Array.from({ length: 2 ** WORDS.length - 2 }, (_, index) =>
      WORDS.filter((_, bit) => (index + 1) & (1 << bit)),
    );
    const app = await createLibrary(subsets.map((words) => words.join(' ')));
    const expectedTitles = subsets
      .filter((words) => words.length >= WORDS.length / 2)
      .map((words) => words.join(' '));
    expect((await searchTitles(app, QUERY, { limit: 300 })).sort()).toEqual(expectedTitles.sort());
  });

  test('ranks more words above a newer item', async () => {
    const titles = ['daisy eagle flute grape horse', 'apple brick cloud daisy'];
    expect(await searchTitles(await createLibrary(titles), QUERY)).toEqual(titles);
  });

  test('ranks rarer words above a newer item', async () => {
    const titles = ['eagle flute grape horse', 'apple flute grape horse'];
    const app = await createLibrary([...buildMentions('apple', 60), ...titles]);
    expect(await searchTitles(app, QUERY)).toEqual(titles);
  });

  test('obeys the type filter', async () => {
    const app = await createLibrary(['apple brick cloud daisy eagle']);
    const { title } = await app.addTask('eagle flute grape horse');
    expect(await searchTitles(app, QUERY, { type: 'task' })).toEqual([title]);
  });
});
