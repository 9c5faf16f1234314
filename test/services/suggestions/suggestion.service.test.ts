import { describe, expect, test } from 'vitest';

import { DAY_MS } from '@/constants/time';
import { isDayFirstLocale } from '@/services/suggestions/textOrigin';
import { RAMBLE } from '@/test/support/sampleText';
import { createTestApp } from '@/test/support/testApp';

import { NOW } from './engineSupport';

async function createAppWithCapture(text: string, now = NOW) {
  const app = await createTestApp({ now, timeZone: 'Europe/London' });
  const capture = await app.addTextCapture(text);
  return { app, capture, suggestions: app.services.suggestions };
}

describe('suggestForText with a long text', () => {
  const text = 'call the vet tomorrow at nine\n'.repeat(20);

  async function suggestWithTimer(isForeground: boolean) {
    const app = await createTestApp({ now: NOW, timeZone: 'Europe/London' });
    // The first call also waits for the engine to load.
    await app.services.suggestions.suggestForText('milk');
    app.platform.lifecycle.setForeground(isForeground);
    let hasTimerFired = false;
    setTimeout(() => (hasTimerFired = true), 0);
    const suggestions = await app.services.suggestions.suggestForText(text);
    return { suggestions, hasTimerFired };
  }

  test('yields to the event loop in the foreground', async () => {
    expect((await suggestWithTimer(true)).hasTimerFired).toBe(true);
  });

  test('waits for no timer in the background', async () => {
    expect((await suggestWithTimer(false)).hasTimerFired).toBe(false);
  });

  test('gives the same suggestions in the foreground and in the background', async () => {
    const { suggestions } = await suggestWithTimer(true);
    expect(suggestions).toHaveLength(20);
    expect((await suggestWithTimer(false)).suggestions).toEqual(suggestions);
  });
});

describe('suggestForCapture', () => {
  test('reads dates against the time of the capture, however late it runs', async () => {
    const { app, capture, suggestions } = await createAppWithCapture('pay the bill tomorrow');
    app.platform.clock.advanceBy(10 * DAY_MS);
    expect(await suggestions.suggestForCapture(capture)).toMatchObject([{ dueAt: '2027-03-04' }]);
  });

  test("reads a time in the capture's zone, across that zone's change to DST", async () => {
    const { capture, suggestions } = await createAppWithCapture('call Jo tomorrow at 9am');
    const time = {
      createdAt: '2027-03-14T03:00:00.000Z',
      timeZone: 'America/New_York',
      utcOffsetMin: -300,
    };
    expect(await suggestions.suggestForCapture({ ...capture, ...time })).toMatchObject([
      { dueAt: '2027-03-14T13:00:00.000Z' },
    ]);
  });

  test("uses the capture's offset when its zone is unknown", async () => {
    const { capture, suggestions } = await createAppWithCapture('call Jo tomorrow at 9am');
    const zone = { timeZone: 'Unknown/Zone', utcOffsetMin: 120 };
    expect(await suggestions.suggestForCapture({ ...capture, ...zone })).toMatchObject([
      { dueAt: '2027-03-04T07:00:00.000Z' },
    ]);
  });

  test('counts a duration in elapsed time when the clocks change', async () => {
    const { capture, suggestions } = await createAppWithCapture(
      'pills in 3 hours',
      '2027-03-27T23:30',
    );
    expect(await suggestions.suggestForCapture(capture)).toMatchObject([
      { dueAt: '2027-03-28T02:30:00.000Z' },
    ]);
  });

  test('suggests nothing for a recording without a transcript', async () => {
    const app = await createTestApp();
    expect(await app.services.suggestions.suggestForCapture(await app.addVoiceCapture())).toEqual(
      [],
    );
  });
});

describe('day and month order', () => {
  test("follows the device's locale", async () => {
    const app = await createTestApp({ now: NOW });
    const locale = app.platform.device.getLocale();
    app.platform.device.getLocale = () => ({ ...locale, languageTag: 'en-US' });
    expect(await app.services.suggestions.suggestForText('pay by 4/5')).toMatchObject([
      { dueAt: '2027-04-05' },
    ]);
  });

  test.each([
    ['en-GB', true],
    ['de-DE', true],
    ['en-GB-u-ca-gregory', true],
    ['en-US', false],
    ['zh-Hans-CN', false],
  ])('for %s has the day first: %s', (languageTag, isDayFirst) => {
    expect(isDayFirstLocale(languageTag)).toBe(isDayFirst);
  });
});

describe('findDatedTasks', () => {
  test('returns only the clear, dated tasks of a ramble', async () => {
    const { capture, suggestions } = await createAppWithCapture(RAMBLE);
    expect(await suggestions.findDatedTasks(capture)).toMatchObject([{ title: 'Call the vet' }]);
  });
});

describe('acceptSuggestions', () => {
  test('turns a ramble into two tasks and a memory', async () => {
    const { capture, suggestions } = await createAppWithCapture(RAMBLE);
    expect((await suggestions.acceptSuggestions([capture.id])).result).toMatchObject([
      {
        type: 'task',
        title: 'Call the vet',
        dueAt: '2027-03-04T09:00:00.000Z',
        reminderOffsetMin: 0,
      },
      { type: 'task', title: 'Bin bags', dueAt: null },
      { type: 'memory', title: 'The gate code is 4417' },
    ]);
  });

  test('stores a repeating time as a local clock time with its start', async () => {
    const { capture, suggestions } = await createAppWithCapture('pills every day at 8am');
    expect((await suggestions.acceptSuggestions([capture.id])).result).toMatchObject([
      { dueAt: '2027-03-04T08:00', repeatStart: '2027-03-04T08:00', repeatRule: 'FREQ=DAILY' },
    ]);
  });

  test('leaves a capture without a suggestion in the Inbox', async () => {
    const { app, capture, suggestions } = await createAppWithCapture('buy milk');
    const unreadableCapture = await app.addTextCapture('明天去银行取钱');
    await suggestions.acceptSuggestions([capture.id, unreadableCapture.id]);
    expect((await app.services.captures.listInbox()).items).toEqual([unreadableCapture]);
  });

  test('returns a whole selection to the Inbox on Undo', async () => {
    const { app, capture, suggestions } = await createAppWithCapture(RAMBLE);
    const otherCapture = await app.addTextCapture('buy milk');
    const { undo } = await suggestions.acceptSuggestions([capture.id, otherCapture.id]);
    await undo();
    expect(await app.services.captures.countInbox()).toBe(2);
  });

  test('creates nothing on a second tap', async () => {
    const { capture, suggestions } = await createAppWithCapture(RAMBLE);
    await suggestions.acceptSuggestions([capture.id]);
    expect((await suggestions.acceptSuggestions([capture.id])).result).toEqual([]);
  });
});

describe('convertCapturesToType', () => {
  test('makes one task of a ramble, with the suggested date and every other word', async () => {
    const { capture, suggestions } = await createAppWithCapture(RAMBLE);
    expect((await suggestions.convertCapturesToType([capture.id], 'task')).result).toMatchObject([
      {
        title: 'Call the vet, oh also bin bags, and the gate code is 4417',
        dueAt: '2027-03-04T09:00:00.000Z',
      },
    ]);
  });

  test('keeps the date words in a memory', async () => {
    const { capture, suggestions } = await createAppWithCapture('call the vet tomorrow');
    expect((await suggestions.convertCapturesToType([capture.id], 'memory')).result).toMatchObject([
      { type: 'memory', title: 'Call the vet tomorrow' },
    ]);
  });

  test('leaves text that it cannot read untouched', async () => {
    const { capture, suggestions } = await createAppWithCapture('also er kommt um acht zur Arbeit');
    expect((await suggestions.convertCapturesToType([capture.id], 'task')).result).toMatchObject([
      { title: 'also er kommt um acht zur Arbeit' },
    ]);
  });
});

describe('rejectSuggestion', () => {
  async function createAppWithRejectedCapture() {
    const { app, capture, suggestions } = await createAppWithCapture('shred bills March 9');
    await suggestions.rejectSuggestion(capture.id);
    await app.restartApp();
    return { ...app.services, capture: (await app.services.captures.getCapture(capture.id))! };
  }

  test('lasts across a restart', async () => {
    const { capture, suggestions } = await createAppWithRejectedCapture();
    expect(await suggestions.suggestForCapture(capture)).toEqual([]);
  });

  test('leaves nothing to remind about', async () => {
    const { capture, suggestions } = await createAppWithRejectedCapture();
    expect(await suggestions.findDatedTasks(capture)).toEqual([]);
  });

  test('makes Make Task keep all words and set no date', async () => {
    const { capture, suggestions } = await createAppWithRejectedCapture();
    expect((await suggestions.convertCapturesToType([capture.id], 'task')).result).toMatchObject([
      { title: 'shred bills March 9', dueAt: null },
    ]);
  });
});
