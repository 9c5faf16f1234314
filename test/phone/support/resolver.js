const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Prefers a package's `react-native` entry point, as Metro does. */
module.exports = (request, options) =>
  resolveWithReanimated(request, { ...options, mainFields: ['react-native', 'main'] });
