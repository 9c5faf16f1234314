import { describe, expect, test } from 'vitest';

import { buildKeepZip, buildZip, readImportFixture } from '@/test/support/importFiles';

import { readPreview, readRecords } from './support';

const readFixtureRecords = (name) => readRecords(name, readImportFixture(name));

test.each([
  ['todoist.csv', 'todoist'],
  ['ticktick.csv', 'tickTick'],
  ['spreadsheet.csv', 'csv'],
  ['todo.txt', 'todoTxt'],
  ['checklist.txt', 'text'],
  ['todos.ics', 'iCalendar'],
])('recognises %s without its file name', async (name, format) => {
  expect((await readPreview('download', readImportFixture(name))).formats).toEqual([format]);
});

describe('Google Keep', () => {
  test('reads notes, checklists and recordings', async () => {
    expect(await readRecords('takeout.zip', buildKeepZip())).toMatchObject([
      {
        type: 'memory',
        title: 'Gate code',
        tags: ['home'],
        isPinned: true,
        createdAt: '2023-11-14T22:13:20.000Z',
      },
      {
        type: 'task',
        steps: [
          { text: 'Oat milk', done: false },
          { text: 'Lemons', done: true },
        ],
      },
      { title: 'Tune for the chorus', audioEntryName: 'Takeout/Notizen/tune.3gp' },
    ]);
  });

  test('names what is left out', async () => {
    expect((await readPreview('takeout.zip', buildKeepZip())).notices).toEqual([
      { kind: 'image', count: 1, examples: ['gate.jpeg'] },
      { kind: 'deleted', count: 1, examples: ['Old'] },
    ]);
  });
});

describe('Google Tasks', () => {
  const readList = (list) =>
    readRecords('Tasks.json', JSON.stringify({ kind: 'tasks#taskLists', items: [list] }));

  test('reads a due time of UTC midnight as a date', async () => {
    const items = [{ title: 'Bins', due: '2027-07-14T00:00:00Z' }];
    expect(await readList({ title: 'Home', items })).toMatchObject([
      { dueAt: '2027-07-14', tags: ['Home'] },
    ]);
  });

  test('collapses the occurrences of a repeat', async () => {
    const interval = { daily: {}, interval_multiplier: 2 };
    const recurrences = [{ id: 'r', schedule: { interval, time_zone: 'Europe/Berlin' } }];
    const items = ['completed', 'needsAction', 'needsAction'].map((status, index) => ({
      title: 'Stretch',
      status,
      task_recurrence_id: 'r',
      scheduled_time: [{ current: true, start: `2027-01-1${index * 2}T23:00:00Z` }],
    }));
    expect(await readList({ items, recurrences })).toMatchObject([
      { dueAt: '2027-01-13', repeatRule: 'FREQ=DAILY;INTERVAL=2', isDone: false },
    ]);
  });

  test.each([
    [{ date: '2027-02-01T00:00:00Z' }, 'FREQ=DAILY;UNTIL=20270201'],
    [{ count: 3 }, null],
  ])('does not repeat past the end condition %o', async (end, repeatRule) => {
    const recurrences = [{ id: 'r', schedule: { interval: { daily: {} }, end_condition: end } }];
    const items = [{ title: 'Stretch', task_recurrence_id: 'r', due: '2027-01-10T00:00:00Z' }];
    expect(await readList({ items, recurrences })).toMatchObject([{ repeatRule }]);
  });

  test("keeps tasks that are each other's parent", async () => {
    const items = [
      { id: 'a', parent: 'b', title: 'A' },
      { id: 'b', parent: 'a', title: 'B' },
    ];
    expect(await readList({ items })).toMatchObject([{ title: 'A', steps: [{ text: 'B' }] }]);
  });
});

describe('Todoist', () => {
  test('reads tasks with their labels, comments, subtasks and dates', async () => {
    expect(await readFixtureRecords('todoist.csv')).toMatchObject([
      {
        title: 'Renew passport',
        tags: ['admin'],
        notes: 'Photos, form and fee\n\nCounter closes at 4\nBring the old one\n\nPriority: 1',
        steps: [{ text: 'Get photos' }],
        dueAt: '2027-03-15',
      },
      { notes: 'Section: Home', repeatRule: 'FREQ=DAILY;INTERVAL=3', repeatFromDone: true },
      { title: 'Call the café', dueAt: '2027-02-20T13:30:00.000Z' },
      { title: 'Return the drill', dueAt: '2024-05-17' },
    ]);
  });

  test.each([
    ['ev monday at 9am', { repeatRule: 'FREQ=WEEKLY;BYDAY=MO', dueAt: '2027-01-11T09:00' }],
    ['every 15th', { repeatRule: 'FREQ=MONTHLY;BYMONTHDAY=15' }],
    ['every last day', { repeatRule: 'FREQ=MONTHLY;BYMONTHDAY=-1' }],
    ['every 2nd tuesday', { repeatRule: 'FREQ=MONTHLY;BYDAY=2TU' }],
    ['every day except holidays', { repeatRule: null, notes: 'Repeat: every day except holidays' }],
    ['4 Jan', { dueAt: '2027-01-04', notes: 'Due: 4 Jan' }],
    ['jeden Montag', { dueAt: null, notes: 'Due: jeden Montag' }],
  ])('reads the date "%s"', async (text, expected) => {
    const csv = `TYPE,CONTENT,INDENT,DATE\ntask,Bins,1,${text}`;
    expect(await readRecords('todoist.csv', csv)).toMatchObject([expected]);
  });

  test('keeps a dated subtask as a task that names its parent', async () => {
    const csv = 'TYPE,CONTENT,INDENT,DATE\ntask,Move,1,\ntask,Book van,2,2027-02-20';
    expect((await readRecords('todoist.csv', csv))[1]).toMatchObject({
      dueAt: '2027-02-20',
      notes: 'Part of: Move',
    });
  });

  test('tags the tasks of a zip with their project', async () => {
    const zip = buildZip({ 'Garden [2203].csv': 'TYPE,CONTENT,INDENT\ntask,Mow,1' });
    expect(await readRecords('backup.zip', zip)).toMatchObject([{ tags: ['Garden'] }]);
  });
});

test('TickTick: reads checklists, all-day dates, repeats, reminders and notes', async () => {
  expect(await readFixtureRecords('ticktick.csv')).toMatchObject([
    {
      dueAt: '2027-06-18',
      reminderOffsetMin: 1440,
      isDone: false,
      tags: ['outdoors', 'family', 'Trips'],
      notes: 'Priority: High',
      steps: [
        { text: 'Tent', done: false },
        { text: 'Stove', done: true },
        { text: 'Find the pegs', done: true },
      ],
    },
    { dueAt: '2027-01-19T18:00', repeatRule: 'FREQ=WEEKLY;BYDAY=TU', reminderOffsetMin: 30 },
    { type: 'memory', title: 'Locker', notes: 'Number 41' },
  ]);
});

describe('Tasks.org', () => {
  const noonMs = Date.parse('2027-02-20T12:00:00Z');
  const readTasks = (tasks, otherData = {}) =>
    readRecords('user.json', JSON.stringify({ version: 1, data: { tasks, ...otherData } }));

  test.each([
    [{ dueDate: noonMs }, { dueAt: '2027-02-20' }],
    [{ dueDate: noonMs + 1000 }, { dueAt: '2027-02-20T12:00:00.000Z' }],
    [{ completionDate: noonMs }, { isDone: true, doneAt: '2027-02-20T12:00:00.000Z' }],
    [
      { recurrence: 'FREQ=DAILY', repeatFrom: 1 },
      { repeatRule: 'FREQ=DAILY', repeatFromDone: true },
    ],
    [{ recurrence: 'FREQ=MINUTELY' }, { repeatRule: null, notes: 'Repeat: FREQ=MINUTELY' }],
  ])('reads %o', async (fields, expected) => {
    expect(await readTasks([{ task: { title: 'Bins', ...fields } }])).toMatchObject([expected]);
  });

  test('finds a parent through caldavTasks', async () => {
    const records = await readTasks([
      { task: { title: 'Child' }, caldavTasks: [{ remoteId: '2', remoteParent: '1' }] },
      { task: { title: 'Parent' }, caldavTasks: [{ remoteId: '1' }] },
    ]);
    expect(records).toMatchObject([{ title: 'Parent', steps: [{ text: 'Child' }] }]);
  });

  test('ignores sync accounts', async () => {
    const records = await readTasks([{ task: { title: 'Bins' } }], {
      caldavAccounts: [{ password: 'hunter2' }],
    });
    expect(JSON.stringify(records)).not.toContain('hunter2');
  });
});

describe('iCalendar', () => {
  const readTodos = (...todos) =>
    readRecords(
      'a.ics',
      `BEGIN:VCALENDAR\n${todos.map((lines) => `BEGIN:VTODO\nUID:1\nSUMMARY:Bins\n${lines}\nEND:VTODO\n`).join('')}END:VCALENDAR`,
    );

  test('reads to-dos and journal entries', async () => {
    expect(await readFixtureRecords('todos.ics')).toMatchObject([
      {
        title: 'Book the vet, then the groomer',
        notes: 'Ask about jabs\nand teeth',
        tags: ['pets', 'calls'],
        dueAt: '2027-07-15T13:00:00.000Z',
        reminderOffsetMin: 60,
        steps: [{ text: 'Find the card', done: true }],
      },
      { dueAt: '2027-02-01', repeatRule: 'FREQ=MONTHLY' },
      { dueAt: '2027-01-20T12:30:00.000Z' },
      { type: 'memory', title: 'Chip number', notes: '9851' },
    ]);
  });

  test('moves a repeat past its completed occurrence', async () => {
    const [series] = await readTodos(
      'DUE:20270120\nRRULE:FREQ=DAILY;COUNT=3',
      'RECURRENCE-ID:20270120\nSTATUS:COMPLETED',
    );
    expect(series).toMatchObject({ dueAt: '2027-01-21', repeatRule: 'FREQ=DAILY;COUNT=2' });
  });

  test('ignores a placeholder alarm', async () => {
    const alarm = 'BEGIN:VALARM\nTRIGGER;VALUE=DATE-TIME:19760401T005545Z\nEND:VALARM';
    expect(await readTodos(alarm)).toMatchObject([{ dueAt: null, notes: '' }]);
  });
});

test('todo.txt: reads priorities, tags, dates and repeats', async () => {
  expect(await readFixtureRecords('todo.txt')).toMatchObject([
    {
      title: 'Pay rent',
      tags: ['flat', 'bank'],
      notes: 'Priority: A',
      dueAt: '2027-01-28',
      repeatRule: 'FREQ=MONTHLY',
      repeatFromDone: false,
    },
    {
      title: 'Email zoë@example.com at 9:30',
      doneAt: '2027-01-03T00:00:00.000Z',
      createdAt: '2026-12-20T00:00:00.000Z',
    },
    { title: 'Read https://example.com/a', notes: 'Start: 2027-02-15' },
    { repeatRule: 'FREQ=WEEKLY;INTERVAL=2', repeatFromDone: true },
  ]);
});

test('Markdown: reads checkboxes as tasks and the rest as one memory', async () => {
  expect(await readFixtureRecords('checklist.txt')).toMatchObject([
    {
      type: 'memory',
      title: 'Moving day',
      tags: ['flat'],
      notes: expect.stringMatching(/^The van[^]*- \[ \] not a task/),
    },
    {
      title: 'Pack the kitchen',
      tags: ['boxes', 'flat'],
      dueAt: '2027-02-20',
      notes: 'Fragile things on top\n\nSection: Moving day',
      steps: [
        { text: 'Wrap glasses', done: true },
        { text: 'Label boxes', done: false },
      ],
    },
    { title: 'Read the meter', isDone: true, repeatRule: 'FREQ=MONTHLY', repeatFromDone: true },
  ]);
});
