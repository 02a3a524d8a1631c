import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import {
  selectCreation,
  useCreateCreationsMutation,
} from '../api/creationsApi';
import { isRefunded, isUnfinished } from '../utils/creations';
import { useAnnouncement } from './useAnnouncement';

/**
 * Submits `{ kind, prompt, params }` and follows the resulting `creations`,
 * which `CreationTracker` keeps current. `submitRequest` resolves with them,
 * or with `undefined` after setting `error`.
 */
export function useCreationRequest() {
  const { t } = useTranslation('gallery');
  const [createCreations, { isLoading, error, reset }] =
    useCreateCreationsMutation();
  const [creationIds, setCreationIds] = useState([]);
  const unconfirmedRequestRef = useRef(null);
  const creations = useSelector(
    state => creationIds.map(id => selectCreation(state, id)).filter(Boolean),
    shallowEqual,
  );

  const isReady = !creations.some(isUnfinished) && !creations.every(isRefunded);
  useAnnouncement(isReady && t('statuses.done'));

  // A request whose response was lost may have been charged, so its retry keeps the key.
  const getIdempotencyKey = request => {
    const body = JSON.stringify(request);
    if (unconfirmedRequestRef.current?.body !== body) {
      unconfirmedRequestRef.current = { body, key: nanoid() };
    }
    return unconfirmedRequestRef.current.key;
  };

  const submitRequest = async request => {
    const idempotencyKey = getIdempotencyKey(request);
    const { data } = await createCreations({ ...request, idempotencyKey });
    if (data) {
      unconfirmedRequestRef.current = null;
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
