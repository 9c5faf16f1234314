import { Chrono, configuration, type Parser } from 'chrono-node/en';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { selectBuiltInParsers } from '@/services/suggestions/engine/dates/builtInParsers';
import { isDateWord } from '@/services/suggestions/engine/dates/dateWords';
import { DAY_PARSERS } from '@/services/suggestions/engine/dates/dayParsers';
import { DURATION_PARSERS } from '@/services/suggestions/engine/dates/durationParsers';
import { HOLIDAY_PARSER } from '@/services/suggestions/engine/dates/holidayParser';
import { selectParsers } from '@/services/suggestions/engine/dates/parserSelection';
import type { PartsResult } from '@/services/suggestions/engine/dates/partParser';
import { calendarDateRefiner } from '@/services/suggestions/engine/dates/refiners';
import { REPEAT_PARSERS } from '@/services/suggestions/engine/dates/repeatParsers';
import { TIME_PARSERS } from '@/services/suggestions/engine/dates/timeParsers';

import { NOW } from './engineSupport';

const SEED = 7;

describe('selectParsers', () => {
  const parsers = [
    ...REPEAT_PARSERS,
    ...DAY_PARSERS,
    ...DURATION_PARSERS,
    ...TIME_PARSERS,
    HOLIDAY_PARSER,
  ];

  function generateMatchingTexts(pattern: RegExp): string[] {
    // fast-check supports no assertions, so a lookaround becomes a group, optional when negative.
    const source = pattern.source
      .replace(/^\(\?:\^\| \)|\(\?= \|\$\)$|\$|\\b/g, '')
      .replace(/\(\?<?=/g, '(?:')
      .replace(/\(\?!/g, '(?: {0}|')
      .replaceAll('|)', ')');
    return fc
      .sample(fc.stringMatching(new RegExp(`^${source}$`)), { seed: SEED, numRuns: 400 })
      .filter((text) => text.split(' ').every(isDateWord) && pattern.test(text));
  }

  test.each(parsers.map((parser, index) => ({ parser, index })))(
    'selects parser $index for text that its pattern matches',
    ({ parser }) => {
      const texts = generateMatchingTexts(parser.pattern());
      expect(texts).not.toEqual([]);
      expect(texts.filter((text) => !selectParsers(text, true).includes(parser))).toEqual([]);
    },
  );

  test('selects no parser whose triggers are absent', () => {
    expect(selectParsers('halloween', true)).toEqual([HOLIDAY_PARSER]);
  });
});

describe('selectBuiltInParsers', () => {
  const otherTermsArbitrary = fc.array(
    fc.constantFrom(
      ...'3 14 27 2028 3th 21th 10:30 4-5 4.5 of on in to at ago later day friday pm , - /'.split(
        ' ',
      ),
    ),
    { maxLength: 3 },
  );
  const calendarTermArbitrary = fc.constantFrom(
    ...'march may september 4/5 14/3/27 14.3.2027 14-3-27 2027-03-14 2027/3/14 3/2028'.split(' '),
  );
  const textArbitrary = fc
    .tuple(otherTermsArbitrary, calendarTermArbitrary, otherTermsArbitrary)
    .map((terms) => terms.flat().join(' '));

  function parseCalendarDates(parsers: Parser[], runText: string) {
    const chrono = new Chrono({ parsers, refiners: [calendarDateRefiner] });
    const results = chrono.parse(runText, new Date(NOW)) as PartsResult[];
    return results.map(({ index, text, parts }) => ({ index, text, parts }));
  }

  test.each([true, false])(
    "finds the same dates as all of chrono-node's parsers when isDayFirst is %s",
    (isDayFirst) => {
      const { parsers } = configuration.createConfiguration(true, isDayFirst);
      const property = fc.property(textArbitrary, (text) => {
        expect(parseCalendarDates(selectBuiltInParsers(text, isDayFirst), text)).toEqual(
          parseCalendarDates(parsers, text),
        );
      });
      fc.assert(property, { seed: SEED, numRuns: 1000 });
    },
  );
});
