import { useGetAccountQuery } from '../api/accountApi';
import { useGetCatalogQuery } from '../api/catalogApi';
import { findPlan } from '../utils/plans';

/**
 * Joins the account with its plan in the catalog. `plan` is undefined until both
 * have loaded, and `error` is set only when one of them has no cached copy.
 */
export function useAccountPlan() {
  const accountQuery = useGetAccountQuery();
  const catalogQuery = useGetCatalogQuery();
  const queries = [accountQuery, catalogQuery];
  const account = accountQuery.data;
  const catalog = catalogQuery.data;

  return {
    account,
    catalog,
    plan: account && catalog && findPlan(catalog, account.plan),
    error: queries.find(query => query.isError && !query.data)?.error,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
