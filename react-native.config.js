module.exports = {
  dependencies: {
    // On Android this library is a Google Drive HTTP client, which the app must not contain.
    "react-native-cloud-storage": { platforms: { android: null } },
  },
};
