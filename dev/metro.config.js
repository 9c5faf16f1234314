const path = require('node:path');

// Metro calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const { getDefaultConfig } = require('expo/metro-config');

const projectRoot = path.dirname(require.resolve('./package.json'));
const config = getDefaultConfig(projectRoot);
config.watchFolders = [path.dirname(projectRoot)];

module.exports = config;
