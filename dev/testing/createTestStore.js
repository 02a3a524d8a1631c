import { createAppStore } from '../../src/store/createAppStore';
import { createFakeServices } from './createFakeServices';

const closeFunctions = [];

afterEach(() => closeFunctions.splice(0).forEach(closeStore => closeStore()));

/** Restores the real store, signed in, without rendering. It closes after the current test. */
export async function createTestStore(
  services = createFakeServices({ token: 'test-token' }).services,
) {
  const { store, closeStore } = await createAppStore(services);
  closeFunctions.push(closeStore);

  const restartStore = () => {
    closeStore();
    return createTestStore(services);
  };

  return { store, services, restartStore };
}
