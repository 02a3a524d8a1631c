import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import {
  selectCreation,
  useCreateCreationsMutation,
} from '../api/creationsApi';
import { acquireIdempotencyKey } from '../store/trackedCreationsSlice';
import { isRefunded, isUnfinished } from '../utils/creations';
import { useAnnouncement } from './useAnnouncement';

/**
 * Submits `{ kind, prompt, params }` and follows the resulting `creations`,
 * which `CreationTracker` keeps current. `submitRequest` resolves with them,
 * or with `undefined` after setting `error`.
 */
export function useCreationRequest() {
  const { t } = useTranslation('gallery');
  const dispatch = useDispatch();
  const [createCreations, { isLoading, error, reset }] =
    useCreateCreationsMutation();
  const [creationIds, setCreationIds] = useState([]);
  const creations = useSelector(
    state => creationIds.map(id => selectCreation(state, id)).filter(Boolean),
    shallowEqual,
  );

  const isReady = !creations.some(isUnfinished) && !creations.every(isRefunded);
  useAnnouncement(isReady && t('statuses.done'));

  const submitRequest = async request => {
    const idempotencyKey = dispatch(acquireIdempotencyKey(request));
    const { data } = await createCreations({ ...request, idempotencyKey });
    if (data) {
      setCreationIds(data.items.map(creation => creation.id));
    }
    return data?.items;
  };

  const resetRequest = () => {
    reset();
    setCreationIds([]);
  };

  return {
    submitRequest,
    creations,
    isSubmitting: isLoading,
    error,
    resetRequest,
  };
}
