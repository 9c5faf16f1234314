const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// Not `onKeyDown`, which Expo modules can handle: a focused view can consume a key before it.
const ACTIVITY_OVERRIDES = `  override fun dispatchKeyEvent(event: android.view.KeyEvent): Boolean =
    com.ohalso.capture.keyboard.KeyboardShortcuts.handleMainActivityEvent(this, event) ||
      super.dispatchKeyEvent(event)

  override fun onAttachedToWindow() {
    super.onAttachedToWindow()
    com.ohalso.capture.keyboard.installFocusRing(this)
  }`;

/**
 * Gives the main activity the module's keyboard shortcuts and focus ring.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withHardwareKeyboard(config) {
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
};
