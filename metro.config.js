const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const projectPattern = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/**
 * Metro must not watch the server's build output or the output of dev tools.
 *
 * @type {import('@react-native/metro-config').MetroConfig}
 */
const config = {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      new RegExp(`^${projectPattern}/(\\.dev|out|server|test-results)(/|$)`),
    ].flat(),
  },
};

module.exports = mergeConfig(defaultConfig, config);
