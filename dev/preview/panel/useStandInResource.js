import axios from 'axios';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/**
 * Polls `path` on the stand-in server. Returns its body, which is `null` while
 * the server is unreachable, and a function that replaces it.
 */
export function useStandInResource(path) {
  const url = `/stand-ins${path}`;
  const [resource, setResource] = useState(null);

  useEffect(() => {
    const loadResource = () =>
      axios.get(url).then(
        response => setResource(response.data),
        () => setResource(null),
      );
    loadResource();
    const pollTimer = setInterval(loadResource, POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
  }, [url]);

  const updateResource = async body => {
    const response = await axios.put(url, body);
    setResource(response.data);
  };

  return [resource, updateResource];
}
