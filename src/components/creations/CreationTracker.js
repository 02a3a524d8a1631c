import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { baseApi } from '../../api/baseApi';
import {
  cacheCreation,
  useGetCreationQuery,
  useGetUnfinishedCreationsQuery,
} from '../../api/creationsApi';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  selectTrackedCreationIds,
  untrackCreation,
} from '../../store/trackedCreationsSlice';
import { isRefunded, isUnfinished } from '../../utils/creations';
import { openCreationDetail, useVideoNotice } from './useVideoNotice';

const POLLING_INTERVAL_MS = 1500;

/** Follows the user's unfinished creations from every screen. Renders nothing. */
export const CreationTracker = () => {
  const { notifications } = useServices();
  const creationIds = useSelector(selectTrackedCreationIds);

  // Discovers jobs that were started on another device or whose response was lost.
  useGetUnfinishedCreationsQuery();

  useEffect(
    () =>
      notifications.subscribeToPress(({ creationId }) =>
        openCreationDetail(creationId),
      ),
    [notifications],
  );

  return creationIds.map(id => <CreationPoller key={id} creationId={id} />);
};

const CreationPoller = ({ creationId }) => {
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const showVideoNotice = useVideoNotice();
  const { data: creation, error } = useGetCreationQuery(creationId, {
    pollingInterval: isOnline ? POLLING_INTERVAL_MS : 0,
  });

  const handleUpdate = useEffectEvent(() => {
    dispatch(cacheCreation(creation));
    if (isUnfinished(creation)) {
      return;
    }
    dispatch(untrackCreation(creationId));
    if (isRefunded(creation)) {
      dispatch(baseApi.util.invalidateTags(['Account']));
    }
    haptics.trigger(
      isRefunded(creation) ? 'notificationError' : 'notificationSuccess',
    );
    if (creation.kind === 'video') {
      showVideoNotice(creation);
    }
  });

  const status = creation?.status;
  useEffect(() => {
    if (status) {
      handleUpdate();
    }
  }, [status]);

  const isDeleted = error?.code === 'not_found';
  useEffect(() => {
    if (isDeleted) {
      dispatch(untrackCreation(creationId));
    }
  }, [dispatch, creationId, isDeleted]);

  return null;
};
