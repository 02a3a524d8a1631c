// The simulated device's settings. localStorage shares them between the control
// panel and the app's frame, and preserves them across reloads.
const STORAGE_KEY = 'preview.controls';

const DEFAULT_CONTROLS = {
  isOffline: false,
  deniedPermissions: [],
  billingOutcome: 'success',
  fontScale: 1,
};

export function getControls() {
  const storedControls = JSON.parse(localStorage.getItem(STORAGE_KEY));
  return { ...DEFAULT_CONTROLS, ...storedControls };
}

export function updateControls(changes) {
  const controls = { ...getControls(), ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(controls));
  // Read by plugins/offline.mjs.
  document.cookie = `previewOffline=${controls.isOffline}; path=/; max-age=31536000`;
  // The browser dispatches `storage` only to the other documents of the origin.
  window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

export function subscribeToControls(listener) {
  const handleStorage = event => {
    if (event.key === STORAGE_KEY) {
      listener();
    }
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
