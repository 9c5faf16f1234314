import { collapseWhitespace } from '@/utils/text';

import { assertWithinLimit } from '../importLimits';
import { forEachInChunks } from '../progress';
import { type FrontMatter, readFrontMatter } from './frontMatter';
import { DATE_FIELD_PATTERN, readMarkdownTask } from './markdownTask';
import { createDateReader } from '../reading/dateReader';
import { removeExtension } from '../reading/fieldText';
import { createOutline } from '../reading/outline';
import type { ReadContext, RecordDraft } from '../reading/readContext';

const CHECKBOX_PATTERN = /^(?:> ?)*(?:(?:[-*+]|\d+[.)])\s+)?\[([ xX/>!?-]?)\](?:\s+(.*))?$/;
const LIST_MARKER_PATTERN = /^(?:[-*+•]|\d+[.)])\s+(?:\[ \]\s+)?/;
const HEADING_PATTERN = /^#{1,6}\s+(.*)$/;
const FENCE_PATTERN = /^(?:`{3,}(?=[^`]*$)|~{3,})/;
const TAB_AS_SPACES = '    ';

export function readLinesAsCaptures(lines: string[]): RecordDraft[] {
  const texts = lines.map((line) => line.trim().replace(LIST_MARKER_PATTERN, '')).filter(Boolean);
  assertWithinLimit('recordCount', texts.length);
  return texts.map((title) => ({ type: 'capture', title }));
}

function measureIndent(line: string): number {
  const whitespace = line.slice(0, line.length - line.trimStart().length);
  return whitespace.replaceAll('\t', TAB_AS_SPACES).length;
}

function buildMemory(prose: string, frontMatter: FrontMatter, fileName: string): RecordDraft {
  const [headingLine = '', heading] = (!frontMatter.title && /^# +(.*)/.exec(prose)) || [];
  return {
    type: 'memory',
    title: frontMatter.title || heading || removeExtension(fileName),
    notes: prose.slice(headingLine.length),
    tags: frontMatter.tags,
    createdAt: frontMatter.createdAt,
    extraFields: frontMatter.extraFields,
    // Excludes the file name, so that a renamed copy is not imported again.
    stableId: JSON.stringify([frontMatter, prose]),
  };
}

/** Checkbox lines become tasks, and the remaining prose becomes one memory. */
export async function readMarkdown(lines: string[], context: ReadContext): Promise<RecordDraft[]> {
  const dateFields = lines.join('\n').matchAll(DATE_FIELD_PATTERN);
  const dateTexts = Array.from(dateFields, ([, , date = '']) => date);
  const dates = createDateReader(context, { dateTexts });
  const frontMatter = readFrontMatter(lines, dates);
  assertWithinLimit('tagCount', frontMatter.tags.length);
  const tasks: RecordDraft[] = [];
  const proseLines: string[] = [];
  const outline = createOutline();
  let openFence: string | undefined;
  let section = '';

  await forEachInChunks(lines.slice(frontMatter.lineCount), context.reportProgress, (line) => {
    const text = line.trim();
    const indent = measureIndent(line);
    const isCode = openFence !== undefined;
    if (!openFence) openFence = FENCE_PATTERN.exec(text)?.[0];
    else if (text.startsWith(openFence)) openFence = undefined;

    if (text && !isCode) outline.closeTasks(indent);
    const parent = outline.getInnermostTask();
    const checkbox = isCode ? null : CHECKBOX_PATTERN.exec(text);
    if (checkbox) {
      const [, marker = '', taskText = ''] = checkbox;
      const task = readMarkdownTask(
        marker,
        collapseWhitespace(taskText),
        parent ? '' : section,
        dates,
      );
      task.tags = task.tags?.concat(frontMatter.tags);
      outline.openTask(task, indent);
      tasks.push(task);
      assertWithinLimit('recordCount', tasks.length);
    } else if (parent) {
      parent.notes = `${parent.notes ?? ''}${text}\n`;
    } else {
      if (!isCode) section = HEADING_PATTERN.exec(text)?.[1] ?? section;
      proseLines.push(line.trimEnd());
    }
  });

  const prose = proseLines.join('\n').trim();
  // Headings alone make no memory when the tasks already name them as their sections.
  const hasProse = proseLines.some(
    (line) => line && (tasks.length === 0 || !HEADING_PATTERN.test(line)),
  );
  const hasMemory = hasProse || frontMatter.extraFields.length > 0;
  return hasMemory ? [buildMemory(prose, frontMatter, context.fileName), ...tasks] : tasks;
}
