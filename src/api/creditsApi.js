import { setAccount } from './accountApi';
import { baseApi, runOnSuccess } from './baseApi';
import { buildCursorQuery } from './pagination';
import { paths } from './paths';

const creditsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getLedger: build.infiniteQuery({
      ...buildCursorQuery(() => ({ url: paths.ledger })),
      providesTags: ['Ledger'],
    }),
    submitEntitlement: build.mutation({
      query: body => ({ url: paths.entitlement, method: 'PUT', body }),
      onQueryStarted: (entitlement, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, account => dispatch(setAccount(account))),
      invalidatesTags: account => (account ? ['Ledger', 'Team', 'Voice'] : []),
    }),
  }),
});

export const { useGetLedgerInfiniteQuery, useSubmitEntitlementMutation } =
  creditsApi;
