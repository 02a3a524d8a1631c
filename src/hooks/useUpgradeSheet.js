import { useDispatch } from 'react-redux';

import { requestUpgrade } from '../store/upgradeSlice';

/** @returns {(feature: 'video' | 'cloning') => void} */
export function useUpgradeSheet() {
  const dispatch = useDispatch();
  return feature =>
    dispatch(requestUpgrade({ code: 'plan_required', feature }));
}
