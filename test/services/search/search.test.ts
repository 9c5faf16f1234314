import { describe, expect, test } from 'vitest';

import { buildVerbatimInput } from '@/services/captures/captureConversion';
import { buildSearchPreview } from '@/services/search/searchPreview';
import { createTestApp } from '@/test/support/testApp';

import { searchTitles } from './support';

async function getFirstPreview(app, query) {
  const { results } = await app.services.search.searchItems(query);
  expect(results).toHaveLength(1);
  return buildSearchPreview(results[0]);
}

const getHighlights = (segments) =>
  segments.filter((segment) => segment.isMatch).map((segment) => segment.text);

const SYMBOL_TEXT = 'owe $20, bay 16-3, mum’s key 🔑 at 9:30';

describe('matching', () => {
  test.each([
    ['prefix', 'call the dentist', 'den', ['dentist']],
    ['long prefix', 'call the dentist', 'denti', ['dentist']],
    ['substring', 'new toothbrush', 'brush', ['toothbrush']],
    ['digits inside a number', 'ref 884417', '4417', ['884417']],
    ['transposition', 'the gate code', 'gaet code', ['gate', 'code']],
    ['transposition', 'call the dentist', 'dentsit', ['dentist']],
    ['missing letter', 'renew passport', 'pasport', ['passport']],
    ['wrong first letter', 'renew passport', 'oassport', ['passport']],
    ['Cyrillic typo', 'купить молоко', 'малоко', ['молоко']],
    ['plural query', 'spare battery', 'batteries', ['battery']],
    ['singular query', 'spare batteries', 'battery', ['batteries']],
    ['doubled consonant', 'go for a run', 'running', ['run']],
    ['word order', 'gate code', 'code gate', ['gate', 'code']],
    ['French accent', 'crème', 'creme', ['crème']],
    ['decomposed accent', 'cre\u0300me', 'crème', ['cre\u0300me']],
    ['Greek accent', 'καφές', 'καφες', ['καφές']],
    ['Polish letters', 'Łódź', 'lodz', ['Łódź']],
    ['Chinese word', '明天去银行取钱', '银行', ['银行']],
    ['Chinese character', '明天去银行取钱', '钱', ['钱']],
    ['Japanese kana', 'あしたパンをかう', 'パン', ['パン']],
    ['Korean', '내일은행가기', '은행', ['은행']],
    ['currency sign', SYMBOL_TEXT, '$', ['$']],
    ['amount', SYMBOL_TEXT, '$20', ['$20']],
    ['hyphenated number', SYMBOL_TEXT, '16-3', ['16-3']],
    ['straight apostrophe', SYMBOL_TEXT, "mum's", ['mum’s']],
    ['emoji', SYMBOL_TEXT, '🔑', ['🔑']],
    ['clock time', SYMBOL_TEXT, '9:30', ['9:30']],
    ['FTS5 keyword', 'salt AND pepper', 'AND', ['AND']],
  ])('%s: "%s" is found by "%s"', async (_, text, query, expectedHighlights) => {
    const app = await createTestApp();
    await app.addTextCapture(text);
    await app.addTextCapture('unrelated');
    expect(getHighlights((await getFirstPreview(app, query)).title)).toEqual(expectedHighlights);
  });

  test.each(['"', '', '   ', '*', '(', 'x:', "'; DROP TABLE tasks; --", 'NEAR(', '\0', '\ud83d'])(
    'query %j finds nothing and does not throw',
    async (query) => {
      const app = await createTestApp();
      await app.addTask('milk');
      expect(await searchTitles(app, query)).toEqual([]);
    },
  );

  test('scope terms are not searchable', async () => {
    const app = await createTestApp();
    await app.addTask('milk');
    expect(await searchTitles(app, '_task')).toEqual([]);
  });

  test('a number never matches a different number', async () => {
    const app = await createTestApp();
    await app.addMemory('code 4417');
    expect(await searchTitles(app, '4418')).toEqual([]);
  });

  test('#tag finds the tagged item only', async () => {
    const app = await createTestApp();
    await app.addMemory('paint colour', { tags: ['Home'] });
    await app.addMemory('walk home');
    expect(await searchTitles(app, '#home')).toEqual(['paint colour']);
  });

  test('task steps are searchable', async () => {
    const app = await createTestApp();
    await app.addTask('taxes', { steps: [{ id: '1', text: 'find payslips', done: false }] });
    expect(await searchTitles(app, 'payslip')).toEqual(['taxes']);
  });

  test('items with most of the words are found when none has all', async () => {
    const app = await createTestApp();
    await app.addMemory('blue paint for the hall');
    await app.addMemory('kitchen');
    const response = await app.services.search.searchItems('blue kitchen paint');
    expect(response.results.map(({ item }) => item.title)).toEqual(['blue paint for the hall']);
    expect(response.isPartialMatch).toBe(true);
  });
});

describe('ranking', () => {
  test('exact and title matches rank above newer approximate matches', async () => {
    const app = await createTestApp();
    const entries = [['gate'], ['note', 'the gate'], ['gateway'], ['late']];
    for (const [title, body] of entries) {
      await app.addMemory(title, { body });
      app.platform.clock.advanceBy(1000);
    }
    expect(await searchTitles(app, 'gate')).toEqual(['gate', 'note', 'gateway', 'late']);
  });

  test('an old title match ranks first when newer body matches fill the page', async () => {
    const app = await createTestApp();
    await app.addMemory('gate', { createdAt: '2019-05-01T00:00:00.000Z' });
    for (const title of ['one', 'two', 'three']) await app.addMemory(title, { body: 'gate' });
    expect(await searchTitles(app, 'gate', { limit: 2 })).toEqual(['gate', 'three']);
  });

  test('a rare correction ranks above a newer, common one', async () => {
    const app = await createTestApp();
    await app.addMemory('gate', { createdAt: '2019-05-01T00:00:00.000Z' });
    for (let index = 0; index < 5; index++) await app.addMemory('get milk');
    expect((await searchTitles(app, 'gaet'))[0]).toBe('gate');
  });

  test('a typo finds a title before a newer body', async () => {
    const app = await createTestApp();
    await app.addMemory('dentist', { createdAt: '2019-05-01T00:00:00.000Z' });
    await app.addMemory('note', { body: 'dentist' });
    expect(await searchTitles(app, 'dentsit')).toEqual(['dentist', 'note']);
  });

  test('equal matches are ordered by creation time, not insertion order', async () => {
    const app = await createTestApp();
    await app.addMemory('milk new');
    await app.addMemory('milk old', { createdAt: '2019-05-01T00:00:00.000Z' });
    expect(await searchTitles(app, 'milk')).toEqual(['milk new', 'milk old']);
  });

  test('hasMore is true only when the limit cuts results off', async () => {
    const app = await createTestApp();
    for (const title of ['milk 1', 'milk 2', 'milk 3']) await app.addTask(title);
    expect((await app.services.search.searchItems('milk', { limit: 2 })).hasMore).toBe(true);
    expect((await app.services.search.searchItems('milk', { limit: 3 })).hasMore).toBe(false);
  });

  test('the snippet starts near a match deep in the body', async () => {
    const app = await createTestApp();
    await app.addMemory('notes', { body: `${'filler '.repeat(500)}the locker is 42` });
    const { snippet } = await getFirstPreview(app, 'locker');
    expect(snippet.map((segment) => segment.text).join('')).toBe('…filler filler the locker is 42');
  });
});

describe('scope', () => {
  test('the type filter keeps one type', async () => {
    const app = await createTestApp();
    await app.addTask('milk task');
    await app.addMemory('milk memory');
    expect(await searchTitles(app, 'milk', { type: 'memory' })).toEqual(['milk memory']);
  });

  test('done tasks are found', async () => {
    const app = await createTestApp();
    await app.services.tasks.completeTasks([(await app.addTask('milk')).id]);
    expect(await searchTitles(app, 'milk')).toEqual(['milk']);
  });

  test('trashed items are counted but not listed', async () => {
    const app = await createTestApp();
    await app.services.trash.moveToTrash([(await app.addTask('milk')).id]);
    expect(await app.services.search.searchItems('milk')).toMatchObject({
      results: [],
      trashCount: 1,
    });
  });

  test('isInTrash lists only trashed items', async () => {
    const app = await createTestApp();
    await app.addTask('milk kept');
    await app.services.trash.moveToTrash([(await app.addTask('milk trashed')).id]);
    expect(await searchTitles(app, 'milk', { isInTrash: true })).toEqual(['milk trashed']);
  });

  test('a sorted capture appears once, as its item', async () => {
    const app = await createTestApp();
    const { id } = await app.addTextCapture('buy milk');
    await app.services.captures.convertCaptures([id], (c) => [buildVerbatimInput(c, 'task')]);
    const { results } = await app.services.search.searchItems('milk');
    expect(results.map(({ item }) => item.type)).toEqual(['task']);
  });

  test('a word of a split capture finds only the item that contains it', async () => {
    const app = await createTestApp();
    const { id } = await app.addTextCapture('call the vet, oh also bin bags');
    await app.services.captures.convertCaptures([id], () => [
      { type: 'task', title: 'Call the vet' },
      { type: 'task', title: 'Bin bags' },
    ]);
    expect(await searchTitles(app, 'vet')).toEqual(['Call the vet']);
  });

  test('a transcript that arrives after sorting finds the item', async () => {
    const app = await createTestApp();
    const { id } = await app.addVoiceCapture();
    await app.services.captures.convertCaptures([id], (c) => [buildVerbatimInput(c, 'memory')]);
    await app.services.captures.editCaptureText(id, 'the plumber is called Anna');
    expect(getHighlights((await getFirstPreview(app, 'plumber')).snippet)).toEqual(['plumber']);
  });
});
