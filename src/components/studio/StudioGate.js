import { useTranslation } from 'react-i18next';

import { useGetCatalogQuery } from '../../api/catalogApi';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';
import { SkeletonList } from '../common/SkeletonList';
import { UnavailableState } from '../common/UnavailableState';

/** Renders `Studio` with the catalog, once that is loaded and offers creations of `kind`. */
export const StudioGate = ({ kind, Studio }) => {
  const { t } = useTranslation('studio');
  const { data: catalog, error, isFetching, refetch } = useGetCatalogQuery();

  if (catalog?.capabilities[kind]) {
    return <Studio catalog={catalog} />;
  }
  return (
    <Screen title={t(`${kind}.title`)}>
      {catalog && <UnavailableState feature={kind} />}
      {!catalog && isFetching && <SkeletonList />}
      {!catalog && !isFetching && (
        <ErrorState title={t('loadFailed')} error={error} onRetry={refetch} />
      )}
    </Screen>
  );
};
