import type { CoreServices } from '@/services/coreServices';

import { selectMemoryTags, selectTagsContaining, type TagCount } from './tag.repository';
import { getTagKey } from './tagNames';

const MAX_COMPLETION_COUNT = 8;
const MAX_FILTER_TAG_COUNT = 100;

export interface TagService {
  /** Tags of memories outside Trash, most used first. */
  listMemoryTags(): Promise<TagCount[]>;
  /** Tags in use that contain `input`, ignoring case. Empty input gives the most used tags. */
  listCompletions(input: string, excludedTags: readonly string[]): Promise<string[]>;
}

export function createTagService({ database }: CoreServices): TagService {
  return {
    listMemoryTags: () =>
      database.runRead((reader) => selectMemoryTags(reader, MAX_FILTER_TAG_COUNT)),

    async listCompletions(input, excludedTags) {
      const excludedKeys = new Set(excludedTags.map(getTagKey));
      const tags = await database.runRead((reader) =>
        selectTagsContaining(reader, getTagKey(input), MAX_COMPLETION_COUNT + excludedKeys.size),
      );
      return tags
        .map((tag) => tag.name)
        .filter((name) => !excludedKeys.has(getTagKey(name)))
        .slice(0, MAX_COMPLETION_COUNT);
    },
  };
}
