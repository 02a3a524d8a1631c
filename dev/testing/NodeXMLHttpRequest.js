import { LOOPBACK_ADDRESS } from '../support/httpServer';

const READY_STATES = {
  UNSENT: 0,
  OPENED: 1,
  HEADERS_RECEIVED: 2,
  LOADING: 3,
  DONE: 4,
};

function emitEvent(target, type, fields) {
  const event = Object.assign(new Event(type), fields);
  target.dispatchEvent(event);
  target[`on${type}`]?.(event);
}

/** The app accepts only `https:` addresses, while the test API omits TLS. */
function resolveTestUrl(url) {
  if (!url.startsWith(`https://${LOOPBACK_ADDRESS}:`)) {
    throw new Error(`${url} is not the address of a test API`);
  }
  return url.replace('https:', 'http:');
}

/**
 * The subset of `XMLHttpRequest` that the app and axios use, for Jest. As on a
 * phone, a streamed body is visible only through a growing `responseText`.
 */
export class NodeXMLHttpRequest extends EventTarget {
  readyState = READY_STATES.UNSENT;
  status = 0;
  responseText = '';
  upload = new EventTarget();
  onloadend = null;
  #request;
  #responseHeaders = new Headers();
  #abortController = new AbortController();

  get response() {
    return this.responseText;
  }

  open(method, url) {
    this.#request = { method, url, headers: new Headers() };
    this.#setReadyState(READY_STATES.OPENED);
  }

  setRequestHeader(name, value) {
    this.#request.headers.append(name, value);
  }

  getResponseHeader(name) {
    return this.#responseHeaders.get(name);
  }

  getAllResponseHeaders() {
    return [...this.#responseHeaders]
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  send(body) {
    this.#transfer(body).then(
      () => this.#finish('load'),
      () => this.#finish('error'),
    );
  }

  abort() {
    this.#abortController.abort();
    this.#finish('abort');
  }

  async #transfer(requestBody) {
    const { method, url, headers } = this.#request;
    const { signal } = this.#abortController;
    let body = requestBody;
    if (requestBody instanceof FormData) {
      // As on a phone, the transport sets the type with its multipart boundary.
      // It is encoded first, because aborting a fetch of FormData can throw in Node 24.
      const encodedForm = new Response(requestBody);
      headers.set('Content-Type', encodedForm.headers.get('Content-Type'));
      body = await encodedForm.arrayBuffer();
      const size = body.byteLength;
      const progress = { lengthComputable: true, loaded: size, total: size };
      emitEvent(this.upload, 'progress', progress);
    }

    const options = { method, headers, body, signal };
    const response = await fetch(resolveTestUrl(url), options);
    this.status = response.status;
    this.#responseHeaders = response.headers;
    this.#setReadyState(READY_STATES.HEADERS_RECEIVED);

    const decoder = new TextDecoder();
    for await (const chunk of response.body ?? []) {
      signal.throwIfAborted();
      this.responseText += decoder.decode(chunk, { stream: true });
      this.#setReadyState(READY_STATES.LOADING);
      emitEvent(this, 'progress', { loaded: this.responseText.length });
    }
  }

  #finish(eventType) {
    if (this.readyState === READY_STATES.DONE) {
      return;
    }
    if (eventType !== 'load') {
      this.status = 0;
    }
    this.#setReadyState(READY_STATES.DONE);
    emitEvent(this, eventType);
    emitEvent(this, 'loadend');
  }

  #setReadyState(readyState) {
    this.readyState = readyState;
    emitEvent(this, 'readystatechange');
  }
}

Object.assign(NodeXMLHttpRequest, READY_STATES);
