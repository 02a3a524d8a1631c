import { useTranslation } from 'react-i18next';

import { useAccountPlan } from '../../hooks/useAccountPlan';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';
import { UnavailableState } from './UnavailableState';

/**
 * Calls `renderScreen({ account, catalog, plan })` once they have loaded and the
 * server offers every one of the `capabilities` that `feature` needs. Until then
 * it shows the reason under `title`.
 */
export const CatalogGate = ({
  title,
  errorTitle,
  feature,
  capabilities = [],
  renderScreen,
}) => {
  const { t } = useTranslation('common');
  const { account, catalog, plan, error, refetch } = useAccountPlan();

  if (!plan) {
    return (
      <Screen title={title}>
        <LoadingState
          errorTitle={errorTitle ?? t('screenLoadFailed')}
          error={error}
          onRetry={refetch}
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
  return renderScreen({ account, catalog, plan });
};
