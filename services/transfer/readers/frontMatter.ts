import type { DateReader } from '../reading/dateReader';
import type { ExtraField } from '../reading/readContext';

export interface FrontMatter {
  title: string;
  tags: string[];
  createdAt: string | null;
  extraFields: ExtraField[];
  /** Including both `---` lines; 0 when the file has no front matter. */
  lineCount: number;
}

const FIELD_PATTERN = /^([\w-][\w -]*):([^]*)$/;

function removeQuotes(text: string): string {
  return text.trim().replace(/^(["'])(.*)\1$/, '$2');
}

/** Reads the top-level keys of YAML front matter. Nested values are kept as text. */
export function readFrontMatter(lines: string[], dates: DateReader): FrontMatter {
  const result: FrontMatter = {
    title: '',
    tags: [],
    createdAt: null,
    extraFields: [],
    lineCount: 0,
  };
  if (lines[0]?.trim() !== '---') return result;
  const endIndex = lines.findIndex((line, index) => index > 0 && line.trim() === '---');
  if (endIndex < 0) return result;
  const text = lines.slice(1, endIndex).join('\n').trim();
  const fields = text.split(/\n(?=[^\s-])/).map((fieldText) => FIELD_PATTERN.exec(fieldText));
  // Prose between two horizontal rules is not front matter.
  if (fields.includes(null)) return result;

  for (const field of fields) {
    const [, key = '', rawValue = ''] = field ?? [];
    const value = removeQuotes(rawValue);
    const timestamp = /^(?:created|date)$/i.test(key) ? dates.readTimestamp(value) : null;
    if (/^title$/i.test(key)) {
      result.title = value;
    } else if (/^tags?$/i.test(key)) {
      result.tags = rawValue.split(/[[\],]|\n *- /).map(removeQuotes);
    } else if (timestamp && !result.createdAt) {
      result.createdAt = timestamp;
    } else {
      result.extraFields.push([key, value]);
    }
  }
  return { ...result, lineCount: endIndex + 1 };
}
