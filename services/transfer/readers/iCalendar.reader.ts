import ICAL from 'ical.js';

import { SECOND_MS } from '@/constants/time';
import { splitStepLines } from '@/services/items/itemText';
import { normalizeRepeatRule, serializeRepeatRule } from '@/services/repeats/repeatRule';
import { completeRound, getRemainingRepeat } from '@/services/repeats/taskSchedule';
import type { DueAt } from '@/types/items';
import { parseDueAt } from '@/utils/dueAt';

import { REPEAT_FROM_DONE_PROPERTY } from '../exportFormat';
import { forEachInChunks } from '../progress';
import {
  buildDamagedCalendarError,
  createZoneResolver,
  splitComponents,
} from './iCalendarComponents';
import { createDateReader } from '../reading/dateReader';
import type { ReadContext, RecordDraft } from '../reading/readContext';
import { convertToInstant, formatNoteDate, getReminderOffset } from '../reading/timestamps';

type ReadDate = (component: ICAL.Component, propertyName: string) => DueAt | null;

/** Apple writes this date as the trigger of an alarm that has no time. */
const PLACEHOLDER_TRIGGER_DATE = '1976-04-01';

export function isICalendar(text: string): boolean {
  return /^\s*BEGIN:V(?:CALENDAR|TODO)/i.test(text);
}

/** The errors of ical.js quote the file, so they are replaced and not kept as the cause. */
function runParser<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch {
    throw buildDamagedCalendarError('ical.js rejected a component');
  }
}

function getValues(component: ICAL.Component, name: string): string[] {
  return component.getAllProperties(name).flatMap((property) => property.getValues().map(String));
}

function getText(component: ICAL.Component, name: string): string {
  return getValues(component, name).join('\n');
}

/** The jCal value. A date without `VALUE=DATE` is parsed as a date-time with an empty time. */
function getDateText(component: ICAL.Component, name: string): string {
  const [, , , value = ''] = component.getFirstProperty(name)?.toJSON() ?? [];
  return String(value).replace(/T::$/, '');
}

function findParentId(component: ICAL.Component): string | undefined {
  const relation = component
    .getAllProperties('related-to')
    .find((property) => /^(?:parent)?$/i.test(String(property.getParameter('reltype') ?? '')));
  return relation && String(relation.getFirstValue());
}

/** The time of the first alarm. A relative trigger counts from the start unless RELATED=END. */
function findAlarmTime(todo: ICAL.Component, readDate: ReadDate): string | null {
  const alarmTimes = todo.getAllSubcomponents('valarm').map((alarm) => {
    const trigger = alarm.getFirstProperty('trigger');
    if (trigger?.type !== 'duration') return convertToInstant(readDate(alarm, 'trigger'));
    const anchorName = trigger.getParameter('related') === 'END' ? 'due' : 'dtstart';
    const anchor = readDate(todo, anchorName) ?? readDate(todo, 'due');
    const delayMs = ICAL.Duration.fromString(getText(alarm, 'trigger')).toSeconds() * SECOND_MS;
    return anchor && parseDueAt(anchor).add(delayMs, 'ms').toISOString();
  });
  return alarmTimes.find((time) => time && !time.startsWith(PLACEHOLDER_TRIGGER_DATE)) ?? null;
}

function readComponent(
  component: ICAL.Component,
  readDate: ReadDate,
  context: ReadContext,
): RecordDraft {
  const isTask = component.name === 'vtodo';
  const title = getText(component, 'summary');
  const description = getText(component, 'description');
  const uid = getText(component, 'uid');
  const status = getText(component, 'status').toUpperCase();
  const priority = getText(component, 'priority');
  const doneAt = convertToInstant(readDate(component, 'completed'));
  const startAt = readDate(component, 'dtstart');
  const alarmTime = findAlarmTime(component, readDate);
  const statedDueAt = readDate(component, 'due');
  const dueAt = statedDueAt ?? startAt ?? alarmTime;
  const leadMs = dueAt && alarmTime ? parseDueAt(dueAt).diff(alarmTime) : null;
  const reminderOffsetMin = getReminderOffset(dueAt, leadMs);

  const unreadableDue = statedDueAt ? '' : getDateText(component, 'due');
  if (unreadableDue) context.addNotice('unreadableDate', unreadableDue);
  if (component.hasProperty('attach')) context.addNotice('attachment', title);

  return {
    ...(isTask ? splitStepLines(description) : { notes: description }),
    type: isTask ? 'task' : 'memory',
    title,
    tags: getValues(component, 'categories'),
    dueAt,
    repeatRule: getValues(component, 'rrule')[0],
    repeatFromDone: component.hasProperty(REPEAT_FROM_DONE_PROPERTY),
    reminderOffsetMin,
    isDone: status ? status === 'COMPLETED' || status === 'CANCELLED' : doneAt !== null,
    doneAt,
    createdAt: convertToInstant(readDate(component, 'created') ?? readDate(component, 'dtstamp')),
    updatedAt: convertToInstant(readDate(component, 'last-modified')),
    stableId: uid && `${uid} ${getDateText(component, 'recurrence-id')} ${title}`,
    key: uid,
    parentKey: findParentId(component),
    extraFields: [
      ['Due', unreadableDue],
      ['Start', startAt !== dueAt && formatNoteDate(startAt)],
      ['Reminder', reminderOffsetMin === null && formatNoteDate(alarmTime)],
      ['Except on', getValues(component, 'exdate').join(', ')],
      ['Status', status === 'CANCELLED' && 'cancelled'],
      ['Priority', priority !== '0' && priority],
      ['Location', getText(component, 'location')],
      ['Link', getText(component, 'url')],
      ['Comment', getText(component, 'comment')],
    ],
  };
}

/** Moves a repeating task past an occurrence that the file marks as completed. */
function completeOccurrence(series: RecordDraft, occurrence: DueAt): void {
  const { dueAt } = series;
  const repeatRule = normalizeRepeatRule(series.repeatRule ?? '');
  if (!dueAt || !repeatRule || parseDueAt(occurrence).isBefore(parseDueAt(dueAt))) return;
  const task = { dueAt, repeatRule, repeatStart: null, repeatFromDone: false };
  const nextDueAt = completeRound(task, parseDueAt(occurrence).toDate()).dueAt;
  if (!nextDueAt) {
    series.isDone = true;
    return;
  }
  const remainingRepeat = getRemainingRepeat({ ...task, dueAt: nextDueAt, repeatStart: dueAt });
  series.dueAt = nextDueAt;
  series.repeatRule = serializeRepeatRule(remainingRepeat);
}

export async function readICalendar(text: string, context: ReadContext): Promise<RecordDraft[]> {
  const sources = splitComponents(text);
  const dates = createDateReader(context);
  const resolveZone = runParser(() => createZoneResolver(sources, context.time));
  const readDate: ReadDate = (component, name) => {
    const date = dates.readDate(getDateText(component, name));
    const zoneId = component.getFirstProperty(name)?.getParameter('tzid');
    if (!date || !zoneId) return date;
    const instant = resolveZone(date, String(zoneId));
    // BYDAY counts in the file's zone, so a repeat must not move to another local date.
    const shiftsRepeat = component.hasProperty('rrule') && !parseDueAt(instant).isSame(date, 'day');
    return shiftsRepeat ? date : instant;
  };

  const drafts: RecordDraft[] = [];
  const completedOccurrences: { uid: string | undefined; date: DueAt }[] = [];
  await forEachInChunks(sources, context.reportProgress, (source) => {
    if (source.name === 'VEVENT') return context.addNotice('event');
    if (source.name === 'VTIMEZONE') return;
    const component = runParser(() => ICAL.Component.fromString(source.text));
    const draft = runParser(() => readComponent(component, readDate, context));
    const date = readDate(component, 'recurrence-id');
    if (date && draft.isDone) completedOccurrences.push({ uid: draft.key, date });
    // An overridden occurrence shares the UID of its series and becomes a task of its own.
    drafts.push(date ? { ...draft, key: undefined, repeatRule: null } : draft);
  });

  const draftsByUid = new Map(drafts.map((draft) => [draft.key, draft]));
  for (const { uid, date } of completedOccurrences) {
    const series = draftsByUid.get(uid);
    if (series) completeOccurrence(series, date);
  }
  return drafts;
}
