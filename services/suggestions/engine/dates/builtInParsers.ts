// The parsers of chrono-node that read calendar dates. `calendarDateRefiner` would drop every
// result of its others, whose patterns are the slowest to compile.
import { configuration, type Parser } from 'chrono-node/en';

import { MONTH_PATTERN } from './partParser';

const CALENDAR_DATE_PATTERN = new RegExp(`${MONTH_PATTERN}|\\d/\\d|\\d[.-]\\d+[.-]\\d`);

/**
 * What a text must contain for a parser to match, by the parser's index in the strict
 * configuration. chrono-node does not export the parser classes; a test checks the indexes.
 */
const PREFILTERS_BY_INDEX = new Map([
  [0, /\d{4}/], // 2027/3/14 and 2027 March 14
  [1, /\d{4}-/], // ISO 8601
  [3, /\d[/.-]\d/], // 14/3 and 14.3.27
  [6, new RegExp(`\\d.*${MONTH_PATTERN}`)], // 14 March
  [7, new RegExp(`${MONTH_PATTERN}\\W*\\d`)], // March 14
]);

interface BuiltInParser extends Parser {
  prefilter: RegExp;
}

/** Date terms are in lowercase, and a pattern compiles far more slowly with the `i` flag. */
function createCaseSensitiveParser(parser: Parser): Parser {
  let pattern: RegExp | undefined;
  return {
    pattern: (context) => (pattern ??= new RegExp(parser.pattern(context).source)),
    extract: (context, match) => parser.extract(context, match),
  };
}

function createBuiltInParsers(isDayFirst: boolean): BuiltInParser[] {
  return configuration.createConfiguration(true, isDayFirst).parsers.flatMap((parser, index) => {
    const prefilter = PREFILTERS_BY_INDEX.get(index);
    return prefilter ? { ...createCaseSensitiveParser(parser), prefilter } : [];
  });
}

const DAY_FIRST_PARSERS = createBuiltInParsers(true);
const MONTH_FIRST_PARSERS = createBuiltInParsers(false);

export function selectBuiltInParsers(text: string, isDayFirst: boolean): Parser[] {
  if (!CALENDAR_DATE_PATTERN.test(text)) return [];
  const parsers = isDayFirst ? DAY_FIRST_PARSERS : MONTH_FIRST_PARSERS;
  return parsers.filter(({ prefilter }) => prefilter.test(text));
}
