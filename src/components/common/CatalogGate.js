import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '../../api/accountApi';
import { useGetCatalogQuery } from '../../api/catalogApi';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';
import { UnavailableState } from './UnavailableState';

/**
 * Calls `renderScreen({ catalog, plan })` once both have loaded and the server
 * offers every one of the `capabilities` that `feature` needs. Until then it
 * shows the reason under `title`.
 */
export const CatalogGate = ({
  title,
  feature,
  capabilities = [],
  renderScreen,
}) => {
  const { t } = useTranslation('common');
  const accountQuery = useGetAccountQuery();
  const catalogQuery = useGetCatalogQuery();
  const account = accountQuery.data;
  const catalog = catalogQuery.data;

  if (!account || !catalog) {
    const failedQueries = [accountQuery, catalogQuery].filter(
      query => query.isError,
    );
    return (
      <Screen title={title}>
        <LoadingState
          errorTitle={t('screenLoadFailed')}
          error={failedQueries[0]?.error}
          onRetry={() => failedQueries.forEach(query => query.refetch())}
        />
      </Screen>
    );
  }
  if (!capabilities.every(capability => catalog.capabilities[capability])) {
    return (
      <Screen title={title}>
        <UnavailableState feature={feature} />
      </Screen>
    );
  }
  const plan = catalog.plans.find(({ id }) => id === account.plan);
  return renderScreen({ catalog, plan });
};
