import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { cacheCreation } from '../api/creationsApi';

/** Returns a function that opens a listed creation. The detail view then needs no network. */
export function useOpenCreation() {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  return useCallback(
    creation => {
      dispatch(cacheCreation(creation));
      navigation.navigate('CreationDetail', { creationId: creation.id });
    },
    [navigation, dispatch],
  );
}
