import type { Locator } from '@playwright/test';

import { getButton, waitForDoubleTapGuard } from './support/controls';
import { expect, test } from './support/fixtures';
import { getInboxRow } from './support/inboxPage';

const TEXTS = [
  'buy milk',
  'the gate code is 4417',
  'learn the cello',
  'old idea',
  'post the form',
  'water the plants',
];

const getCard = (phone: Locator) => phone.getByRole('group', { name: 'Original capture' });

async function swipeCard(phone: Locator, text: string, deltaX: number, deltaY: number) {
  const { mouse } = phone.page();
  await expect(getCard(phone)).toContainText(text);
  await waitForDoubleTapGuard(phone);
  const { x, y, width, height } = await getCard(phone).boundingBox();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 12 });
  await mouse.up();
}

async function chooseForCard(phone: Locator, text: string, choice: string) {
  await expect(getCard(phone)).toContainText(text);
  await getButton(phone, choice).click();
}

const countItems = async ({ captures, memories, tasks, trash }) => ({
  inbox: await captures.countInbox(),
  tasks: (await tasks.countSections()).noDate,
  memories: (await memories.listMemories(null)).items.length,
  trash: await trash.countTrash(),
});

test.beforeEach(async ({ app, phone }) => {
  await app.launchApp();
  for (const text of TEXTS) await app.addTextCapture(text);
  await getButton(phone, 'Sort one at a time').click();
});

test('a round of five ends at a place to stop, and the next round skips Later', async ({
  phone,
}) => {
  await expect(phone.getByText('1 of 5')).toBeVisible();
  for (const [index, choice] of ['Task', 'Memory', 'Later', 'Trash', 'Accept'].entries()) {
    await chooseForCard(phone, TEXTS[index], choice);
  }
  await expect(phone.getByText('Round done')).toBeVisible();

  await getButton(phone, 'Sort 1 more').click();
  await chooseForCard(phone, 'water the plants', 'Task');
  await getButton(phone, 'Done for now').click();

  await expect(getInboxRow(phone, /./)).toHaveText([/learn the cello/]);
});

test('each swipe direction makes its choice', async ({ app, phone }) => {
  await swipeCard(phone, TEXTS[0], 170, 0);
  await swipeCard(phone, TEXTS[1], -170, 0);
  await swipeCard(phone, TEXTS[2], 0, -170);
  await swipeCard(phone, TEXTS[3], 0, 170);

  await expect(phone.getByText('5 of 5')).toBeVisible();
  expect(await app.runWithServices(countItems)).toEqual({
    inbox: 3,
    tasks: 1,
    memories: 1,
    trash: 1,
  });
});

test('Undo steps back through the round', async ({ app, phone }) => {
  await chooseForCard(phone, TEXTS[0], 'Task');
  await chooseForCard(phone, TEXTS[1], 'Trash');
  await chooseForCard(phone, TEXTS[2], 'Undo');
  await chooseForCard(phone, TEXTS[1], 'Undo');

  await expect(getCard(phone)).toContainText(TEXTS[0]);
  expect(await app.runWithServices(countItems)).toEqual({
    inbox: 6,
    tasks: 0,
    memories: 0,
    trash: 0,
  });
});
