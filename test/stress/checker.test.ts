import { expect, test } from 'vitest';

import { getAudioFilePath } from '@/services/audio/audioFiles';
import { createServices, type Services } from '@/services/createServices';
import { createTemporaryDirectory } from '@/test/support/testApp';

import { buildAudioContent, buildCaptureFields, getAudioPath } from './captureContent';
import { checkLibrary } from './checker';
import type { LibraryState } from './protocol';
import { createStressPlatform } from './stressPlatform';

const STORED_STATE = { text1: 'inbox', voice1: 'inbox' };
const AUDIO_FILE_PATH = getAudioFilePath(getAudioPath('voice1'));

interface Scenario {
  acknowledgedState?: LibraryState;
  openChanges?: LibraryState;
  damageLibrary?: (services: Services) => Promise<unknown>;
}

async function findProblems({ acknowledgedState, openChanges = {}, damageLibrary }: Scenario) {
  const rootDirectory = createTemporaryDirectory();
  const services = await createServices(createStressPlatform(rootDirectory));
  await services.platform.files.writeText(AUDIO_FILE_PATH, buildAudioContent('voice1'));
  await services.intake.saveCaptures(
    Object.keys(STORED_STATE).map((id) => ({ ...buildCaptureFields(id), source: 'app' })),
  );
  await damageLibrary?.(services);
  await services.dispose();

  const { problems } = await checkLibrary(rootDirectory, {
    acknowledgedState: { ...STORED_STATE, ...acknowledgedState },
    openTransition: { operation: null, changes: openChanges },
  });
  return problems;
}

test('reports a missing capture', async () => {
  const problems = await findProblems({ acknowledgedState: { text2: 'inbox' } });

  expect(problems).toEqual(['text2: expected inbox, found absent']);
});

test('reports a purged capture that exists', async () => {
  const problems = await findProblems({ acknowledgedState: { voice1: 'absent' } });

  expect(problems).toEqual(['voice1: expected absent, found inbox']);
});

test('reports a duplicate that has another id', async () => {
  const problems = await findProblems({
    damageLibrary: ({ intake }) =>
      intake.saveCapture({ ...buildCaptureFields('text1'), id: 'other', source: 'app' }),
  });

  expect(problems).toEqual(['text1: expected inbox, found wrong text in 2 captures']);
});

test('reports missing audio', async () => {
  const problems = await findProblems({
    damageLibrary: ({ platform }) => platform.files.deleteFile(AUDIO_FILE_PATH),
  });

  expect(problems).toEqual(['voice1: expected inbox, found missing or altered audio']);
});

test('accepts an interrupted transition that was rolled back', async () => {
  expect(await findProblems({ openChanges: { text2: 'inbox' } })).toEqual([]);
});

test('reports an interrupted transition that was partly applied', async () => {
  const problems = await findProblems({
    acknowledgedState: { text1: 'absent' },
    openChanges: { text1: 'inbox', text2: 'inbox' },
  });

  expect(problems).toHaveLength(1);
});
