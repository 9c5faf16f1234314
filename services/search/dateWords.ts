const ORDINAL_PATTERN = /^(\d+)(?:st|nd|rd|th)$/;

/** Each name with its abbreviations. A query for an abbreviation matches the name as a prefix. */
const CALENDAR_NAMES = `monday mon, tuesday tue tues, wednesday wed weds, thursday thu thur thurs,
  friday fri, saturday sat, sunday sun, january jan, february feb, march mar, april apr, june jun,
  july jul, august aug, september sep sept, october oct, november nov, december dec`
  .split(/,\s+/)
  .map((forms) => forms.split(' '));
const ABBREVIATIONS_BY_NAME = new Map(CALENDAR_NAMES.map(([name, ...forms]) => [name, forms]));

/** The shorter forms of a weekday, month or ordinal: "tue" for "tuesday", "14" for "14th". */
export function listDateAbbreviations(word: string): string[] {
  const day = ORDINAL_PATTERN.exec(word)?.[1];
  if (day) return day.length === 1 ? [day, `0${day}`] : [day];
  return ABBREVIATIONS_BY_NAME.get(word) ?? [];
}
