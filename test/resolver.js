const reactNative = require('@react-native/jest-preset/jest/resolver');

// Worklets' native half needs a phone's runtime. Its plain half lets the real Reanimated run.
module.exports = (request, options) => {
  const isWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  const extensions = options.extensions?.filter((ending) => !ending.includes('native'));
  return reactNative(request, isWorklets ? { ...options, extensions } : options);
};
