import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { requestUpgrade } from '../store/upgradeSlice';

/** @returns {(reason: 'credits' | 'video' | 'cloning') => void} */
export function useUpgradeSheet() {
  const dispatch = useDispatch();

  return useCallback(
    reason => {
      const request =
        reason === 'credits'
          ? { code: 'insufficient_credits' }
          : { code: 'plan_required', feature: reason };
      dispatch(requestUpgrade(request));
    },
    [dispatch],
  );
}
