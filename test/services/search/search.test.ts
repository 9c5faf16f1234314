import { describe, expect, test } from 'vitest';

import { buildVerbatimInput } from '@/services/captures/captureConversion';
import { createTestApp } from '@/test/support/testApp';

import { getFirstPreview, getHighlights, searchTitles } from './support';

const SYMBOL_TEXT = 'owe $20, bay 16-3, mum’s key 🔑 at 9:30';

const joinSegments = (segments) => segments.map((segment) => segment.text).join('');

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
    ['transposition after an elision', "aller à l'hôpital", 'hopitla', ["l'hôpital"]],
    ['missing letter after an elision', 'carte d’identité', 'identte', ['d’identité']],
    ['wrong first letter after an elision', "aller à l'hôpital", 'jopital', ["l'hôpital"]],
    ['typo with its elision', "aller à l'hôpital", "l'hopitla", ["l'hôpital"]],
    ['elision among several words', "aller à l'hôpital", 'hopitla aller', ['aller', "l'hôpital"]],
    ['Cyrillic typo', 'купить молоко', 'малоко', ['молоко']],
    ['plural query', 'spare battery', 'batteries', ['battery']],
    ['singular query', 'spare batteries', 'battery', ['batteries']],
    ['possessive of a short name', 'Jo birthday', "jo's", ['Jo']],
    ['plural of an abbreviation', 'sell the TV', 'TVs', ['TV']],
    ['plural of a code', 'A4 folder', 'A4s', ['A4']],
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
    ['three-letter transposition', 'car keys', 'cra', ['car']],
    ['irregular verb', 'kept the receipt', 'keep', ['kept']],
    ['irregular verb', 'ran a marathon', 'running', ['ran']],
    ['irregular plural', 'quiz night', 'quizzes', ['quiz']],
    ['-ying for -ie', 'tie the roses', 'tying', ['tie']],
    ['doubled consonant before -ation', 'cancel Netflix', 'cancellation', ['cancel']],
    ['abbreviated month', 'party 22 Sept', 'september', ['Sept']],
    ['abbreviated weekday', 'vet Tue', 'vet tuesday', ['vet', 'Tue']],
    ['ordinal', 'tax by 31 Jan', '31st january', ['31', 'Jan']],
    ['ordinal without a leading zero', 'flight 03 June', '3rd', ['03']],
    ['joined words', 'buy tooth paste', 'toothpaste', ['tooth paste']],
    ['joined words in the singular', 'light bulbs', 'lightbulb', ['light bulbs']],
    ['joined words in the plural', 'light bulb', 'lightbulbs', ['light bulb']],
    ['missing hyphen', 'Wi-Fi password', 'wifi password', ['Wi-Fi', 'password']],
    ['extra hyphen', 'wifi password', 'wi-fi password', ['wifi', 'password']],
    ['joined phone number', 'vet 020 7946 0958', '02079460958', ['020 7946 0958']],
    ['phone number in pairs', 'Luc 06 12 34 56 78', '0612345678', ['06 12 34 56 78']],
    ['regrouped phone number', 'vet 020 7946 0958', '0207-946-0958', ['020 7946 0958']],
    ['joined postcode', 'SW1A 1AA', 'sw1a1aa', ['SW1A 1AA']],
    ['hyphenated code', 'B12 vitamins', 'b-12', ['B12']],
    ['missing thousands separator', 'rent £1,250', '£1250', ['£1,250']],
    ['extra thousands separator', 'sofa 1499', '1,499', ['1499']],
    ['currency sign last', SYMBOL_TEXT, '20$', ['$20']],
    ['currency sign first', 'coffee 3,50 €', '€3.50', ['3,50 €']],
    ['extra leading zero', SYMBOL_TEXT, '09:30', ['9:30']],
    ['missing leading zero', 'flight 09:45', '9:45', ['09:45']],
    ['extra "am"', SYMBOL_TEXT, '9:30am', ['9:30']],
    ['joined unit', 'meeting at 4 pm', '4pm', ['4 pm']],
    ['colon before a number', 'the code is 4417', 'code:4417', ['code', '4417']],
    ['typo in a tag', 'paint #home', '#hoem', ['#home']],
    ['reordered Chinese words', '去银行取钱', '取钱银行', ['银', '行', '取', '钱']],
    ['emoji with a skin tone', '👍🏽 from Sam', '👍', ['👍🏽']],
    ['part of an emoji sequence', '👨‍👩‍👧 photo', '👩', ['👨‍👩‍👧']],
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

  test('only the first 16 terms of a phrase are searched for', async () => {
    const app = await createTestApp();
    const { title } = await app.addTask('#'.repeat(16));
    expect(await searchTitles(app, '#'.repeat(500))).toEqual([title]);
  });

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

  test.each([
    ['明天去银行取钱', '去银行存钱'],
    ['내일 은행에 가기', '은행을'],
    ['パスポートを更新する', 'パスポートの更新'],
  ])('"%s" is a partial match for the CJK run "%s"', async (title, query) => {
    const app = await createTestApp();
    for (const text of [title, '存钱 ポート']) await app.addMemory(text);
    expect(await app.services.search.searchItems(query)).toMatchObject({
      results: [{ item: { title } }],
      isPartialMatch: true,
    });
  });

  test.each([
    ['priya.nair@northwind.co.uk', 'priya@northwind.co.uk'],
    ['priya.nair@northwind.co.uk', 'priya.nair@northwnid.co.uk'],
    ['priya.nair@northwind.co.uk', 'priya.nair@northwind.com'],
    ['Sarah 4155550142', '555-0142'],
    ['covid-19 booster', 'cvoid-19'],
    ['owe Tom 200 dollars', '$200.00'],
    ['owe Tom 200 quid', '£200'],
    ['🎂🎁 for Leo', '🎁🎂'],
    ['🎂🎁 for Leo', 'leo🎂'],
    ['walk home', '#home'],
  ])('"%s" is a partial match for the words of the phrase "%s"', async (title, query) => {
    const app = await createTestApp();
    for (const text of [title, '#other @ $ £']) await app.addMemory(text);
    expect(await app.services.search.searchItems(query)).toMatchObject({
      results: [{ item: { title } }],
      isPartialMatch: true,
    });
  });

  test('all the words of a phrase are tried before the phrase is left out', async () => {
    const app = await createTestApp();
    for (const title of ['invoice priya.nair@acme.com', 'invoice Tom']) await app.addMemory(title);
    expect(await searchTitles(app, 'priya@acme.com invoice')).toEqual([
      'invoice priya.nair@acme.com',
    ]);
  });

  test.each([
    ['🇵🇹 trip', '🇯🇵'],
    ['call mum', 'c++'],
    ['bay 9', '9:31'],
  ])('"%s" is not found by a part of "%s"', async (title, query) => {
    const app = await createTestApp();
    await app.addMemory(title);
    expect(await searchTitles(app, query)).toEqual([]);
  });

  test.each([
    ['backup the laptop', 'back up'],
    ['ibuprofen 400mg', '400 mg'],
    ['pickup at 3pm', '3 pm'],
    ['yoga at 9:30pm', '9:30 pm'],
  ])('"%s" is a full match for the split query "%s"', async (text, query) => {
    const app = await createTestApp();
    await app.addTask(text);
    expect(await app.services.search.searchItems(query)).toMatchObject({
      results: [{ item: { title: text } }],
      isPartialMatch: false,
    });
  });

  test.each([
    ['wifi code', ['wifi code', 'Wi-Fi code']],
    ['wi-fi code', ['Wi-Fi code', 'wifi code']],
  ])('"%s" finds both spacings, its own first', async (query, expectedTitles) => {
    const app = await createTestApp();
    for (const title of expectedTitles) await app.addMemory(title);
    expect(await searchTitles(app, query)).toEqual(expectedTitles);
  });

  test('a following "s" is the start of another word, not a plural ending', async () => {
    const app = await createTestApp();
    for (const title of ['car seat', 'car wash']) await app.addMemory(title);
    expect(await searchTitles(app, 'car s')).toEqual(['car seat']);
  });

  test('a three-letter word that is in use is not corrected', async () => {
    const app = await createTestApp();
    for (const title of ['cat', 'act', 'car']) await app.addMemory(title);
    expect(await searchTitles(app, 'cat')).toEqual(['cat']);
  });
});

describe('stop words', () => {
  test.each([
    ['where did I put the car keys', ['car keys in blue bowl']],
    ['what was the code for the gate', ['gate code 4417']],
    ['where is my ID', ['ID card']],
    ['so what was it that I was supposed to do about all of the keys', ['car keys in blue bowl']],
    ['when is the zebra', []],
    ['it is', ['it is in the shed, but not locked']],
    ['thing', []],
    ['butter', []],
  ])('"%s" finds %j', async (query, expectedTitles) => {
    const app = await createTestApp();
    const titles = [
      'car keys in blue bowl',
      'gate code 4417',
      'ID card',
      'it is in the shed, but not locked',
    ];
    for (const title of titles) await app.addMemory(title);
    expect(await searchTitles(app, query)).toEqual(expectedTitles);
  });

  test.each([
    ['the park', true],
    ['park the', false],
  ])(
    'a function word is a prefix only at the end of the query: "%s"',
    async (query, isPartialMatch) => {
      const app = await createTestApp();
      await app.addMemory('theme park');
      expect(await app.services.search.searchItems(query)).toMatchObject({
        results: [{}],
        isPartialMatch,
      });
    },
  );

  test.each(['where is my passport', 'my pasport', 'my passport drawer'])(
    '"%s" lists the item without the stop words after the one with them',
    async (query) => {
      const app = await createTestApp();
      const titles = ['where is my pen, passport photos, drawer liner', 'Passport: blue drawer'];
      for (const title of titles) await app.addMemory(title);
      expect(await searchTitles(app, query)).toEqual(titles);
    },
  );

  test('stop words do not decide which item of a split capture is shown', async () => {
    const app = await createTestApp();
    const { id } = await app.addTextCapture('go to the vet, oh also post office');
    await app.services.captures.convertCaptures([id], () => [
      { type: 'task', title: 'Go to the vet' },
      { type: 'task', title: 'Post office' },
    ]);
    expect(await searchTitles(app, 'to the office')).toEqual(['Post office']);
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

  test.each([
    ['sam', ['Sam’s birthday', 'Samsung charger']],
    ['spare key', ['spare keys', 'spare keyboard']],
  ])('"%s" ranks its possessive or plural above a newer, longer word', async (query, titles) => {
    const app = await createTestApp();
    for (const title of titles) await app.addMemory(title);
    expect(await searchTitles(app, query)).toEqual(titles);
  });

  test('a title with the exact phrase ranks above a newer one with the words apart', async () => {
    const app = await createTestApp();
    const titles = ['Gate code', 'oil the gate and use the discount code'];
    for (const title of titles) await app.addMemory(title);
    expect(await searchTitles(app, 'gate code')).toEqual(titles);
  });

  test('the item with a plural as its keyword is moved up for the singular', async () => {
    const app = await createTestApp();
    await app.addMemory('tulips');
    for (let index = 0; index < 5; index++) await app.addMemory('tulips for grandmother');
    expect((await searchTitles(app, 'tulip')).indexOf('tulips')).toBe(3);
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

  test('a whole word ranks above a newer prefix in a partial match', async () => {
    const app = await createTestApp();
    for (const title of ['owe $20', 'built in 2019']) await app.addMemory(title);
    expect(await searchTitles(app, '20 dollars')).toEqual(['owe $20', 'built in 2019']);
  });

  test('nextOffset is set only when the limit cuts results off', async () => {
    const app = await createTestApp();
    for (const title of ['milk 1', 'milk 2', 'milk 3']) await app.addTask(title);
    expect((await app.services.search.searchItems('milk', { limit: 2 })).nextOffset).toBe(2);
    expect((await app.services.search.searchItems('milk', { limit: 3 })).nextOffset).toBeNull();
  });

  test('the snippet starts near a match deep in the body', async () => {
    const app = await createTestApp();
    await app.addMemory('notes', { body: `${'filler '.repeat(500)}the locker is 42` });
    const { snippet } = await getFirstPreview(app, 'locker');
    expect(joinSegments(snippet)).toBe('…filler filler the locker is 42');
  });
});

describe('excerpts', () => {
  const FILLER = 'filler '.repeat(50);

  test.each([
    ['a stop word', `the day ${FILLER} locksmith`, 'the locksmith', ['locksmith']],
    ['a correction', `late ${FILLER} gate`, 'gate', ['gate']],
    ['a longer word', `carpet ${FILLER} car`, 'car', ['car']],
  ])('%s earlier in the body does not hide the match', async (_, body, query, expected) => {
    const app = await createTestApp();
    await app.addMemory('notes', { body });
    expect(getHighlights((await getFirstPreview(app, query)).snippet)).toEqual(expected);
  });

  test.each(['gate code', 'gaet cdoe'])(
    '"%s" shows the words where they are together, not an earlier one alone',
    async (query) => {
      const app = await createTestApp();
      await app.addTextCapture(`discount code ${FILLER} the gate code is 4417`);
      expect(getHighlights((await getFirstPreview(app, query)).title)).toEqual(['gate', 'code']);
    },
  );

  test('the snippet shows the words together when the title has one of them', async () => {
    const app = await createTestApp();
    await app.addMemory('Gate and alarm', { body: `alarm code 1234 ${FILLER} gate code 4417` });
    const { snippet } = await getFirstPreview(app, 'gate code');
    expect(joinSegments(snippet)).toBe('…filler filler gate code 4417');
  });

  test('the snippet shows a word that the title lacks, however far from the others', async () => {
    const app = await createTestApp();
    await app.addMemory('Gate code', { body: `the gate code ${FILLER} allotment` });
    const { snippet } = await getFirstPreview(app, 'allotment gate code');
    expect(getHighlights(snippet)).toEqual(['allotment']);
  });

  test.each([
    ['spare keys', 'With Jo'],
    ['mat', 'Original: spare keys under the mat'],
  ])('after an edit, the snippet for "%s" is "%s"', async (query, expectedText) => {
    const app = await createTestApp();
    const { id } = await app.addTextCapture('spare keys under the mat');
    await app.services.captures.convertCaptures([id], () => [
      { type: 'memory', title: 'Spare key', body: 'With Jo' },
    ]);
    expect(joinSegments((await getFirstPreview(app, query)).snippet)).toBe(expectedText);
  });

  test('a stop word at the start of a long capture does not hide the match', async () => {
    const app = await createTestApp();
    await app.addTextCapture(`a list ${FILLER} kayak`);
    expect(getHighlights((await getFirstPreview(app, 'a kayak')).title)).toEqual(['kayak']);
  });

  test.each([
    ['a stop word in the body', 'notes', 'the hinge', 'the gate'],
    ['a correction in the body', 'notes', 'late', 'gate'],
    ['a correction in the title', 'late', 'hinge', 'gate'],
  ])('%s does not hide a matching tag', async (_, title, body, query) => {
    const app = await createTestApp();
    await app.addMemory(title, { body, tags: ['gate'] });
    expect(getHighlights((await getFirstPreview(app, query)).snippet)).toEqual(['gate']);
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

  test('a partial match in Trash is counted when nothing else matches', async () => {
    const app = await createTestApp();
    await app.services.trash.moveToTrash([(await app.addTask('blue paint')).id]);
    expect((await app.services.search.searchItems('blue kitchen paint')).trashCount).toBe(1);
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

  test('several words of a split capture find only the item with the most of them', async () => {
    const app = await createTestApp();
    const { id } = await app.addTextCapture('call the vet, oh also call mum');
    await app.services.captures.convertCaptures([id], () => [
      { type: 'task', title: 'Call the vet' },
      { type: 'task', title: 'Call mum' },
    ]);
    expect(await searchTitles(app, 'call vet')).toEqual(['Call the vet']);
  });

  test('a date that sorting took out of a split capture finds the dated task', async () => {
    const app = await createTestApp();
    const { id } = await app.addTextCapture('buy eggs, dentist on friday, oh also buy milk');
    await app.services.captures.convertCaptures([id], () => [
      { type: 'task', title: 'Buy eggs' },
      { type: 'task', title: 'Dentist', dueAt: '2027-01-15' },
      { type: 'task', title: 'Buy milk' },
    ]);
    expect(await searchTitles(app, 'friday')).toEqual(['Dentist']);
  });

  test('another word that no item of a split capture kept finds one of them', async () => {
    const app = await createTestApp();
    const { id } = await app.addTextCapture('urgently buy eggs, oh also buy milk');
    await app.services.captures.convertCaptures([id], () => [
      { type: 'task', title: 'Buy eggs' },
      { type: 'task', title: 'Buy milk' },
    ]);
    expect(await searchTitles(app, 'urgently')).toHaveLength(1);
  });

  test('a transcript that arrives after sorting finds the item', async () => {
    const app = await createTestApp();
    const { id } = await app.addVoiceCapture();
    await app.services.captures.convertCaptures([id], (c) => [buildVerbatimInput(c, 'memory')]);
    await app.services.captures.editCaptureText(id, 'the plumber is called Anna');
    expect(getHighlights((await getFirstPreview(app, 'plumber')).snippet)).toEqual(['plumber']);
  });
});
