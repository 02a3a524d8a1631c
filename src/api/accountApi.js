import {
  baseApi,
  rewriteQueryData,
  runOnSuccess,
  undoOnFailure,
  writeQueryData,
} from './baseApi';
import { paths } from './paths';

const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query({
      query: () => paths.account,
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation({
      query: body => ({ url: paths.account, method: 'PATCH', body }),
      onQueryStarted: (changes, { dispatch, queryFulfilled }) => {
        const patch = dispatch(
          baseApi.util.updateQueryData('getAccount', undefined, account =>
            Object.assign(account, changes),
          ),
        );
        undoOnFailure(queryFulfilled, [patch]);
        runOnSuccess(queryFulfilled, account => dispatch(setAccount(account)));
      },
    }),
  }),
});

export const { useGetAccountQuery, useUpdateAccountMutation } = accountApi;

/** @param {import('./schema').components['schemas']['Account']} account */
export const setAccount = account =>
  writeQueryData('getAccount', undefined, account);

export const setCreditBalance = creditBalance => dispatch => {
  const isCached = dispatch(
    rewriteQueryData('getAccount', undefined, account => {
      account.creditBalance = creditBalance;
    }),
  );
  if (!isCached) {
    dispatch(baseApi.util.invalidateTags(['Account']));
  }
};
