import { createParser } from 'eventsource-parser';
import { buildResponseError, RequestError } from './errors';

/**
 * Calls `onEvent(name, data)` for each server-sent event, and resolves when
 * the stream closes. It uses XMLHttpRequest because React Native's `fetch` has
 * no body stream and axios reports progress only three times per second.
 */
export function readEventStream({
  url,
  method,
  headers,
  data,
  signal,
  onActivity,
  onEvent,
}) {
  return new Promise((resolve, reject) => {
    const rejectWithCode = code => reject(new RequestError({ code }));
    if (signal.aborted) {
      rejectWithCode('cancelled');
      return;
    }

    const xhr = new XMLHttpRequest();
    const parser = createParser({
      onEvent: event => onEvent(event.event, JSON.parse(event.data)),
    });
    let parsedLength = 0;

    const parseNewText = () => {
      const newText = xhr.responseText.slice(parsedLength);
      parsedLength += newText.length;
      parser.feed(newText);
    };

    // React Native delivers chunks only if `onprogress` is set before `send`.
    xhr.onprogress = () => {
      onActivity();
      parseNewText();
    };
    xhr.onload = () => {
      if (xhr.status === 200) {
        parseNewText();
        resolve();
      } else {
        reject(readResponseError(xhr));
      }
    };
    xhr.onerror = () => rejectWithCode('network_error');
    xhr.ontimeout = () => rejectWithCode('timeout');
    signal.addEventListener('abort', () => {
      rejectWithCode('cancelled');
      xhr.abort();
    });

    xhr.open(method, url);
    Object.entries({ ...headers, Accept: 'text/event-stream' }).forEach(
      ([name, value]) => xhr.setRequestHeader(name, value),
    );
    xhr.send(data);
  });
}

function readResponseError(xhr) {
  return buildResponseError({
    status: xhr.status,
    body: parseErrorBody(xhr.responseText),
    retryAfterHeader: xhr.getResponseHeader('Retry-After'),
  });
}

function parseErrorBody(responseText) {
  try {
    return JSON.parse(responseText);
  } catch {
    return null;
  }
}
