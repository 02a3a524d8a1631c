import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetCreationQuery } from '../../api/creationsApi';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonBlock } from '../../components/common/SkeletonBlock';
import { CreationDetail } from '../../components/gallery/CreationDetail';

const CreationDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('gallery');
  const isFocused = useIsFocused();
  const {
    currentData: creation,
    error,
    refetch,
  } = useGetCreationQuery(route.params.creationId);

  // `evictCreation` caches null. After a 404 the screen stays, to give the reason.
  const isEvicted = creation === null && error?.code !== 'not_found';
  useEffect(() => {
    if (isEvicted && isFocused) {
      navigation.goBack();
    }
  }, [isEvicted, isFocused, navigation]);

  if (creation) {
    return <CreationDetail key={creation.id} creation={creation} />;
  }
  return (
    <Screen>
      {error ? (
        <ErrorState
          title={t('detailLoadFailed')}
          error={error}
          onRetry={refetch}
        />
      ) : (
        <Skeleton>
          <SkeletonBlock style={styles.skeleton} />
        </Skeleton>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ skeleton: { aspectRatio: 1 } });

export default CreationDetailScreen;
