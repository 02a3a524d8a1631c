/** A mock of @sayem314/react-native-keep-awake that exposes its flag. */
export const mockScreen = { isKeptAwake: false };

export function activateKeepAwake() {
  mockScreen.isKeptAwake = true;
}

export function deactivateKeepAwake() {
  mockScreen.isKeptAwake = false;
}
