import { z } from 'zod/v3';

import {
  defineList,
  optionalBoolean,
  optionalNumber,
  optionalString,
  parseElement,
} from '../reading/jsonValues';
import type { ExtraField, ReadContext, RecordDraft } from '../reading/readContext';
import { convertEpochMs } from '../reading/timestamps';

const MICROSECONDS_PER_MS = 1000;

const noteSchema = z.object({
  title: optionalString,
  textContent: optionalString,
  listContent: defineList(z.object({ text: optionalString, isChecked: optionalBoolean })),
  labels: defineList(z.object({ name: z.string() })),
  annotations: defineList(z.object({ url: optionalString })),
  attachments: defineList(z.object({ filePath: z.string(), mimetype: optionalString })),
  color: optionalString,
  isTrashed: optionalBoolean,
  isArchived: optionalBoolean,
  isPinned: optionalBoolean,
  createdTimestampUsec: optionalNumber,
  userEditedTimestampUsec: optionalNumber,
});
type KeepNote = z.infer<typeof noteSchema>;

export function isKeepNote(json: unknown): boolean {
  if (typeof json !== 'object' || json === null) return false;
  return ['userEditedTimestampUsec', 'textContent', 'listContent'].some((key) => key in json);
}

function convertMicroseconds(epochUsec: number | null | undefined): string | null {
  return convertEpochMs((epochUsec ?? 0) / MICROSECONDS_PER_MS);
}

function readAttachments(
  note: KeepNote,
  context: ReadContext,
): { audioEntryNames: string[]; omittedPaths: string[] } {
  const audioEntryNames: string[] = [];
  const omittedPaths: string[] = [];
  for (const { filePath, mimetype } of note.attachments) {
    const entryName = context.claimAttachment(filePath);
    const isAudio = mimetype?.startsWith('audio/');
    if (isAudio && entryName) {
      audioEntryNames.push(entryName);
      continue;
    }
    omittedPaths.push(filePath);
    if (isAudio) context.addNotice('missingAudio', filePath);
    else context.addNotice(mimetype?.startsWith('image/') ? 'image' : 'attachment', filePath);
  }
  return { audioEntryNames, omittedPaths };
}

/** A checklist becomes a task. An item holds one recording, so each further one is a memory. */
export function readKeepNote(json: unknown, context: ReadContext): RecordDraft[] {
  const note = parseElement(noteSchema, json, 0);
  const title = note.title ?? '';
  const text = note.textContent ?? '';
  if (note.isTrashed) {
    context.addNotice('deleted', title || text);
    return [];
  }

  const { audioEntryNames, omittedPaths } = readAttachments(note, context);
  const steps = note.listContent
    .map((item) => ({ text: item.text?.trim() ?? '', done: item.isChecked ?? false }))
    .filter((step) => step.text);
  const isChecklist = steps.length > 0;
  const links = note.annotations.flatMap(({ url }) => (url && !text.includes(url) ? url : []));
  const updatedAt = convertMicroseconds(note.userEditedTimestampUsec);
  const commonFields = {
    tags: [...note.labels.map((label) => label.name), note.isArchived ? 'archived' : ''],
    createdAt: convertMicroseconds(note.createdTimestampUsec) ?? updatedAt,
    updatedAt,
  };
  const extraFields: ExtraField[] = [
    ['Attached in Keep', omittedPaths.join(', ')],
    ['Colour', note.color !== 'DEFAULT' && note.color?.toLowerCase()],
    ['Pinned', isChecklist && note.isPinned && 'yes'],
  ];

  return [
    {
      ...commonFields,
      type: isChecklist ? 'task' : 'memory',
      title,
      notes: [text.trim(), ...links].join('\n'),
      steps,
      isDone: isChecklist && steps.every((step) => step.done),
      isPinned: !isChecklist && note.isPinned === true,
      audioEntryName: audioEntryNames[0],
      extraFields,
    },
    ...audioEntryNames.slice(1).map((audioEntryName, index): RecordDraft => ({
      ...commonFields,
      type: 'memory',
      title: `${title || 'Voice note'} (recording ${index + 2})`,
      audioEntryName,
    })),
  ];
}
