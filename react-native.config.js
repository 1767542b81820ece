module.exports = {
  dependencies: {
    // The package has a podspec but no iOS sources.
    'react-native-otp-verify': { platforms: { ios: null } },
  },
};
