const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// Not `onKeyDown`, which Expo modules can handle: a focused text field can consume Enter before it.
const KEY_EVENT_OVERRIDE = `  override fun dispatchKeyEvent(event: android.view.KeyEvent): Boolean =
    com.ohalso.capture.text.SubmitShortcut.handleMainActivityEvent(event) ||
      super.dispatchKeyEvent(event)`;

/**
 * Reports Ctrl+Enter to the module, because React Native's `TextInput` reports no modifier keys.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withSubmitShortcut(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KEY_EVENT_OVERRIDE,
      tag: 'ohalso-submit-shortcut',
      anchor: /^class MainActivity\b.*\{/,
      offset: 1,
      comment: '  //',
    }).contents;
    return modConfig;
  });
};
