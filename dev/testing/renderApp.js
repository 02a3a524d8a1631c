import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createFakeServices } from './createFakeServices';
import { startTestApi } from './startTestApi';

const TAB_NAMES = ['Chats', 'Gallery', 'Home', 'Prompts', 'Settings'];

/**
 * Renders the whole app with fake device services, against a new in-memory API.
 * `seed({ api, account, request, services, device })` runs before the launch, and
 * its result is returned as `seeded`.
 */
export async function renderApp({
  isSignedIn = true,
  language = 'en',
  plan = 'free',
  services: serviceOverrides,
  seed,
} = {}) {
  const api = await startTestApi();
  const account = await api.createUser({ plan, language });
  const { services, device } = createFakeServices({
    apiBaseUrl: api.baseUrl,
    language,
    token: isSignedIn ? account.token : null,
    ...serviceOverrides,
  });
  const request = (...args) => account.request(...args);
  const environment = { api, account, request, services, device };
  const seeded = await seed?.(environment);
  await launchApp(services);

  return {
    ...environment,
    seeded,
    user: userEvent.setup(),
    navigate,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    restartApp: async () => {
      await screen.unmount();
      await launchApp(services);
    },
  };
}

/**
 * Renders the signed-in app and opens `routeName`. `params` is the route's
 * parameters, or a function that builds them from the result of `seed`.
 */
export async function renderScreen(routeName, { params, ...options } = {}) {
  const app = await renderApp(options);
  await navigate(
    routeName,
    typeof params === 'function' ? params(app.seeded) : params,
  );
  return app;
}

async function launchApp(services) {
  // Responses arrive over real sockets, so their updates cannot be wrapped in `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  await render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

async function navigate(routeName, params) {
  await act(() => {
    if (TAB_NAMES.includes(routeName)) {
      const tabParams = { screen: routeName, params };
      navigationRef.navigate('Tabs', tabParams, { pop: true });
    } else {
      navigationRef.navigate(routeName, params);
    }
  });
}
