import type { SqlValue } from '@/types/database';
import type { Item, ItemOfType, ItemType } from '@/types/items';

type Encoding = 'scalar' | 'boolean' | 'json';
type FieldEncodings<Type extends ItemType> = Record<
  Exclude<keyof ItemOfType<Type>, 'type'>,
  Encoding
>;

interface Column {
  name: string;
  field: string;
  encoding: Encoding;
}

interface ItemTable {
  name: string;
  columns: Column[];
  /** An SQL expression for a row's item as JSON. One value is read faster than one per column. */
  itemJsonSql: string;
}

function buildJsonMemberSql(tableName: string, { name, field, encoding }: Column): string {
  const column = `${tableName}.${name}`;
  const valueByEncoding = {
    scalar: column,
    json: `json(${column})`,
    boolean: `json(iif(${column} = 1, 'true', 'false'))`,
  };
  return `'${field}', ${valueByEncoding[encoding]}`;
}

/** Each field maps to the snake_case column of the same name. */
function defineTable<Type extends ItemType>(
  type: Type,
  name: string,
  fields: FieldEncodings<Type>,
): ItemTable {
  const columns = Object.entries<Encoding>(fields).map(([field, encoding]) => ({
    name: field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
    field,
    encoding,
  }));
  const members = columns.map((column) => buildJsonMemberSql(name, column));
  return { name, columns, itemJsonSql: `json_object('type', '${type}', ${members.join(', ')})` };
}

const COMMON_FIELDS = {
  id: 'scalar',
  createdAt: 'scalar',
  updatedAt: 'scalar',
  deletedAt: 'scalar',
  audioPath: 'scalar',
} as const;

export const ITEM_TYPES: readonly ItemType[] = ['capture', 'task', 'memory'];

export const ITEM_TABLES: Record<ItemType, ItemTable> = {
  capture: defineTable('capture', 'captures', {
    ...COMMON_FIELDS,
    source: 'scalar',
    kind: 'scalar',
    timeZone: 'scalar',
    utcOffsetMin: 'scalar',
    text: 'scalar',
    transcript: 'scalar',
    durationSec: 'scalar',
    audioLevels: 'json',
    hint: 'scalar',
    state: 'scalar',
    error: 'scalar',
    resultId: 'scalar',
    suggestionRejected: 'boolean',
    parkedAt: 'scalar',
  }),
  task: defineTable('task', 'tasks', {
    ...COMMON_FIELDS,
    title: 'scalar',
    notes: 'scalar',
    tags: 'json',
    steps: 'json',
    captureId: 'scalar',
    dueAt: 'scalar',
    reminderOffsetMin: 'scalar',
    nudgeIntervalMin: 'scalar',
    snoozedUntil: 'scalar',
    snoozedRound: 'scalar',
    snoozeFromButton: 'boolean',
    repeatRule: 'scalar',
    repeatStart: 'scalar',
    repeatFromDone: 'boolean',
    lastDoneAt: 'scalar',
    doneAt: 'scalar',
    parkedAt: 'scalar',
  }),
  memory: defineTable('memory', 'memories', {
    ...COMMON_FIELDS,
    title: 'scalar',
    body: 'scalar',
    tags: 'json',
    captureId: 'scalar',
    pinnedAt: 'scalar',
  }),
};

/** Values in the order of the table's `columns`. */
export function encodeItem(item: Item): SqlValue[] {
  return encodeColumns(item, ITEM_TABLES[item.type].columns);
}

export function encodeColumns(item: Item, columns: Column[]): SqlValue[] {
  return columns.map(({ field, encoding }) => {
    const value = item[field as keyof Item];
    if (encoding === 'json') return JSON.stringify(value);
    return encoding === 'boolean' ? Number(value) : value;
  });
}
