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
}

export type ItemRow = Record<string, SqlValue>;

/** Each field maps to the snake_case column of the same name. */
function defineTable<Type extends ItemType>(name: string, fields: FieldEncodings<Type>): ItemTable {
  const columns = Object.entries<Encoding>(fields).map(([field, encoding]) => ({
    name: field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
    field,
    encoding,
  }));
  return { name, columns };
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
  capture: defineTable<'capture'>('captures', {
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
  task: defineTable<'task'>('tasks', {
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
    repeatRule: 'scalar',
    repeatStart: 'scalar',
    repeatFromDone: 'boolean',
    lastDoneAt: 'scalar',
    doneAt: 'scalar',
    parkedAt: 'scalar',
  }),
  memory: defineTable<'memory'>('memories', {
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
  return ITEM_TABLES[item.type].columns.map(({ field, encoding }) => {
    const value = item[field as keyof Item];
    if (encoding === 'json') return JSON.stringify(value);
    return encoding === 'boolean' ? Number(value) : value;
  });
}

export function decodeItem<Type extends ItemType>(type: Type, row: ItemRow): ItemOfType<Type> {
  const item: Record<string, unknown> = { type };
  for (const { name, field, encoding } of ITEM_TABLES[type].columns) {
    const value = row[name];
    if (encoding === 'json') item[field] = JSON.parse(String(value));
    else item[field] = encoding === 'boolean' ? value === 1 : value;
  }
  return item as unknown as ItemOfType<Type>;
}
