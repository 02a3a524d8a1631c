/** `npx react-native-asset` links these directories into android/ and ios/. */
module.exports = { assets: ['./assets/fonts'] };
