import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { buildAuthorizedSource } from '../api/authorizedSource';
import { useServices } from '../context/ServicesContext';
import { selectToken } from '../store/sessionSlice';

/** Returns a function that maps a server path to the `{ url, headers }` that download it. */
export const useAuthorizedSource = () => {
  const { apiBaseUrl } = useServices();
  const token = useSelector(selectToken);

  return useCallback(
    path => buildAuthorizedSource({ baseUrl: apiBaseUrl, path, token }),
    [apiBaseUrl, token],
  );
};
