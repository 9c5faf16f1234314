import { cpSync, mkdtempSync, rmSync } from 'node:fs';

import { selectItemAudio } from '@/services/audio/audioHolds.repository';
import { findContentProblem } from '@/services/backup/format/databaseChecks';
import { createServices, type Services } from '@/services/createServices';
import { listAudioFiles } from '@/test/support/libraryState';

import type { ChildResult } from './childProcess';
import { ABSENT_STATUS, type LibraryState, SETTING_KEY } from './protocol';
import { readStoredState } from './storedState';
import { createStressPlatform } from './stressPlatform';

type Expectation = Pick<ChildResult, 'acknowledgedState' | 'openTransition'>;

function listDifferences(expected: LibraryState, actual: LibraryState) {
  return Object.keys({ ...expected, ...actual }).flatMap((key) => {
    const expectedStatus = expected[key] ?? ABSENT_STATUS;
    const actualStatus = actual[key] ?? ABSENT_STATUS;
    if (expectedStatus === actualStatus) return [];
    return `${key}: expected ${expectedStatus}, found ${actualStatus}`;
  });
}

/** The interrupted transition may be applied completely or not at all. */
function compareStates({ acknowledgedState, openTransition }: Expectation, actual: LibraryState) {
  // A new library has no acknowledged value for the setting yet.
  const before = { [SETTING_KEY]: actual[SETTING_KEY]!, ...acknowledgedState };
  const ifRolledBack = listDifferences(before, actual);
  const ifCommitted = listDifferences({ ...before, ...openTransition?.changes }, actual);
  return ifCommitted.length < ifRolledBack.length ? ifCommitted : ifRolledBack;
}

async function checkStorage(services: Services) {
  const audioFiles = await listAudioFiles({ services });
  return services.database.runRead(async (reader) => {
    const contentProblem = await findContentProblem(reader);
    const violations = await reader.queryRows<{ table: string }>('PRAGMA foreign_key_check');
    const holds = await reader.queryRows<{ audio_path: string }>(
      'SELECT audio_path FROM audio_holds WHERE holder IN (SELECT id FROM safety_copies)',
    );
    const usedFiles = [...(await selectItemAudio(reader)), ...holds.map((row) => row.audio_path)];
    return [
      ...(contentProblem ? [contentProblem] : []),
      ...violations.map(({ table }) => `${table}: foreign key violation`),
      ...audioFiles.filter((name) => !usedFiles.includes(name)).map((name) => `${name}: unused`),
      ...holds
        .filter((row) => !audioFiles.includes(row.audio_path))
        .map((row) => `${row.audio_path}: missing from a safety copy`),
    ];
  });
}

async function startAppAndCheck(rootDirectory: string, expectation: Expectation) {
  const services = await createServices(createStressPlatform(rootDirectory));
  try {
    await services.processPendingWork();
    const state = await readStoredState(services);
    const problems = [...compareStates(expectation, state), ...(await checkStorage(services))];
    return { state, problems };
  } finally {
    await services.dispose();
  }
}

/**
 * Compares the files that the child left with its journal. It opens a copy, because the SQLite
 * binding keeps a closed database locked until its statements are garbage-collected.
 */
export async function checkLibrary(rootDirectory: string, expectation: Expectation) {
  const copyDirectory = mkdtempSync(`${rootDirectory}-copy-`);
  try {
    cpSync(rootDirectory, copyDirectory, { recursive: true });
    return await startAppAndCheck(copyDirectory, expectation);
  } finally {
    rmSync(copyDirectory, { recursive: true, force: true });
  }
}
