import ICAL from 'ical.js';

import { SECOND_MS } from '@/constants/time';
import type { CaptureTime } from '@/services/captures/captureTime';
import type { DueAt } from '@/types/items';
import { getWallTime } from '@/utils/calendar';
import { getDueKind } from '@/utils/dueAt';
import { UserFacingError } from '@/utils/errors';

import { applyTimeZone } from '../reading/timestamps';

export interface ComponentSource {
  /** In upper case, such as `VTODO`. */
  name: string;
  text: string;
}

const BOUNDARY_PATTERN = /^(BEGIN|END):(VTODO|VJOURNAL|VEVENT|VTIMEZONE)[ \t]*$/gim;
/** Whitespace before a folded line belongs to the value and does not match. */
const TRAILING_WHITESPACE_PATTERN = /(?<![ \t])[ \t]+(?=\n[^ \t]|$)/g;
const IANA_ZONE_PATTERN = /(?:Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/\S+$/;

export function buildDamagedCalendarError(reason: string): UserFacingError {
  return new UserFacingError(
    `Invalid iCalendar: ${reason}`,
    'This calendar file is damaged or cut short. Export it again and try the new file.',
  );
}

/** ical.js parses synchronously, so a large calendar is parsed one component at a time. */
export function splitComponents(text: string): ComponentSource[] {
  const components: ComponentSource[] = [];
  let startIndex: number | null = null;
  for (const match of text.matchAll(BOUNDARY_PATTERN)) {
    const [line, keyword = '', name = ''] = match;
    const isBegin = keyword.toUpperCase() === 'BEGIN';
    if (isBegin !== (startIndex === null)) throw buildDamagedCalendarError(`unexpected ${line}`);
    if (startIndex !== null) {
      const endIndex = match.index + line.length;
      const componentText = text
        .slice(startIndex, endIndex)
        .replace(TRAILING_WHITESPACE_PATTERN, '');
      components.push({ name: name.toUpperCase(), text: componentText });
    }
    startIndex = isBegin ? match.index : null;
  }
  if (startIndex !== null) throw buildDamagedCalendarError('the last component has no END');
  return components;
}

/** Expanding a transition rule that is more frequent than yearly could take minutes. */
function hasYearlyTransitions(zone: ICAL.Component): boolean {
  const rules = zone.getAllSubcomponents().flatMap((period) => period.getAllProperties('rrule'));
  return rules.every((rule) => /^(?!.*BY(?:HOUR|MINUTE|SECOND)).*YEARLY/.test(rule.toICALString()));
}

/** Returns a function that reads a clock time in an IANA zone or a zone that the file defines. */
export function createZoneResolver(
  components: ComponentSource[],
  deviceTime: CaptureTime,
): (date: DueAt, zoneId: string) => DueAt {
  const definedZones = components
    .filter(({ name }) => name === 'VTIMEZONE')
    .map(({ text }) => ICAL.Component.fromString(text))
    .filter(hasYearlyTransitions)
    .map((component) => new ICAL.Timezone(component));
  const zonesById = new Map(definedZones.map((zone) => [zone.tzid, zone]));

  return (date, zoneId) => {
    const ianaName = IANA_ZONE_PATTERN.exec(zoneId)?.[0];
    const zone = zonesById.get(zoneId);
    if (ianaName || !zone || getDueKind(date) !== 'local') {
      return applyTimeZone(date, ianaName ?? zoneId, deviceTime);
    }
    const offsetSec = zone.utcOffset(ICAL.Time.fromDateTimeString(`${date}:00`));
    return new Date(getWallTime(date) - offsetSec * SECOND_MS).toISOString();
  };
}
