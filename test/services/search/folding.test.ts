import { expect, test } from 'vitest';

import { extractTerms } from '@/services/search/tokenizer';
import { createTestApp } from '@/test/support/testApp';

import { getFirstPreview, getHighlights, searchTitles } from './support';

const EQUIVALENT_SPELLINGS = [
  ['Arabic-Indic digits', '٤٤١٧', '4417'],
  ['Persian and Arabic-Indic digits', '۴۴۱۷', '٤٤١٧'],
  ['a clock time in Devanagari digits', '९:३०', '9:30'],
  ['a full-width clock time', '９：３０', '9:30'],
  ['hiragana and katakana', 'りんご', 'リンゴ'],
  ['half-width katakana', 'ﾊﾟｽﾎﾟｰﾄ', 'パスポート'],
  ['half-width katakana and hiragana', 'ｶｷﾞ', 'かぎ'],
  ['a decomposed voicing mark', 'かき\u3099', 'カギ'],
  ['a spacing voicing mark', 'う゛ぃら', 'ヴィラ'],
  ['a small counter', '3ヶ月', '3ケ月'],
  ['a Han variation selector', '葛\u{E0100}飾', '葛飾'],
  ['decomposed Hangul', '은행'.normalize('NFD'), '은행'],
  ['Persian and Arabic kaf and yeh', 'کلید', 'كليد'],
  ['alef maksura', 'على', 'علي'],
  ['teh marbuta', 'شقة', 'شقه'],
  ['Urdu heh', 'ہم', 'هم'],
  ['heh with yeh above', 'خانۀ', 'خانه'],
  ['alef wasla and superscript alef', 'ٱلرَّحْمَٰن', 'الرحمن'],
  ['tatweel', 'مـــرحبا', 'مرحبا'],
  ['the Arabic percent sign', '٢٠٪', '20%'],
  ['Hebrew final letters', 'ים', 'ימ'],
  ['Hebrew geresh', 'צ׳ק', "צ'ק"],
  ['a nukta', 'ज़रा', 'जरा'],
  ['a Sinhala joiner', 'ශ්\u200Dරී', 'ශ්රී'],
  ['a soft hyphen', 'Zahn\u00ADarzt\u00ADtermin', 'Zahnarzttermin'],
  ['an acute accent as an apostrophe', 'mum´s', "mum's"],
  ['an okina', 'Oʻahu', 'Oahu'],
  ['Azerbaijani schwa', 'Gəncə', 'Gence'],
  ['a full-width tag sign', '＃home', '#home'],
  ['a fraction', '½', '1/2'],
  ['a unit symbol', '180℃', '180°C'],
  ['a text-style emoji', '❤\uFE0E', '❤\uFE0F'],
];

test.each(EQUIVALENT_SPELLINGS)('%s: "%s" has the terms of "%s"', (_, first, second) => {
  expect(extractTerms(first)).toEqual(extractTerms(second));
});

test.each(
  EQUIVALENT_SPELLINGS.flatMap(([name, first, second]) => [
    [name, first, second],
    [name, second, first],
  ]),
)('%s: "%s" is highlighted for "%s"', async (_, text, query) => {
  const app = await createTestApp();
  await app.addTextCapture(`ｶﾞ𠮷 ${text} end`);
  expect(getHighlights((await getFirstPreview(app, query)).title)).toEqual([text]);
});

test('the decimal digits of every numbering system fold to ASCII', () => {
  const numbers = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) =>
      (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false }),
    )
    .filter((text) => /^\p{Nd}+$/u.test(text));
  expect(numbers.length).toBeGreaterThan(60);
  for (const text of numbers) expect(extractTerms(text), text).toEqual(['1234567890']);
});

test.each([
  ['a voicing mark', 'カギ', 'かき'],
  ['a half-width voicing mark', 'ﾊﾟﾝ', 'はん'],
  ['small kana', 'きって', 'きつて'],
  ['a digit', '٤٤١٧', '٤٤١٨'],
  ['the order of a clock time', '٣٠ ٩', '٩:٣٠'],
])('%s distinguishes "%s" from "%s"', async (_, text, query) => {
  const app = await createTestApp();
  await app.addMemory(text);
  expect(await searchTitles(app, query)).toEqual([]);
});

test.each([
  ['inside a half-width run', 'ｱｼﾀﾊﾟﾝｦｶｳ', 'ぱん', ['ﾊﾟﾝ']],
  [
    'inside a decomposed Hangul run',
    '내일은행가기'.normalize('NFD'),
    '행',
    ['행'.normalize('NFD')],
  ],
  ['as a mixed number', '1½ cups', '1 1/2', ['1', '½']],
  ['after an iteration mark', '時々5km', '5', ['5km']],
  ['through a Hebrew final letter', 'ימים', 'ים', ['ימים']],
  ['without a Persian non-joiner', 'کتاب\u200Cها', 'كتابها', ['کتاب\u200Cها']],
  ['with a Persian non-joiner', 'میخواهم', 'می\u200Cخواهم', ['میخواهم']],
  ['through a Malayalam joiner', 'പാല്\u200D', 'പാൽ', ['പാല്\u200D']],
  ['through a typo for a Persian letter', 'پزشک', 'بزشک', ['پزشک']],
  ['as joined Hindi words', 'रेल गाड़ी', 'रेलगाड़ी', ['रेल गाड़ी']],
  ['as words split by a CJK comma', '買い物は牛乳と卵', '卵、牛乳', ['牛乳', '卵']],
])('%s, "%s" is found by "%s"', async (_, text, query, expectedHighlights) => {
  const app = await createTestApp();
  await app.addTextCapture(text);
  expect(getHighlights((await getFirstPreview(app, query)).title)).toEqual(expectedHighlights);
});

test('a snippet shows the original characters of a folded match', async () => {
  const app = await createTestApp();
  await app.addMemory('notes', { body: `${'ｶﾞ'.repeat(200)}ﾊﾟｽﾎﾟｰﾄは棚` });
  expect((await getFirstPreview(app, 'ぱすぽーと')).snippet).toEqual([
    { text: '…', isMatch: false },
    { text: 'ﾊﾟｽﾎﾟｰﾄ', isMatch: true },
    { text: 'は棚', isMatch: false },
  ]);
});
