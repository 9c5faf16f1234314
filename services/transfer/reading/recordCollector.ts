import type { ImportFormat, ImportRecord, NoticeKind, ReadResult } from '@/types/transfer';
import { abbreviateText, collapseWhitespace } from '@/utils/text';

import { hashValues } from '../hashValues';
import { assertWithinLimit } from '../importLimits';
import { forEachInChunks, scaleProgress } from '../progress';
import { decodeText } from './decodeText';
import { normalizeDraft } from './normalizeDraft';
import type { ReadContext, RecordDraft } from './readContext';
import { readText } from './readText';
import { mergeSubtasks } from './subtasks';

type FileContext = Pick<
  ReadContext,
  'fileName' | 'isZipEntry' | 'reportProgress' | 'claimAttachment'
>;

/** Accumulates the records and notices of one file, or of all entries of a zip. */
export interface RecordCollector {
  result: ReadResult;
  addFile(bytes: Uint8Array, fileContext: FileContext): Promise<void>;
  addNotice: ReadContext['addNotice'];
}

const MAX_EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 60;

/** Tags are left out, so that renaming a list or a label does not make its items new. */
function hashRecord(format: ImportFormat, draft: RecordDraft, record: ImportRecord): string {
  if (draft.stableId) return hashValues([format, draft.stableId]);
  const { type, title, notes, steps, repeatRule, isDone, createdAt } = record;
  const due = draft.relativeDueText ?? draft.dueAt;
  return hashValues([type, title, notes, steps, due, repeatRule, isDone, createdAt]);
}

export function createRecordCollector(
  importContext: Pick<ReadContext, 'options' | 'time'>,
): RecordCollector {
  const result: ReadResult = { formats: [], records: [], notices: [], ambiguousDate: null };
  const countsByHash = new Map<string, number>();

  function addNotice(kind: NoticeKind, example = ''): void {
    let notice = result.notices.find((candidate) => candidate.kind === kind);
    if (!notice) {
      notice = { kind, count: 0, examples: [] };
      result.notices.push(notice);
    }
    notice.count += 1;
    if (notice.examples.length === MAX_EXAMPLE_COUNT) return;
    const text = abbreviateText(collapseWhitespace(example), MAX_EXAMPLE_LENGTH);
    if (text && !notice.examples.includes(text)) notice.examples.push(text);
  }

  function reportAmbiguousDate(text: string): void {
    result.ambiguousDate ??= text;
  }

  function addRecord(format: ImportFormat, draft: RecordDraft, record: ImportRecord): void {
    const hash = record.exportedItem?.id ?? hashRecord(format, draft, record);
    // The occurrence number gives identical rows of one file distinct fingerprints.
    const occurrence = (countsByHash.get(hash) ?? 0) + 1;
    countsByHash.set(hash, occurrence);
    const isRepeatedItemId = record.exportedItem && occurrence > 1;
    if (!isRepeatedItemId) result.records.push({ ...record, fingerprint: `${hash}#${occurrence}` });
  }

  return {
    result,
    addNotice,
    async addFile(bytes, { reportProgress, ...fileContext }) {
      const context: ReadContext = {
        ...importContext,
        ...fileContext,
        addNotice,
        reportAmbiguousDate,
        reportProgress: scaleProgress(reportProgress, 0, 0.6),
      };
      const { format, drafts } = await readText(decodeText(bytes), context);
      assertWithinLimit('recordCount', result.records.length + drafts.length);
      if (!result.formats.includes(format)) result.formats.push(format);

      const rootDrafts = await mergeSubtasks(drafts, scaleProgress(reportProgress, 0.6, 0.7));
      await forEachInChunks(rootDrafts, scaleProgress(reportProgress, 0.7, 1), (draft) => {
        const record = normalizeDraft(draft, context);
        if (record) addRecord(format, draft, record);
      });
    },
  };
}
