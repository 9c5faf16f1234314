import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import {
  extractMatches,
  MODULE_SOURCE_DIRECTORY,
  PROJECT_DIRECTORY,
  readText,
} from './nativeSources';

const libraryDirectory = join(
  PROJECT_DIRECTORY,
  'node_modules/expo-notifications/android/src/main',
);
const receiverSource = readText(
  MODULE_SOURCE_DIRECTORY,
  'java/com/ohalso/capture/system/ReminderReceiver.kt',
);

/** The open and overriding functions of `source`, without whitespace. */
function listOverridableSignatures(source: string) {
  return extractMatches(source, /(?:open|override) ((?:suspend )?fun \w+\([^)]*\))/g).map(
    (signature) => signature.replace(/\s/g, ''),
  );
}

function getEventPriority(sourceDirectory: string) {
  const manifest = readText(sourceDirectory, 'AndroidManifest.xml');
  const [priority] = extractMatches(manifest, /priority="(-?\d+)">\s*<[^>]+NOTIFICATION_EVENT/g);
  return Number(priority);
}

describe('ReminderReceiver', () => {
  test('overrides only functions that the installed expo-notifications leaves open', () => {
    const librarySignatures = ['NotificationsService.kt', 'delegates/ExpoPresentationDelegate.kt']
      .map((file) => readText(libraryDirectory, 'java/expo/modules/notifications/service', file))
      .flatMap(listOverridableSignatures);
    expect(librarySignatures).toEqual(
      expect.arrayContaining(listOverridableSignatures(receiverSource)),
    );
  });

  test.each([
    ['service/delegates/ExpoHandlingDelegate.kt', /^ {2}fun isAppInForeground\(\)/m],
    [
      'service/delegates/FirebaseMessagingDelegate.kt',
      /^ {4}fun runTaskManagerTasks\(\w+: Context, \w+: Bundle\)/m,
    ],
    [
      'notifications/NotificationSerializer.java',
      /public static Bundle toBundle\(NotificationResponse \w+\)/,
    ],
  ])("starts a button's task through a public function of %s", (file, declaration) => {
    expect(readText(libraryDirectory, 'java/expo/modules/notifications', file)).toMatch(
      declaration,
    );
  });

  test('has a higher priority than the receiver of expo-notifications', () => {
    expect(getEventPriority(MODULE_SOURCE_DIRECTORY)).toBeGreaterThan(
      getEventPriority(libraryDirectory),
    );
  });
});
