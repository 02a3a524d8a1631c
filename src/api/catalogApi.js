import { baseApi } from './baseApi';
import { paths } from './paths';

const CATALOG_MAX_AGE_SECONDS = 300;

const catalogApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCatalog: build.query({
      query: () => paths.catalog,
    }),
  }),
});

export const prefetchCatalog = () =>
  catalogApi.util.prefetch('getCatalog', undefined, { force: true });

/** Many components read the catalog and it rarely changes, so a mount refetches only an old copy. */
export const useGetCatalogQuery = () =>
  catalogApi.useGetCatalogQuery(undefined, {
    refetchOnMountOrArgChange: CATALOG_MAX_AGE_SECONDS,
  });
