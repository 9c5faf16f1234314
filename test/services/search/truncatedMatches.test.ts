import { expect, test } from 'vitest';

import { createLibrary, getFirstPreview, getHighlights, searchTitles } from './support';

test.each([
  ['a shared root', 'allergies', 'Sam is allergic to cashews', ['allergic']],
  ['a longer form', 'photographs', 'Print photos', ['photos']],
  ['an unfinished ending', 'cleanin', 'Clean the oven', ['Clean']],
  ['an unfinished word with a typo', 'passpro', 'Passport', ['Passport']],
  ['two typos', 'ibuprophen leo', 'Ibuprofen for Leo', ['Ibuprofen', 'Leo']],
  ['two unknown words', 'grandma photographs', 'Photos for Gran', ['Photos', 'Gran']],
])('%s: "%s" finds "%s" by a prefix', async (_, query, title, expectedHighlights) => {
  const app = await createLibrary([title, 'unrelated']);
  expect(getHighlights((await getFirstPreview(app, query)).title)).toEqual(expectedHighlights);
});

test('a match of a truncated word is labelled as partial', async () => {
  const app = await createLibrary(['Phone Gran']);
  expect((await app.services.search.searchItems('granny')).isPartialMatch).toBe(true);
});

test('only the longest prefix is used', async () => {
  const app = await createLibrary(['therapist', 'thermos']);
  expect(await searchTitles(app, 'therapy')).toEqual(['therapist']);
});

test('the items with only the other words follow', async () => {
  const titles = ['Sam is allergic to cashews', 'Call Sam'];
  expect(await searchTitles(await createLibrary(titles), 'sam allergy')).toEqual(titles);
});

test('a word that has a match is not truncated', async () => {
  const app = await createLibrary(['therapy', 'therapist']);
  expect(await searchTitles(app, 'therapy')).toEqual(['therapy']);
});

test.each([
  ['three letters', 'carpet', 'car'],
  ['a function word', 'thereof', 'there'],
  ['another number', '441799', '4417'],
  ['another code', 'abcd1234', 'abcd12'],
])('a word is not truncated to %s: "%s" does not find "%s"', async (_, query, title) => {
  expect(await searchTitles(await createLibrary([title]), query)).toEqual([]);
});

test('a long text with the prefix follows a title with the other word', async () => {
  const app = await createLibrary(['Gate code', ['News', `gate ${'filler '.repeat(50)} passport`]]);
  expect(await searchTitles(app, 'gate passcode')).toEqual(['Gate code', 'News']);
});
