import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useAuthorizedSource } from './useAuthorizedSource';
import { useIsOnline } from './useIsOnline';

/**
 * Returns the local `uri` of the server's media path `url`, which is null until
 * the file is cached. A failed download is repeated when the network returns.
 */
export function useCachedMedia(url) {
  const { mediaCache } = useServices();
  const getSource = useAuthorizedSource();
  const isOnline = useIsOnline();
  const [download, setDownload] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    mediaCache.resolveUri(getSource(url)).then(
      uri => isCurrent && setDownload({ url, uri }),
      () => isCurrent && setDownload({ url, uri: null }),
    );
    return () => {
      isCurrent = false;
    };
  }, [mediaCache, getSource, url, isOnline, retryCount]);

  const retry = () => {
    setDownload(null);
    setRetryCount(retryCount + 1);
  };

  // A recycled list cell still holds the download of its previous `url`.
  const isSettled = download?.url === url;
  const uri = isSettled ? download.uri : mediaCache.getCachedUri(url);
  return { uri, hasError: isSettled && uri === null, retry };
}
