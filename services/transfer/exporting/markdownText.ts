import { getAudioEntryName } from '@/services/audio/audioFiles';
import { describeSchedule, formatFullDate } from '@/services/items/itemText';
import type { Capture, Item } from '@/types/items';
import { getCaptureText } from '@/utils/items';
import { collapseWhitespace, joinParagraphs } from '@/utils/text';

/** Escapes only what could be read as markup, so that the file stays readable as plain text. */
export function escapeMarkdown(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\\`*[\]<>|~$]|&(?=#?\w+;)|(?<![a-z\d])[_#]|_(?![a-z\d])/gi, '\\$&')
    .replace(/^([ \t]*)([-+=])/gm, '$1\\$2')
    .replace(/^([ \t]*\d+)([.)])(?=\s|$)/gm, '$1\\$2')
    .replace(/(?<=.)\n(?=.)/g, '  \n');
}

function escapeLine(text: string): string {
  return escapeMarkdown(collapseWhitespace(text));
}

function describeItem(item: Item): string {
  const hasTags = item.type !== 'capture' && item.tags.length > 0;
  const details = [
    item.type === 'task' && describeSchedule(item),
    item.type === 'task' && item.doneAt && `Done ${formatFullDate(item.doneAt)}`,
    item.type === 'memory' ? item.pinnedAt && 'Pinned' : item.parkedAt && 'Parked',
    hasTags && `Tags: ${escapeLine(item.tags.join(', '))}`,
    item.type !== 'capture' && `Created ${formatFullDate(item.createdAt)}`,
  ];
  return details.filter(Boolean).join(' · ');
}

function formatContent(item: Item): string {
  if (item.type === 'capture') return escapeMarkdown(getCaptureText(item));
  if (item.type === 'memory') return escapeMarkdown(item.body);
  const steps = item.steps.map((step) => `- [${step.done ? 'x' : ' '}] ${escapeLine(step.text)}`);
  return joinParagraphs([escapeMarkdown(item.notes), steps.join('\n')]);
}

/** One section of a Markdown file. `originalCaptures` are quoted under the item's own text. */
export function formatItemMarkdown(item: Item, originalCaptures: Capture[]): string {
  const heading = item.type === 'capture' ? formatFullDate(item.createdAt) : item.title;
  const quotes = originalCaptures
    .map(getCaptureText)
    .filter((text) => text && text !== heading)
    .map((text) => escapeMarkdown(text).replace(/^/gm, '> '));
  const audioPaths = new Set(
    [item, ...originalCaptures].flatMap(({ audioPath }) => audioPath ?? []),
  );
  const audioLinks = [...audioPaths].map((path) => `[Recording](${getAudioEntryName(path)})`);
  return joinParagraphs([
    `## ${escapeLine(heading)}`,
    describeItem(item),
    formatContent(item),
    ...quotes,
    ...audioLinks,
  ]);
}
