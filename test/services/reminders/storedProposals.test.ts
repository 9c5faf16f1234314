import { describe, expect, test } from 'vitest';

import { findItemsByCaptureIds } from '@/services/items/itemRead.repository';
import { upsertProposal } from '@/services/sorting/proposal.repository';
import { editItem } from '@/services/sorting/proposalEditing';

import { createReminderApp } from './reminderApp';

const TEXT = 'call the vet tomorrow at nine, oh also pay the rent tomorrow at nine';

describe.each([
  ["a notification's Done", (app, _captureId, title) => app.pressAction(title, 'done')],
  ['completeDueTask', (app, captureId) => app.services.dueCaptures.completeDueTask(captureId)],
])('%s with a stored proposal', (_name, completeTask) => {
  /** Resolves to the items that were created from the capture. */
  async function completeAfterEdits(editItems, dueTitle = 'Call the vet') {
    const app = await createReminderApp();
    const { database, review } = app.services;
    const { id } = await app.addTextCapture(TEXT);
    const { proposal } = await review.loadReview(id);
    await review.saveProposal(id, { ...proposal, items: editItems(proposal.items) });
    await app.advanceTo('2027-01-09T09:00');
    await completeTask(app, id, dueTitle);
    return database.runRead((reader) => findItemsByCaptureIds(reader, [id]));
  }

  test('keeps the typed text', async () => {
    const items = await completeAfterEdits(
      ([vet, rent]) => [
        editItem(vet, { title: 'Call Dr Okafor' }),
        editItem(rent, { body: 'Reference 88231' }),
      ],
      'Call Dr Okafor',
    );
    expect(items).toMatchObject([
      { title: 'Call Dr Okafor', doneAt: expect.any(String) },
      { title: 'Pay the rent', notes: 'Reference 88231', doneAt: null },
    ]);
  });

  test("does not complete another task when the AI's answer lacks the due one", async () => {
    const app = await createReminderApp();
    const { database, review } = app.services;
    const { id } = await app.addTextCapture(TEXT);
    const [, rent] = (await review.loadReview(id)).proposal.items;
    await database.runTransaction((writer) =>
      upsertProposal(writer, id, { origin: 'ai', items: [rent] }),
    );
    await app.advanceTo('2027-01-09T09:00');

    await completeTask(app, id, 'Call the vet');

    expect(await database.runRead((reader) => findItemsByCaptureIds(reader, [id]))).toMatchObject([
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
