import { setAccount } from '../api/accountApi';
import { buildAuthorizedSource } from '../api/authorizedSource';
import { axiosInstance } from '../api/axiosInstance';
import { baseApi } from '../api/baseApi';
import { prefetchCatalog } from '../api/catalogApi';
import { paths } from '../api/paths';
import { endSession, selectToken, startSession } from './sessionSlice';

/** Signs in with the stored token, without a network request. */
export const restoreSession =
  () =>
  async (dispatch, getState, { services }) => {
    // An unreadable keychain leads to sign-in instead of blocking the launch.
    const token = await services.tokenStore.getToken().catch(() => null);
    if (token) {
      dispatch(startSession(token));
    } else {
      // The app may have been killed halfway through a sign-out.
      await dispatch(clearAccountData());
    }
    dispatch(prefetchCatalog());
  };

export const signIn =
  ({ token, account }) =>
  async (dispatch, getState, { services }) => {
    await services.tokenStore.saveToken(token);
    dispatch(setAccount(account));
    dispatch(startSession(token));
  };

/** Clears the device at once, even if the server cannot be reached to revoke the token. */
export const signOut =
  () =>
  async (dispatch, getState, { services }) => {
    const { url, headers } = buildAuthorizedSource({
      baseUrl: services.apiBaseUrl,
      path: paths.session,
      token: selectToken(getState()),
    });
    await Promise.allSettled([
      axiosInstance.delete(url, { headers }),
      dispatch(clearSession()),
    ]);
  };

/** Signs out on this device only, for a token that the server has already revoked. */
export const clearSession =
  () =>
  async (dispatch, getState, { services }) => {
    await Promise.allSettled([
      dispatch(clearAccountData()),
      services.tokenStore.clearToken(),
    ]);
  };

const clearAccountData =
  () =>
  async (dispatch, getState, { services, requestScope, flushStorage }) => {
    requestScope.abortRequests();
    dispatch(endSession());
    dispatch(baseApi.util.resetApiState());
    await Promise.allSettled([
      flushStorage(),
      services.mediaCache.clear(),
      services.notifications.clearAll(),
    ]);
  };
