import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';

import { LIMITS } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';
import { AiRequestError } from '@/services/ai/aiErrors';
import { buildSortAnswer } from '@/test/support/fakeAiClient';
import { OFFLINE, WIFI } from '@/test/support/fakeSystem';
import { RAMBLE } from '@/test/support/sampleText';

import { captureAndSort, createAutoSortApp, loadReview } from './support';

async function createAppWithAnswer(answer: string) {
  const app = await createAutoSortApp({ now: '2027-01-08T23:50', timeZone: 'America/New_York' });
  app.platform.aiClient.getAnswer = async () => answer;
  return app;
}

describe('dates', () => {
  test('"tomorrow" captured offline at 23:50 and sorted two days later is the day after the capture', async () => {
    const app = await createAutoSortApp({ now: '2027-01-08T23:50', timeZone: 'America/New_York' });
    const { aiClient, clock, network } = app.platform;
    aiClient.getAnswer = async () => {
      const [localDate] = aiClient.sortCalls[0]!.nowISO.split('T');
      return buildSortAnswer({ dueAt: dayjs(localDate).add(1, 'day').format('YYYY-MM-DD') });
    };
    network.setState(OFFLINE);
    const { capture } = await captureAndSort(app, 'pay internet bill tomorrow');

    clock.advanceBy(2 * DAY_MS);
    network.setState(WIFI);
    await app.services.processPendingWork();

    const { proposal } = await loadReview(app, capture.id);
    expect(proposal).toMatchObject({ origin: 'ai', items: [{ dueAt: '2027-01-09' }] });
  });

  test("a local time is read in the capture's zone after the phone has moved", async () => {
    const app = await createAppWithAnswer(buildSortAnswer({ dueAt: '2027-07-01T09:00' }));
    app.platform.network.setState(OFFLINE);
    const { capture } = await captureAndSort(app, 'dentist');
    app.platform.clock.setTimeZone('Asia/Tokyo');
    app.platform.network.setState(WIFI);
    await app.services.processPendingWork();

    const { proposal } = await loadReview(app, capture.id);
    expect(proposal.items).toMatchObject([{ dueAt: '2027-07-01T13:00:00.000Z' }]);
  });

  test.each([
    ['2027-01-09', '2027-01-09'],
    ['2027-01-09T09:00', '2027-01-09T14:00:00.000Z'],
    ['2027-01-09 09:00:00', '2027-01-09T14:00:00.000Z'],
    ['2027-01-09T09:00:00.000Z', '2027-01-09T09:00:00.000Z'],
    ['2027-01-09T09:00:00+05:30', '2027-01-09T03:30:00.000Z'],
  ])('%s is stored as %s', async (dueAt, expectedDueAt) => {
    const app = await createAppWithAnswer(buildSortAnswer({ dueAt }));
    const { proposal } = await captureAndSort(app, 'dentist');
    expect(proposal.items).toMatchObject([{ dueAt: expectedDueAt, reminderOffsetMin: 0 }]);
  });
});

describe('the fallback', () => {
  test.each(['tomorrow', '2027-02-30', '2027-01-09T25:00', '0001-01-01', '09/01/2027'])(
    'replaces an answer with the bad date %s',
    async (dueAt) => {
      const app = await createAppWithAnswer(buildSortAnswer({ dueAt }));
      const { proposal } = await captureAndSort(app, 'dentist');
      expect(proposal.items).toMatchObject([{ type: 'memory', title: 'dentist', dueAt: null }]);
    },
  );

  test('has the first 60 characters as its title and the whole text as its body', async () => {
    const app = await createAppWithAnswer('not JSON');
    const { proposal } = await captureAndSort(app, RAMBLE);
    expect(proposal.items).toMatchObject([
      { type: 'memory', title: RAMBLE.slice(0, 60), body: RAMBLE },
    ]);
  });

  test('cuts its title between graphemes', async () => {
    const app = await createAppWithAnswer('not JSON');
    const { proposal } = await captureAndSort(app, `${'a'.repeat(58)}👩‍👩‍👧`);
    expect(proposal.items[0]!.title).toBe('a'.repeat(58));
  });
});

describe('the Task hint', () => {
  test.each([
    ['a memory answer', buildSortAnswer({ type: 'memory' })],
    ['the fallback', 'not JSON'],
  ])('preselects Task over %s', async (_name, answer) => {
    const app = await createAppWithAnswer(answer);
    const { captures } = await app.services.intake.saveCapture({
      kind: 'text',
      source: 'notification',
      hint: 'task',
      text: 'dentist',
    });
    await app.services.processPendingWork();
    const { proposal } = await loadReview(app, captures[0]!.id);
    expect(proposal.items).toMatchObject([{ type: 'task' }]);
  });
});

describe('limits', () => {
  test('an overlong title is shortened and kept whole in the body', async () => {
    const title = 'word '.repeat(60).trim();
    const app = await createAppWithAnswer(buildSortAnswer({ title }));
    const [item] = (await captureAndSort(app, 'dentist')).proposal.items;
    expect(item!.title.length).toBeLessThanOrEqual(LIMITS.maxTitleLength);
    expect(item!.body).toBe(title);
  });

  test('blank, repeated and overlong tags are dropped', async () => {
    const tags = ['#health', 'Health', ' ', 'x'.repeat(LIMITS.maxTagLength + 1)];
    const app = await createAppWithAnswer(buildSortAnswer({ tags }));
    expect((await captureAndSort(app, 'dentist')).proposal.items[0]!.tags).toEqual(['health']);
  });
});

describe('with the offline engine', () => {
  test('each segment of a ramble goes to the Sorter', async () => {
    const app = await createAutoSortApp();
    app.platform.aiClient.getAnswer = async (text) => buildSortAnswer({ title: `AI: ${text}` });
    const { proposal } = await captureAndSort(app, RAMBLE);
    expect(proposal.items.map((item) => item.title)).toEqual([
      expect.stringMatching(/^AI: call the vet/),
      expect.stringMatching(/^AI: .*bin bags/),
      expect.stringMatching(/^AI: .*4417/),
    ]);
  });

  test('Retry sends only the segments that have no answer', async () => {
    const app = await createAutoSortApp();
    const { aiClient } = app.platform;
    aiClient.getAnswer = async () => {
      if (aiClient.sortCalls.length === 3) throw new AiRequestError('serverError');
      return buildSortAnswer();
    };
    const { capture } = await captureAndSort(app, RAMBLE);
    await app.services.sorting.requestSort([capture.id]);
    await app.services.processPendingWork();
    expect(aiClient.sortCalls.slice(3)).toMatchObject([{ text: expect.stringContaining('4417') }]);
  });

  test('a repeat is kept although the Sorter cannot return one', async () => {
    const app = await createAutoSortApp();
    const { proposal } = await captureAndSort(app, 'water the plants every monday');
    expect(proposal.items).toMatchObject([
      { title: 'AI title', repeatRule: 'FREQ=WEEKLY;BYDAY=MO', dueAt: '2027-01-11' },
    ]);
  });
});
