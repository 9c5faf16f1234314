import { getAudioFilePath } from '@/services/audio/audioFiles';
import type { Services } from '@/services/createServices';
import { readItems } from '@/test/support/libraryState';
import type { Capture, Item } from '@/types/items';

import { buildAudioContent, buildText, getAudioPath, hasContentKind } from './captureContent';
import { formatSortedStatus, type LibraryState, SETTING_KEY } from './protocol';

/** Read from the content, so that a duplicate under another id joins the original's group. */
function getContentId(item: Item) {
  if (item.type !== 'capture') return String(item.captureId);
  return String(item.text ?? item.audioPath).split(/[ .]/, 1)[0]!;
}

function groupByContentId(items: Item[]) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const id = getContentId(item);
    groups.set(id, [...(groups.get(id) ?? []), item]);
  }
  return groups;
}

async function findContentDefect({ platform }: Services, id: string, captures: Capture[]) {
  if (!hasContentKind(id, 'voice')) {
    const storedText = captures.map((capture) => capture.text).join(' ');
    return storedText === buildText(id) ? null : `wrong text in ${captures.length} captures`;
  }
  if (captures.length !== 1) return `${captures.length} captures`;
  const audio = await platform.files.readText(getAudioFilePath(getAudioPath(id))).catch(() => null);
  return audio === buildAudioContent(id) ? null : 'missing or altered audio';
}

async function countSearchMatches({ database }: Services, id: string) {
  const rows = await database.runRead((reader) =>
    reader.queryRows(
      'SELECT rowid FROM search_index(?) UNION ALL SELECT rowid FROM search_trash_index(?)',
      [id, id],
    ),
  );
  return rows.length;
}

/** A defect is returned as a status that no transition expects. */
async function readStatus(services: Services, id: string, group: Item[]) {
  const captures = group.filter((item) => item.type === 'capture');
  const results = group.filter((item) => item.type !== 'capture');
  const defect = await findContentDefect(services, id, captures);
  if (defect) return defect;

  const { state } = captures[0]!;
  const isSorted = state === 'sorted';
  const hasResults = results.length > 0;
  if (state === 'processing' || isSorted !== hasResults) {
    return `${state} with ${results.length} items`;
  }
  const visibleItems: Item[] = isSorted ? results : captures;
  const expectedMatchCount = hasContentKind(id, 'voice') ? 0 : visibleItems.length;
  const matchCount = await countSearchMatches(services, id);
  if (matchCount !== expectedMatchCount) return `${matchCount} search matches`;

  if (visibleItems.every((item) => item.deletedAt)) return 'trashed';
  return isSorted ? formatSortedStatus(results.length) : 'inbox';
}

export async function readStoredState(services: Services) {
  const state: LibraryState = {
    [SETTING_KEY]: String(services.settings.getSettings()[SETTING_KEY]),
  };
  for (const [id, group] of groupByContentId(await readItems({ services }))) {
    state[id] = await readStatus(services, id, group);
  }
  return state;
}
