import Papa from 'papaparse';

import { yieldToEventLoop } from '@/utils/concurrency';
import { UserFacingError } from '@/utils/errors';

import { assertWithinLimit, IMPORT_LIMITS } from '../importLimits';
import type { ReportProgress } from '../progress';
import type { ExtraField } from './readContext';

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  /** The header cells as written. */
  labels: string[];
  /** `labels` in lower case, without spaces or punctuation. */
  columns: string[];
  /** True when the first data row has as many cells as the header. */
  matchesFirstRow: boolean;
}

export type CsvRow = string[];

export interface CsvTable {
  columns: string[];
  rows: CsvRow[];
  /** Empty when the table has no such column. */
  getCell(row: CsvRow, column: string | undefined): string;
  /** The cells of `row` outside `usedColumns`, with their header labels. */
  getOtherCells(row: CsvRow, usedColumns: readonly (string | undefined)[]): ExtraField[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 32 * 1024;
const HEADER_SEARCH_ROW_COUNT = 20;
const CHUNK_LENGTH = 64 * 1024;

function getColumnName(label: string): string {
  return label.toLowerCase().replace(/\([^()]*\)|[\s_\-:.?*"]/g, '');
}

/** Restores a numeric code that a spreadsheet wrote as "4.0". Other text is returned as it is. */
export function normalizeCode(cell: string): string {
  return cell && Number.isInteger(Number(cell)) ? String(Number(cell)) : cell;
}

/** False for an empty row, a repeated header and the code fence around a pasted table. */
function isDataRow(row: CsvRow, labels: string[]): boolean {
  const isHeader = labels.length > 1 && labels.every((label, index) => label === row[index]);
  return !isHeader && row.some((cell) => cell && cell !== '```');
}

/** The row and delimiter with the highest positive `scoreColumns`. Null when there is none. */
export function findCsvHeader(
  text: string,
  scoreColumns: (columns: string[]) => number,
): CsvHeader | null {
  let bestHeader: CsvHeader | null = null;
  let bestScore = 0;
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<CsvRow>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    for (const [rowIndex, cells] of rows.entries()) {
      const columns = cells.map(getColumnName);
      const score = scoreColumns(columns);
      if (score <= bestScore) continue;
      const firstRow = rows.slice(rowIndex + 1).find((row) => row.some(Boolean));
      const matchesFirstRow = firstRow?.length === cells.length;
      const labels = cells.map((cell) => cell.trim());
      bestHeader = { delimiter, rowIndex, labels, columns, matchesFirstRow };
      bestScore = score;
    }
  }
  return bestHeader;
}

function parseRows(
  text: string,
  { delimiter, rowIndex: headerIndex, labels }: CsvHeader,
  reportProgress: ReportProgress,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let parsedRowCount = 0;
  let incompleteRowLength = 0;

  async function addChunk({ data, errors, meta }: Papa.ParseResult<CsvRow>): Promise<void> {
    // Papa Parse parses an incomplete row again with each chunk, so its length must be bounded.
    incompleteRowLength = data.length > 0 ? 0 : incompleteRowLength + CHUNK_LENGTH;
    if (incompleteRowLength > IMPORT_LIMITS.recordLength.max) {
      throw new UserFacingError(
        `CSV row ${parsedRowCount + 1} is incomplete after ${incompleteRowLength} characters`,
        `Row ${parsedRowCount + 1} has a quotation mark that isn't closed, or is too long. ${IMPORT_LIMITS.recordLength.description}`,
      );
    }
    // An error in the incomplete last row of a chunk is reported again with the next chunk.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error) {
      const rowNumber = parsedRowCount + (error.row ?? 0) + 1;
      throw new UserFacingError(
        `CSV error ${error.code} in row ${rowNumber}`,
        `Row ${rowNumber} has a quotation mark that isn't closed properly. Fix it and try again.`,
      );
    }
    for (const cells of data.slice(Math.max(0, headerIndex + 1 - parsedRowCount))) {
      const row = (labels.length > 1 ? cells : [cells.join(delimiter)]).map((cell) => cell.trim());
      if (isDataRow(row, labels)) rows.push(row);
    }
    parsedRowCount += data.length;
    assertWithinLimit('recordCount', rows.length);
    reportProgress(Math.min(1, meta.cursor / text.length));
    await yieldToEventLoop();
  }

  return new Promise((resolve, reject) => {
    let lastChunk = Promise.resolve();
    Papa.parse<CsvRow>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<CsvRow>, parser: Papa.Parser) {
        parser.pause();
        lastChunk = addChunk(result);
        lastChunk.then(() => parser.resume()).catch(reject);
      },
      complete: () => void lastChunk.then(() => resolve(rows), reject),
    });
  });
}

/** Reads the rows under `header`. Cells are trimmed; empty rows and repeated headers are dropped. */
export async function readCsvTable(
  text: string,
  header: CsvHeader,
  reportProgress: ReportProgress,
): Promise<CsvTable> {
  const { columns, labels } = header;
  // Sentence case, so that the letter case of the header does not change the result.
  const noteLabels = labels.map(
    (label) => label.charAt(0).toUpperCase() + label.slice(1).toLowerCase(),
  );
  const indexesByColumn = new Map<string | undefined, number>(
    columns.map((column) => [column, columns.indexOf(column)]),
  );
  return {
    columns,
    rows: await parseRows(text, header, reportProgress),
    getCell: (row, column) => row[indexesByColumn.get(column) ?? -1] ?? '',
    getOtherCells: (row, usedColumns) =>
      row.flatMap((cell, index): ExtraField[] => {
        const column = columns[index];
        const isUsed = indexesByColumn.get(column) === index && usedColumns.includes(column);
        return cell && !isUsed ? [[noteLabels[index] || `Column ${index + 1}`, cell]] : [];
      }),
  };
}
