import { expect, test } from 'vitest';

import { findSpeechLanguage } from '@/services/transcription/speechLanguage';

const CANDIDATE_TAGS = ['cmn-Hans-CN', 'cmn-Hant-TW', 'de-DE', 'en-US', 'en-GB'];

test.each([
  ['en-GB', 'en-GB'],
  ['en-GB-u-fw-sun', 'en-GB'],
  ['en', 'en-US'],
  ['de-AT', 'de-DE'],
  ['zh-Hant-TW', 'cmn-Hant-TW'],
  ['cy-GB', null],
])('the speech language for %s is %s', (languageTag, expectedTag) => {
  expect(findSpeechLanguage(languageTag, CANDIDATE_TAGS)).toBe(expectedTag);
});
