import { expireSession, selectToken } from '../store/sessionSlice';
import { requestUpgrade } from '../store/upgradeSlice';
import { buildAuthorizedSource } from './authorizedSource';
import { axiosInstance } from './axiosInstance';
import { isPaymentRequired, RequestError } from './errors';
import { readEventStream } from './eventStream';
import { createRequestMonitor } from './requestMonitor';

/**
 * @typedef {object} ApiRequest
 * @property {string} url A value of `paths`.
 * @property {string} [method]
 * @property {object} [params] Query parameters.
 * @property {object} [body] Sent as JSON.
 * @property {object} [form] Sent as multipart; a value with a `uri` is a file.
 * @property {string} [idempotencyKey]
 * @property {string} [feature] Named by the upgrade sheet if the plan excludes it.
 * @property {(progress: { sentBytes: number, totalBytes: number }) => void} [onUploadProgress]
 * @property {AbortSignal} [signal]
 */

/**
 * Thunk that resolves with the JSON response to `request`.
 * @param {ApiRequest} request
 */
export const sendRequest = request =>
  runAuthorizedRequest(request, async ({ onActivity, ...config }) => {
    // On Android `timeout` covers the whole call and would end a slow upload.
    const uploadConfig = request.form && {
      timeout: 0,
      onUploadProgress: ({ loaded, total }) => {
        onActivity();
        request.onUploadProgress?.({ sentBytes: loaded, totalBytes: total });
      },
    };
    const response = await axiosInstance.request({
      ...config,
      ...uploadConfig,
      params: request.params,
    });
    return response.status === 204 ? null : response.data;
  });

/**
 * Thunk that passes the server-sent events of the response to `onEvent`.
 * @param {ApiRequest} request
 */
export const sendStreamRequest = (request, onEvent) =>
  runAuthorizedRequest(request, config =>
    readEventStream({ ...config, onEvent }),
  );

const runAuthorizedRequest =
  (request, transport) =>
  async (dispatch, getState, { services, requestScope }) => {
    const token = selectToken(getState());
    const config = buildRequestConfig(request, token, services);
    const monitor = createRequestMonitor(
      [requestScope.getSignal(), request.signal].filter(Boolean),
    );
    try {
      return await transport({
        ...config,
        signal: monitor.signal,
        onActivity: monitor.recordActivity,
      });
    } catch (error) {
      if (isPaymentRequired(error)) {
        dispatch(
          requestUpgrade({ code: error.code, feature: request.feature }),
        );
      }
      if (token && error.code === 'unauthorized') {
        dispatch(expireSession());
      }
      throw monitor.hasTimedOut()
        ? new RequestError({ code: 'timeout' })
        : error;
    } finally {
      monitor.stopMonitoring();
    }
  };

function buildRequestConfig(request, token, services) {
  const { method = 'GET', body, form, idempotencyKey } = request;
  const { url, headers } = buildAuthorizedSource({
    baseUrl: services.apiBaseUrl,
    path: request.url,
    token,
  });
  return {
    url,
    method,
    headers: {
      ...headers,
      // Android otherwise writes responses to an HTTP cache that outlives sign-out.
      'Cache-Control': 'no-store',
      ...(body && { 'Content-Type': 'application/json' }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    },
    data: form ? buildFormData(form, services.files) : JSON.stringify(body),
  };
}

function buildFormData(form, files) {
  const formData = new FormData();
  Object.entries(form)
    .filter(([, value]) => value !== undefined && value !== null)
    .forEach(([name, value]) =>
      formData.append(
        name,
        value.uri ? files.createFormPart(value) : String(value),
      ),
    );
  return formData;
}
