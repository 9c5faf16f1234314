const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainActivity,
} = require('expo/config-plugins');

// Not `onKeyDown`, which Expo modules can handle: a focused view can consume a key before it.
const ACTIVITY_OVERRIDES = `  override fun dispatchKeyEvent(event: android.view.KeyEvent): Boolean =
    com.ohalso.capture.keyboard.KeyboardShortcuts.handleMainActivityEvent(this, event) ||
      super.dispatchKeyEvent(event)

  override fun onAttachedToWindow() {
    super.onAttachedToWindow()
    com.ohalso.capture.keyboard.installFocusRing(this)
  }`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withActivityOverrides(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: ACTIVITY_OVERRIDES,
      tag: 'ohalso-hardware-keyboard',
      anchor: /^class MainActivity\b.*\{/,
      offset: 1,
      comment: '  //',
    }).contents;
    return modConfig;
  });
}

/**
 * A keyboard with arrow keys also changes the `navigation` configuration. Expo's template does not
 * list it, so connecting or disconnecting one would recreate the activity.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withNavigationConfigChange(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges']?.split('|'));
    configChanges.add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
}

/**
 * Gives the main activity the module's keyboard shortcuts and focus ring.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withHardwareKeyboard(config) {
  return withNavigationConfigChange(withActivityOverrides(config));
};
