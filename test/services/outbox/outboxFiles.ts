import type { TestApp } from '../../support/testApp';

export const ENTRY_TIME = {
  createdAt: '2027-01-07T23:30:00.000Z',
  timeZone: 'America/New_York',
  utcOffsetMin: -300,
};

export function formatEntry(id: string, fields = {}) {
  const defaults = { version: 1, time: ENTRY_TIME, source: 'widget', hint: 'none', kind: 'text' };
  return JSON.stringify({ ...defaults, id, text: `text of ${id}`, ...fields });
}

export function writeEntry(app: TestApp, id: string, fields = {}) {
  return app.platform.files.writeText(`outbox/${id}.json`, formatEntry(id, fields));
}

export async function writeVoiceEntry(app: TestApp, id: string, durationMs: number) {
  const audioPath = `${id}.m4a`;
  await app.platform.files.writeText(`audio/${audioPath}`, 'audio');
  await writeEntry(app, id, {
    kind: 'voice',
    source: 'tile',
    audioPath,
    durationMs,
    audioLevels: [0.5],
  });
}
