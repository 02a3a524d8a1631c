import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useAppStateListener } from './useAppStateListener';

/**
 * Tracks the permission `name`. Android cannot distinguish a refused permission
 * from one that was never requested without prompting, so `status` stays
 * 'unknown' until the permission is granted or `requestPermission` fails.
 *
 * @param {import('../services/serviceTypes').PermissionName} name
 */
export function usePermission(name) {
  const { permissions } = useServices();
  const [status, setStatus] = useState('unknown');

  const detectGrant = useCallback(async () => {
    if ((await permissions.check(name)) === 'granted') {
      setStatus('granted');
    }
  }, [permissions, name]);

  const requestPermission = useCallback(async () => {
    const requestedStatus = await permissions.request(name);
    setStatus(requestedStatus);
    return requestedStatus === 'granted';
  }, [permissions, name]);

  useEffect(() => {
    detectGrant();
  }, [detectGrant]);
  useAppStateListener('active', detectGrant);

  return { status, requestPermission };
}
