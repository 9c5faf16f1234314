import { describe, expect, test } from 'vitest';

import { editItem, listSplitWords } from '@/services/sorting/proposalEditing';
import { buildSortAnswer } from '@/test/support/fakeAiClient';
import { RAMBLE } from '@/test/support/sampleText';
import { createTestApp } from '@/test/support/testApp';
import type { Proposal, ProposedItem } from '@/types/sorting';

import { captureAndSort, createAutoSortApp, deferAnswers, loadReview } from './support';

async function openReview(text: string) {
  const app = await createTestApp();
  return { app, review: app.services.review, ...(await captureAndSort(app, text)) };
}

function editFirstItem(proposal: Proposal, patch: Partial<ProposedItem>): Proposal {
  const [firstItem, ...otherItems] = proposal.items;
  return { ...proposal, items: [editItem(firstItem!, patch), ...otherItems], isEdited: true };
}

function findWordIndex(item: ProposedItem, text: string) {
  return listSplitWords(item).find((word) => word.text === text)!.startIndex;
}

describe('loadReview', () => {
  test('gives the offline suggestions with AI off', async () => {
    const { proposal } = await openReview(RAMBLE);
    expect(proposal.origin).toBe('suggestion');
    expect(proposal.items.map((item) => item.type)).toEqual(['task', 'task', 'memory']);
  });

  test('gives one item for a voice note without words', async () => {
    const app = await createTestApp();
    const { proposal } = await loadReview(app, (await app.addVoiceCapture()).id);
    expect(proposal.items).toMatchObject([{ type: 'memory', title: 'Voice note, 0:42' }]);
  });

  test('gives null for a sorted capture', async () => {
    const { review, capture, proposal } = await openReview('buy milk');
    await review.confirmProposal(capture.id, proposal);
    expect(await review.loadReview(capture.id)).toBeNull();
  });
});

describe('edits', () => {
  test('survive a restart', async () => {
    const { app, review, capture, proposal } = await openReview(RAMBLE);
    const editedProposal = editFirstItem(proposal, { title: 'Ring the vet' });
    await review.saveProposal(capture.id, editedProposal);
    await app.restartApp();
    expect((await loadReview(app, capture.id)).proposal).toEqual(editedProposal);
  });

  test('are not overwritten by an answer that arrives later', async () => {
    const app = await createAutoSortApp();
    const answers = deferAnswers(app);
    const capture = await app.addTextCapture('buy milk');
    const request = await answers.waitForRequest();
    const { proposal } = await loadReview(app, capture.id);
    await app.services.review.saveProposal(capture.id, editFirstItem(proposal, { title: 'Mine' }));
    request.resolve(buildSortAnswer());
    await app.services.processPendingWork();
    expect((await loadReview(app, capture.id)).proposal.items).toMatchObject([{ title: 'Mine' }]);
  });

  test('are what a bulk Accept creates', async () => {
    const { app, review, capture, proposal } = await openReview('buy milk');
    await review.saveProposal(capture.id, editFirstItem(proposal, { title: 'Oat milk' }));
    const { result } = await app.services.suggestions.acceptSuggestions([capture.id]);
    expect(result).toMatchObject([{ title: 'Oat milk' }]);
  });

  test('survive Make Task and its Undo', async () => {
    const { app, review, capture, proposal } = await openReview('buy milk');
    const editedProposal = editFirstItem(proposal, { title: 'Oat milk' });
    await review.saveProposal(capture.id, editedProposal);
    const conversion = await app.services.suggestions.convertCapturesToType([capture.id], 'task');
    await conversion.undo();
    expect((await loadReview(app, capture.id)).proposal).toEqual(editedProposal);
  });

  test("of the capture's own text invalidate its proposal", async () => {
    const app = await createAutoSortApp();
    const { capture } = await captureAndSort(app, 'buy milk');
    await app.services.captures.editCaptureText(capture.id, 'buy bread');
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('idle');
  });
});

describe('confirmProposal', () => {
  test('creates every item and marks the capture sorted', async () => {
    const { app, review, capture, proposal } = await openReview(RAMBLE);
    const { result } = await review.confirmProposal(capture.id, proposal);
    expect(result.map((item) => item.type)).toEqual(['task', 'task', 'memory']);
    expect(await app.services.captures.getCapture(capture.id)).toMatchObject({
      state: 'sorted',
      resultId: result[0]!.id,
    });
  });

  test('keeps the edited notes, tags, reminder and repeat', async () => {
    const { review, capture, proposal } = await openReview('buy milk');
    const fields = {
      tags: ['shop'],
      dueAt: '2027-01-11',
      reminderOffsetMin: 60,
      repeatRule: 'FREQ=WEEKLY',
      repeatStart: '2027-01-11',
    };
    const editedProposal = editFirstItem(proposal, { ...fields, body: 'Oat' });
    const { result } = await review.confirmProposal(capture.id, editedProposal);
    expect(result).toMatchObject([{ ...fields, notes: 'Oat' }]);
  });

  test('creates the items once for concurrent calls', async () => {
    const { review, capture, proposal } = await openReview('buy milk');
    const confirmations = await Promise.all(
      Array.from({ length: 5 }, () => review.confirmProposal(capture.id, proposal)),
    );
    expect(confirmations.flatMap((confirmation) => confirmation.result)).toHaveLength(1);
  });

  test('changes nothing when one title is blank', async () => {
    const { app, review, capture, proposal } = await openReview(RAMBLE);
    const invalidProposal = editFirstItem(proposal, { title: ' ' });
    await expect(review.confirmProposal(capture.id, invalidProposal)).rejects.toThrow(
      'title is empty',
    );
    expect(await app.services.captures.getCapture(capture.id)).toEqual(capture);
  });

  test('can be undone, which brings back the edited proposal', async () => {
    const { app, review, capture, proposal } = await openReview('buy milk');
    const editedProposal = editFirstItem(proposal, { title: 'Oat milk' });
    const confirmation = await review.confirmProposal(capture.id, editedProposal);
    await confirmation.undo();
    expect(await loadReview(app, capture.id)).toEqual({ capture, proposal: editedProposal });
  });
});

describe('discardProposal', () => {
  test('leaves the capture in the Inbox without a proposal', async () => {
    const app = await createAutoSortApp();
    const { capture } = await captureAndSort(app, 'buy milk');
    await app.services.review.discardProposal(capture.id);
    await app.services.processPendingWork();
    expect((await app.services.captures.listInbox()).items).toEqual([capture]);
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('idle');
  });

  test('can be undone', async () => {
    const app = await createAutoSortApp();
    const { capture, proposal } = await captureAndSort(app, 'buy milk');
    const discard = await app.services.review.discardProposal(capture.id);
    await discard.undo();
    expect((await loadReview(app, capture.id)).proposal).toEqual(proposal);
  });
});

describe('mergeItems', () => {
  test('keeps the words of both items and the first date', async () => {
    const { review, capture, proposal } = await openReview(RAMBLE);
    const [first, second] = proposal.items;
    const mergedItem = await review.mergeItems(capture, first!, second!);
    expect(`${mergedItem.title} ${mergedItem.body}`).toMatch(/vet.*bin bags/is);
    expect(mergedItem.dueAt).toBe(first!.dueAt);
  });

  test("keeps the user's edits and the tags of both items", async () => {
    const { review, capture, proposal } = await openReview(RAMBLE);
    const first = editItem(proposal.items[0]!, { title: 'Vet', body: 'Ask Jo', tags: ['cat'] });
    const second = editItem(proposal.items[1]!, { title: 'Bags', tags: ['shop'] });
    expect(await review.mergeItems(capture, first, second)).toMatchObject({
      title: 'Vet; Bags',
      body: 'Ask Jo',
      tags: ['cat', 'shop'],
    });
  });
});

describe('splitItem', () => {
  test('gives the date to the part that mentions it', async () => {
    const { review, capture, proposal } = await openReview('buy gin and tonic tomorrow');
    const item = proposal.items[0]!;
    expect(await review.splitItem(capture, item, findWordIndex(item, 'and'))).toMatchObject([
      { title: 'Buy gin', dueAt: null },
      { title: expect.stringMatching(/tonic/i), dueAt: '2027-01-09' },
    ]);
  });

  test("splits the user's edited text and keeps the chosen date", async () => {
    const { review, capture, proposal } = await openReview('buy milk');
    const item = editItem(proposal.items[0]!, { title: 'Buy bread call Sam', dueAt: '2027-02-01' });
    expect(await review.splitItem(capture, item, findWordIndex(item, 'call'))).toMatchObject([
      { title: 'Buy bread', dueAt: '2027-02-01' },
      { title: 'Call Sam', dueAt: null },
    ]);
  });
});
