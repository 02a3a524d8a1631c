import { baseApi } from './baseApi';
import { paths } from './paths';

const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({
      query: body => ({ url: paths.authCode, method: 'POST', body }),
    }),
    verifyCode: build.mutation({
      query: body => ({ url: paths.authVerify, method: 'POST', body }),
    }),
    deleteAccount: build.mutation({
      query: confirmation => ({
        url: paths.account,
        method: 'DELETE',
        body: { confirmation },
      }),
    }),
  }),
});

export const {
  useDeleteAccountMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
} = authApi;
