module.exports = {
  dependencies: {
    // Sentry's native SDKs send reports that the allow-list never sees, so only its JavaScript is built in.
    '@sentry/react-native': {platforms: {android: null, ios: null}},
  },
};
