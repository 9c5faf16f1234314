const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

const limits = require('../constants/limits.json');
const colors = require('../design/colors.json');

// An Android library cannot refer to the app's resources, so the module's build.gradle adds this
// directory of the generated project to its own.
const OUTPUT_DIRECTORY = 'ohalso-res';

const COPIED_FILES = {
  'drawable-xxxhdpi/ohalso_notification_icon.png': '../assets/images/notification-icon.png',
  'font/ohalso_regular.ttf': '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
  'font/ohalso_semibold.ttf': '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf',
};

/**
 * @param {string} key A camel-case name: `onBrand` becomes `ohalso_on_brand`.
 * @param {string | number} value
 */
function buildResource(key, value) {
  const name = key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  return { $: { name: `ohalso_${name}` }, _: String(value) };
}

/** @param {Record<string, string>} theme Palette names by semantic token. */
function buildColorResources(theme) {
  return Object.entries(theme).map(([token, name]) => buildResource(token, colors.palette[name]));
}

/** @param {string} outputDirectory */
async function writeResources(outputDirectory) {
  const resourcesByFile = {
    'values/colors.xml': { color: buildColorResources(colors.light) },
    'values-night/colors.xml': { color: buildColorResources(colors.dark) },
    'values/limits.xml': {
      integer: Object.entries(limits).map(([key, value]) => buildResource(key, value)),
    },
  };
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  for (const [file, resources] of Object.entries(resourcesByFile)) {
    await XML.writeXMLAsync({ path: path.join(outputDirectory, file), xml: { resources } });
  }
  for (const [file, source] of Object.entries(COPIED_FILES)) {
    fs.cpSync(require.resolve(source), path.join(outputDirectory, file));
  }
}

/**
 * Gives the Kotlin module the colours, limits, fonts and icon that the TypeScript uses.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNativeResources(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await writeResources(path.join(modConfig.modRequest.platformProjectRoot, OUTPUT_DIRECTORY));
      return modConfig;
    },
  ]);
};
