import { join } from 'node:path';

import { OUTBOX_DIRECTORY, OUTBOX_ENTRY_EXTENSION } from '@/modules/ohalso/constants';
import { MIGRATIONS, SCHEMA_VERSION } from '@/services/database/migrations';
import { SEARCH_MIGRATION } from '@/services/database/migrations/search.migration';
import { formatEntry } from '@/test/services/outbox/outboxFiles';
import { confirmRestore, createPickedFile } from '@/test/support/backupActions';

import { buildCaptureFields, CONTENT_KINDS, hasContentKind } from './captureContent';
import type { ChildSession } from './childSession';
import {
  addCapture,
  assignStatus,
  convertToTaskAndMemory,
  generateCaptureId,
  listIdsWithStatus,
  writeRecording,
} from './preparations';
import { ABSENT_STATUS, formatSortedStatus, type OperationName, SETTING_KEY } from './protocol';
import { downgradeSchema } from './schemaDowngrade';
import { writeAtomically } from './stressPlatform';

/** No item can be saved without the search index. */
const OLDEST_VERSION_WITH_ITEMS = MIGRATIONS.indexOf(SEARCH_MIGRATION) + 1;

async function migrateLibrary(session: ChildSession) {
  if (session.isFirstLaunch) await session.runOperation({}, session.openServices);

  const { backup, database } = await session.openServices();
  // An older schema cannot record which audio files belong to a safety copy.
  await backup.deleteSafetyCopies();
  const version = session.random.drawInteger(OLDEST_VERSION_WITH_ITEMS, SCHEMA_VERSION - 1);
  await database.runTransaction((writer) => downgradeSchema(writer, version), { isSilent: true });
  await session.closeServices();
  await session.runOperation({}, session.openServices);
}

async function saveCapture(session: ChildSession) {
  const { drafts, intake } = await session.openServices();
  const id = generateCaptureId(session, CONTENT_KINDS);
  const input = { ...buildCaptureFields(id), source: 'app' as const };
  if (input.kind === 'voice') {
    await writeRecording(session, id);
  } else if (session.random.drawBoolean(0.5)) {
    await session.runOperation({ [id]: 'inbox' }, () => drafts.saveDraft(input));
  }
  await session.runOperation({ [id]: 'inbox' }, () => intake.saveCapture(input));
}

async function drainOutbox(session: ChildSession) {
  const { outbox } = await session.openServices();
  const entryCount = session.random.drawInteger(1, 12);
  for (let index = 0; index < entryCount; index++) {
    const id = generateCaptureId(session, CONTENT_KINDS);
    if (hasContentKind(id, 'voice')) await writeRecording(session, id);
    const filePath = `${OUTBOX_DIRECTORY}/${id}${OUTBOX_ENTRY_EXTENSION}`;
    await session.runPreparation({ [id]: 'inbox' }, () =>
      writeAtomically(session.platform.files, filePath, formatEntry(id, buildCaptureFields(id))),
    );
  }
  await session.runOperation({}, outbox.processPendingWork);
}

async function sortWithAi(session: ChildSession) {
  const { processPendingWork, review, settings, sorting } = await session.openServices();
  await settings.updateSettings({ aiEnabled: true });
  const id = await addCapture(session, ['text']);
  await session.runOperation({}, async () => {
    await sorting.requestSort([id]);
    await processPendingWork();
  });
  const { proposal } = (await review.loadReview(id))!;
  await session.runOperation({ [id]: formatSortedStatus(proposal.items.length) }, () =>
    review.confirmProposal(id, proposal),
  );
}

async function sortManually(session: ChildSession) {
  const services = await session.openServices();
  const id = await addCapture(session);
  await session.runOperation({ [id]: formatSortedStatus(2) }, () =>
    convertToTaskAndMemory(services, id),
  );
}

function sortCapture(session: ChildSession) {
  return session.random.drawBoolean(0.5) ? sortWithAi(session) : sortManually(session);
}

/** Moves a new capture, or the items made from it, to Trash. */
async function addToTrash(session: ChildSession) {
  const services = await session.openServices();
  const id = await addCapture(session);
  const items = session.random.drawBoolean(0.5)
    ? await session.runPreparation({ [id]: formatSortedStatus(2) }, () =>
        convertToTaskAndMemory(services, id),
      )
    : [{ id }];
  await session.runPreparation({ [id]: 'trashed' }, () =>
    services.trash.moveToTrash(items.map((item) => item.id)),
  );
}

function getPurgeChanges(session: ChildSession) {
  return assignStatus(listIdsWithStatus(session, 'trashed'), ABSENT_STATUS);
}

async function purgeTrash(session: ChildSession) {
  const { runPeriodicTask, trash } = await session.openServices();
  const captureCount = session.random.drawInteger(1, 8);
  for (let index = 0; index < captureCount; index++) await addToTrash(session);
  await session.runOperation(getPurgeChanges(session), trash.emptyTrash);
  // The periodic task compacts the search index and vacuums the database.
  session.platform.lifecycle.setForeground(false);
  await session.runOperation({}, runPeriodicTask);
}

/** Saves a capture while the second connection takes the snapshot. */
async function backUpWhileSaving(session: ChildSession) {
  const { backup, intake } = await session.openServices();
  const { databaseDriver } = session.platform;
  const { openSecondaryConnection } = databaseDriver;
  await addCapture(session, ['voice']);
  const id = generateCaptureId(session, ['text']);
  databaseDriver.openSecondaryConnection = async () => {
    databaseDriver.openSecondaryConnection = openSecondaryConnection;
    const connection = await openSecondaryConnection();
    return {
      ...connection,
      async copyToFile(filePath) {
        await Promise.all([
          intake.saveCapture({ ...buildCaptureFields(id), source: 'app' }),
          connection.copyToFile(filePath),
        ]);
      },
    };
  };
  await session.runOperation({ [id]: 'inbox' }, backup.saveBackupFile);
}

function changeSetting(session: ChildSession) {
  const value = session.random.drawInteger(1, 10_000);
  return session.runPreparation({ [SETTING_KEY]: String(value) }, async () => {
    const { settings } = await session.openServices();
    await settings.updateSettings({ [SETTING_KEY]: value });
  });
}

async function restoreBackup(session: ChildSession) {
  const { platform, rootDirectory, state } = session;
  const { backup, trash } = await session.openServices();
  await addToTrash(session);
  await addToTrash(session);
  await backup.saveBackupFile();
  const archivedState = { ...state };
  const archivePath = join(rootDirectory, platform.sharing.sharedFiles.at(-1)!.filePath);

  // The archive and the library now each get captures and audio that the other lacks.
  await session.runPreparation(getPurgeChanges(session), trash.emptyTrash);
  await addCapture(session, ['voice']);
  await addCapture(session, ['text']);
  await changeSetting(session);
  const replacedState = { ...state };

  const changes = { ...assignStatus(Object.keys(state), ABSENT_STATUS), ...archivedState };
  await session.runOperation(changes, () =>
    confirmRestore(backup, backup.restoreFromFile(createPickedFile(archivePath, rootDirectory))),
  );
  if (session.random.drawBoolean(0.5))
    await session.runOperation(replacedState, backup.undoRestore);
}

interface Workload {
  runIteration(session: ChildSession): Promise<void>;
  /** About the number of writes in one or two iterations, so that a fault can start at any. */
  writeCount: number;
}

export const WORKLOADS: Record<OperationName, Workload> = {
  migration: { runIteration: migrateLibrary, writeCount: 12 },
  save: { runIteration: saveCapture, writeCount: 40 },
  outbox: { runIteration: drainOutbox, writeCount: 40 },
  sort: { runIteration: sortCapture, writeCount: 60 },
  purge: { runIteration: purgeTrash, writeCount: 70 },
  backup: { runIteration: backUpWhileSaving, writeCount: 80 },
  restore: { runIteration: restoreBackup, writeCount: 180 },
};
