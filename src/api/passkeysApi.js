import { baseApi } from './baseApi';
import { paths } from './paths';

const passkeysApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPasskeys: build.query({
      query: () => paths.passkeys,
      transformResponse: page => page.items,
      providesTags: ['Passkey'],
    }),
    startPasskeyRegistration: build.mutation({
      query: () => ({ url: paths.passkeyRegistrationOptions, method: 'POST' }),
    }),
    finishPasskeyRegistration: build.mutation({
      query: body => ({ url: paths.passkeys, method: 'POST', body }),
      invalidatesTags: ['Passkey'],
    }),
    deletePasskey: build.mutation({
      query: id => ({ url: paths.passkey(id), method: 'DELETE' }),
      invalidatesTags: ['Passkey'],
    }),
    startPasskeySignIn: build.mutation({
      query: () => ({ url: paths.passkeyOptions, method: 'POST' }),
    }),
    finishPasskeySignIn: build.mutation({
      query: body => ({ url: paths.passkeyVerify, method: 'POST', body }),
      // Here a 401 means that the passkey is not registered, not that a session has ended.
      transformErrorResponse: error =>
        error.status === 401
          ? { ...error, code: 'passkey_not_recognized' }
          : error,
    }),
  }),
});

export const {
  useDeletePasskeyMutation,
  useFinishPasskeyRegistrationMutation,
  useFinishPasskeySignInMutation,
  useGetPasskeysQuery,
  useStartPasskeyRegistrationMutation,
  useStartPasskeySignInMutation,
} = passkeysApi;
