import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/api';
import { buildResponseError, RequestError } from './errors';

export const axiosInstance = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

axiosInstance.interceptors.response.use(undefined, error => {
  throw normalizeError(error);
});

function normalizeError(error) {
  if (error.response) {
    return buildResponseError({
      status: error.response.status,
      body: error.response.data,
      retryAfterHeader: error.response.headers['retry-after'],
    });
  }
  if (axios.isCancel(error)) {
    return new RequestError({ code: 'cancelled' });
  }
  const hasTimedOut = error.code === axios.AxiosError.ETIMEDOUT;
  return new RequestError({ code: hasTimedOut ? 'timeout' : 'network_error' });
}
