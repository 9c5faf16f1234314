import { describe, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { getSwipeChoice } from '@/services/triage/swipeChoice';
import { selectRoundIds } from '@/services/triage/triageRules';
import { createTestApp } from '@/test/support/testApp';

async function createAppWithCaptures(texts) {
  const app = await createTestApp();
  const captures = [];
  for (const text of texts) {
    captures.push(await app.addTextCapture(text));
    app.platform.clock.advanceBy(MINUTE_MS);
  }
  return { app, captures };
}

async function loadRoundTexts(app, excludedIds = []) {
  return (await app.services.triage.loadRound(excludedIds)).map((capture) => capture.text);
}

describe('a round', () => {
  test('holds the five captures that have waited longest', async () => {
    const { app } = await createAppWithCaptures([...'abcdefg']);
    expect(await loadRoundTexts(app)).toEqual([...'abcde']);
  });

  test('is filled past the excluded captures', async () => {
    const { app, captures } = await createAppWithCaptures([...'abcdefg']);
    expect(await loadRoundTexts(app, [captures[0].id, captures[1].id])).toEqual([...'cdefg']);
  });

  test('omits a deferred capture that has left the Inbox', async () => {
    const { app, captures } = await createAppWithCaptures([...'ab']);
    await app.services.triage.deferCapture(captures[0].id);
    await app.services.trash.moveToTrash([captures[0].id]);
    expect(await loadRoundTexts(app)).toEqual(['b']);
  });

  test('shows each of 60 always-deferred captures at least monthly over 90 days', () => {
    const getTimestamp = (day) => new Date(day * DAY_MS).toISOString();
    const candidates = Array.from({ length: 60 }, (_, index) => ({
      id: `initial-${index}`,
      waitingSince: getTimestamp(0),
    }));
    for (let day = 1; day <= 90; day += 1) {
      candidates.push({ id: `daily-${day}`, waitingSince: getTimestamp(day) });
      for (const id of selectRoundIds(candidates, [])) {
        candidates.find((candidate) => candidate.id === id).waitingSince = getTimestamp(day);
      }
      expect(
        candidates.filter(({ waitingSince }) => waitingSince < getTimestamp(day - 30)),
      ).toEqual([]);
    }
  });
});

describe('Later', () => {
  test('moves the capture to the end of the queue, also after a restart', async () => {
    const { app, captures } = await createAppWithCaptures([...'abc']);
    await app.services.triage.deferCapture(captures[0].id);
    await app.restartApp();
    expect(await loadRoundTexts(app)).toEqual([...'bca']);
  });

  test('is reverted by undo', async () => {
    const { app, captures } = await createAppWithCaptures([...'abc']);
    await (await app.services.triage.deferCapture(captures[0].id)).undo();
    expect(await loadRoundTexts(app)).toEqual([...'abc']);
  });

  test('does not block purging the capture', async () => {
    const { app, captures } = await createAppWithCaptures(['a']);
    await app.services.triage.deferCapture(captures[0].id);
    await app.services.trash.moveToTrash([captures[0].id]);
    await app.services.trash.emptyTrash();
    expect(await app.services.captures.getCapture(captures[0].id)).toBeNull();
  });
});

test.each([
  [120, 30, 'task'],
  [-120, 30, 'memory'],
  [30, -120, 'later'],
  [30, 120, 'trash'],
  [60, 60, null],
])('a swipe by (%d, %d) chooses %s', (translationX, translationY, expected) => {
  expect(getSwipeChoice(translationX, translationY)).toBe(expected);
});
