import { AUDIO_DIRECTORY } from '@/constants/storage';
import { getAudioFilePath } from '@/services/audio/audioFiles';
import type { Services } from '@/services/createServices';
import { selectItems } from '@/services/items/itemRead.repository';
import { ITEM_TYPES } from '@/services/items/itemTables';
import type { Item, Page } from '@/types/items';
import { getItemTitle } from '@/utils/items';

interface App {
  services: Services;
}

export function readItems({ services }: App) {
  return services.database.runRead(async (reader) => {
    const itemsByType: Item[][] = [];
    for (const type of ITEM_TYPES) itemsByType.push(await selectItems(reader, type, 'ORDER BY id'));
    return itemsByType.flat();
  });
}

export async function readTitles(app: App) {
  return (await readItems(app)).map(getItemTitle).sort();
}

export function listAudioFiles({ services }: App) {
  return services.platform.files.listFileNames(AUDIO_DIRECTORY);
}

/** Every item, and the MD5 of every file in the audio directory. */
export async function readLibrary(app: App) {
  const audioHashes: Record<string, string> = {};
  for (const name of await listAudioFiles(app)) {
    audioHashes[name] = await app.services.platform.files.computeMd5(getAudioFilePath(name));
  }
  return { items: await readItems(app), audioHashes };
}

export async function readAllPages<Row, Cursor>(
  readPage: (cursor: Cursor | null) => Promise<Page<Row, Cursor>>,
) {
  const rows: Row[] = [];
  let cursor: Cursor | null = null;
  do {
    const page = await readPage(cursor);
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

export function listInbox({ services }: App) {
  return readAllPages(services.captures.listInbox);
}

export async function listInboxIds(app: App) {
  return (await listInbox(app)).map((capture) => capture.id);
}

export async function listInboxTexts(app: App) {
  return (await listInbox(app)).map(getItemTitle);
}
