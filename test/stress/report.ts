import { OPERATION_NAMES, WRITE_KINDS, type WriteKind } from './protocol';
import type { TrialResult } from './runStress';

const COLUMN_WIDTH = 11;

function formatRow([label, ...cells]: (string | number)[]) {
  const formattedCells = cells.map((cell) => String(cell).padStart(COLUMN_WIDTH));
  return String(label).padEnd(COLUMN_WIDTH) + formattedCells.join('');
}

function countInterruptedWrites(kills: TrialResult[], kind: WriteKind | null) {
  return kills.filter((kill) => kill.interruptedWrite === kind).length;
}

/** The distribution of the kills. The last line is "N kills, N lost". */
export function formatReport(results: TrialResult[]) {
  const allKills = results.filter((result) => result.fault === 'kill');
  const countedKills = allKills.filter((kill) => kill.operation !== null);
  const rows = OPERATION_NAMES.map((operation) => {
    const kills = countedKills.filter((kill) => kill.operation === operation);
    const writeCounts = [...WRITE_KINDS, null].map((kind) => countInterruptedWrites(kills, kind));
    return formatRow([operation, kills.length, ...writeCounts]);
  });
  return [
    'Kills by operation, and by the write that they interrupted:',
    formatRow(['operation', 'kills', ...WRITE_KINDS, 'no write']),
    ...rows,
    `${allKills.length - countedKills.length} further kills arrived between operations and were checked too`,
    `${results.length - allKills.length} full disks`,
    `${countedKills.length} kills, ${results.flatMap((result) => result.problems).length} lost`,
  ].join('\n');
}
