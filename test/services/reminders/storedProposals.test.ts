import { describe, expect, test } from 'vitest';

import { findItemsByCaptureIds } from '@/services/items/itemRead.repository';
import { editItem } from '@/services/sorting/proposalEditing';

import { createReminderApp } from './reminderApp';

const TEXT = 'call the vet tomorrow at nine, oh also pay the rent tomorrow at nine';

describe.each([
  ["a notification's Done", (app) => app.pressAction('Call the vet', 'done')],
  ['completeDueTask', (app, captureId) => app.services.dueCaptures.completeDueTask(captureId)],
])('%s after unconfirmed edits in Sort Review', (_name, completeTask) => {
  /** Resolves to the items that were created from the capture. */
  async function completeAfterEdits(editItems) {
    const app = await createReminderApp();
    const { database, review } = app.services;
    const { id } = await app.addTextCapture(TEXT);
    const { proposal } = await review.loadReview(id);
    await review.saveProposal(id, { ...proposal, items: editItems(proposal.items) });
    await app.advanceTo('2027-01-09T09:00');
    await completeTask(app, id);
    return database.runRead((reader) => findItemsByCaptureIds(reader, [id]));
  }

  test('keeps the typed text', async () => {
    const items = await completeAfterEdits(([vet, rent]) => [
      editItem(vet, { title: 'Call Dr Okafor' }),
      editItem(rent, { body: 'Reference 88231' }),
    ]);
    expect(items).toMatchObject([
      { title: 'Call Dr Okafor', doneAt: expect.any(String) },
      { title: 'Pay the rent', notes: 'Reference 88231', doneAt: null },
    ]);
  });

  test('does not complete another task when the due one was dropped', async () => {
    expect(await completeAfterEdits(([, rent]) => [rent])).toMatchObject([
      { title: 'Call the vet', doneAt: expect.any(String) },
      { title: 'Pay the rent', doneAt: null },
    ]);
  });

  test('keeps the date that was chosen for another task', async () => {
    const items = await completeAfterEdits(([vet, rent]) => [
      vet,
      editItem(rent, { dueAt: '2027-02-01' }),
    ]);
    expect(items[1]).toMatchObject({ title: 'Pay the rent', dueAt: '2027-02-01' });
  });
});
