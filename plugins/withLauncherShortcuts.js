const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const METADATA_NAME = 'android.app.shortcuts';
const RESOURCE_NAME = 'ohalso_shortcuts';

/** `getCaptureAction(CaptureSource.SHORTCUT)` in CaptureIntents.kt. */
const SHORTCUT_ACTION = 'com.ohalso.capture.FROM_SHORTCUT';

// Android starts a shortcut with the identity of its own app, so neither activity is exported.
const ACTIVITIES_BY_SHORTCUT_ID = {
  type: 'com.ohalso.capture.text.TypeActivity',
  speak: 'com.ohalso.capture.recording.RecordActivity',
};

/** @param {string} packageName */
function buildShortcuts(packageName) {
  const shortcut = Object.entries(ACTIVITIES_BY_SHORTCUT_ID).map(([id, activity]) => ({
    $: {
      'android:shortcutId': id,
      'android:icon': `@drawable/ohalso_shortcut_${id}`,
      'android:shortcutShortLabel': `@string/ohalso_${id}`,
      'android:shortcutLongLabel': `@string/ohalso_${id}_long`,
    },
    intent: {
      $: {
        'android:action': SHORTCUT_ACTION,
        'android:targetPackage': packageName,
        'android:targetClass': activity,
      },
    },
  }));
  return {
    shortcuts: { $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' }, shortcut },
  };
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withShortcutsResource(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: buildShortcuts(modConfig.android.package),
      });
      return modConfig;
    },
  ]);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withShortcutsMetadata(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherMetadata = (activity['meta-data'] ?? []).filter(
      (metadata) => metadata.$['android:name'] !== METADATA_NAME,
    );
    activity['meta-data'] = [
      ...otherMetadata,
      { $: { 'android:name': METADATA_NAME, 'android:resource': `@xml/${RESOURCE_NAME}` } },
    ];
    return modConfig;
  });
}

/**
 * Adds Type and Speak to the launcher icon's long-press menu.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLauncherShortcuts(config) {
  return withShortcutsMetadata(withShortcutsResource(config));
};
