import { getAudioFilePath } from '@/services/audio/audioFiles';
import { buildVerbatimInput } from '@/services/captures/captureConversion';
import type { Services } from '@/services/createServices';

import {
  buildAudioContent,
  buildCaptureFields,
  type ContentKind,
  getAudioPath,
  hasContentKind,
} from './captureContent';
import type { ChildSession } from './childSession';
import type { LibraryState } from './protocol';
import { writeAtomically } from './stressPlatform';

export function assignStatus(ids: string[], status: string): LibraryState {
  return Object.fromEntries(ids.map((id) => [id, status]));
}

export function listIdsWithStatus({ state }: ChildSession, status: string) {
  return Object.keys(state).filter((id) => state[id] === status);
}

export function generateCaptureId({ random }: ChildSession, kinds: readonly ContentKind[]) {
  return `${random.drawElement(kinds)}${random.drawUuid().slice(-12)}`;
}

/** A finished recording counts as acknowledged, because the app adopts a file that has no row. */
export function writeRecording(session: ChildSession, id: string) {
  const filePath = getAudioFilePath(getAudioPath(id));
  return session.runPreparation({ [id]: 'inbox' }, () =>
    writeAtomically(session.platform.files, filePath, buildAudioContent(id)),
  );
}

export async function addCapture(
  session: ChildSession,
  kinds: readonly ContentKind[] = ['text', 'voice'],
) {
  const { intake } = await session.openServices();
  const id = generateCaptureId(session, kinds);
  if (hasContentKind(id, 'voice')) await writeRecording(session, id);
  await session.runPreparation({ [id]: 'inbox' }, () =>
    intake.saveCapture({ ...buildCaptureFields(id), source: 'app' }),
  );
  return id;
}

/** The two items share the capture's audio file. */
export async function convertToTaskAndMemory({ captures }: Services, id: string) {
  const { result } = await captures.convertCaptures([id], (capture) => [
    buildVerbatimInput(capture, 'task'),
    buildVerbatimInput(capture, 'memory'),
  ]);
  return result;
}
