import { File } from 'node:buffer';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServiceError } from '../../src/services/ServiceError';
import { SAMPLE_PLANS } from '../FakeBilling';
import { createFakeAudioPlayer, createFakeRecorder } from './fakeAudio';
import { createFakeCameraView, createFakeVideoView } from './fakeViews';

const BILLING_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

const PASSKEY_CREDENTIAL = {
  id: 'dGVzdC1wYXNza2V5',
  rawId: 'dGVzdC1wYXNza2V5',
  type: 'public-key',
  response: {},
  extensions: {},
};

const createAsyncMock = result => jest.fn(async () => result);

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value =>
      act(async () => listeners.forEach(listener => listener(value))),
  };
}

function createFakeFiles() {
  const contentsByUri = new Map();
  return {
    files: {
      createFormPart: jest.fn(
        ({ uri, name, type }) =>
          new File([contentsByUri.get(uri) ?? name], name, { type }),
      ),
      deleteFile: createAsyncMock(),
    },
    createFile({ name, type, content = name, size = content.length }) {
      const uri = `file:///temporary/${contentsByUri.size}`;
      contentsByUri.set(uri, content);
      return { uri, name, type, size };
    },
  };
}

function createFakeStorage() {
  const valuesByKey = new Map();
  return {
    getItem: jest.fn(async key => valuesByKey.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      valuesByKey.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      valuesByKey.delete(key);
    }),
  };
}

function createFakeTokenStore(initialToken) {
  let storedToken = initialToken;
  return {
    getToken: jest.fn(async () => storedToken),
    saveToken: jest.fn(async token => {
      storedToken = token;
    }),
    clearToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}

function createFakeMediaCache(state) {
  const cachedUris = new Set();
  const buildUri = url => `file:///media/${url.split('/').pop()}`;
  return {
    getCachedUri: jest.fn(url =>
      cachedUris.has(buildUri(url)) ? buildUri(url) : null,
    ),
    resolveUri: jest.fn(async ({ url }) => {
      if (!state.isOnline && !cachedUris.has(buildUri(url))) {
        throw new ServiceError('download_failed');
      }
      cachedUris.add(buildUri(url));
      return buildUri(url);
    }),
    remove: jest.fn(async url => {
      cachedUris.delete(buildUri(url));
    }),
    clear: jest.fn(async () => cachedUris.clear()),
  };
}

function createFakeBillingService() {
  return {
    getPlans: createAsyncMock(SAMPLE_PLANS),
    purchase: jest.fn(async plan => ({
      plan,
      periodEnd: new Date(Date.now() + BILLING_PERIOD_MS).toISOString(),
      receipt: 'test-receipt',
    })),
    restore: createAsyncMock(null),
    openManage: createAsyncMock(),
  };
}

/**
 * Creates in-memory `services` whose methods are Jest mocks, and the `device`
 * controls that simulate events from outside the app.
 */
export function createFakeServices({
  language = 'en',
  token = null,
  ...serviceOverrides
} = {}) {
  const state = { isOnline: true, permissionStatuses: {} };
  const appStateEmitter = createEmitter();
  const networkEmitter = createEmitter();
  const notificationEmitter = createEmitter();
  const { files, createFile } = createFakeFiles();
  const { recorder, ...recorderControls } = createFakeRecorder(createFile);
  const { audioPlayer, ...playerControls } = createFakeAudioPlayer();

  const getPermission = async name =>
    state.permissionStatuses[name] ?? 'granted';
  const createFileMock = (name, type) =>
    jest.fn(async () => createFile({ name, type }));

  const camera = { capturePhoto: createFileMock('photo.jpg', 'image/jpeg') };
  const video = { seekTo: jest.fn(), enterFullscreen: jest.fn() };

  const services = {
    apiBaseUrl: 'https://api.example.com',
    audioPlayer,
    billing: createFakeBillingService(),
    CameraView: createFakeCameraView(camera),
    clipboard: { copyText: jest.fn() },
    deviceLocale: { getLanguage: jest.fn(() => language) },
    files,
    haptics: { trigger: jest.fn() },
    mediaCache: createFakeMediaCache(state),
    mediaLibrary: {
      save: jest.fn(async ({ kind }) => {
        const status = await getPermission('photoLibrary');
        if (kind !== 'audio' && status !== 'granted') {
          throw new ServiceError('permission_denied');
        }
        return true;
      }),
    },
    networkStatus: {
      subscribe: jest.fn(listener => {
        listener(state.isOnline);
        return networkEmitter.subscribe(listener);
      }),
    },
    notifications: {
      show: createAsyncMock(),
      subscribeToPress: jest.fn(notificationEmitter.subscribe),
      clearAll: createAsyncMock(),
    },
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: createAsyncMock(PASSKEY_CREDENTIAL),
      getAssertion: createAsyncMock(PASSKEY_CREDENTIAL),
    },
    permissions: {
      check: jest.fn(getPermission),
      request: jest.fn(getPermission),
      openSettings: createAsyncMock(),
    },
    pickers: {
      pickPhoto: createFileMock('photo.jpg', 'image/jpeg'),
      pickDocument: createFileMock('Rental agreement.pdf', 'application/pdf'),
      pickAudio: createFileMock('My voice.m4a', 'audio/mp4'),
    },
    recorder,
    sharing: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      shareDownload: createAsyncMock(),
    },
    splashScreen: { hide: createAsyncMock() },
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(token),
    VideoView: createFakeVideoView(video),
    ...serviceOverrides,
  };

  // React Native's Jest preset mocks `AppState` without emitting events.
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: appStateEmitter.subscribe(listener),
  }));

  const device = {
    ...recorderControls,
    ...playerControls,
    camera,
    video,
    createFile,
    pressNotification: notificationEmitter.emit,
    setAppState: appStateEmitter.emit,
    setOnline(isOnline) {
      state.isOnline = isOnline;
      return networkEmitter.emit(isOnline);
    },
    setPermission(name, status) {
      state.permissionStatuses[name] = status;
    },
  };

  return { services, device };
}
