/** An XMLHttpRequest whose response the test writes, so that it works under fake timers. */
class ScriptedRequest extends EventTarget {
  headers = {};
  isAborted = false;
  onloadend = null;
  responseText = '';
  status = 0;
  upload = new EventTarget();
  #responseHeaders = new Headers();

  open(method, url) {
    Object.assign(this, { method, path: new URL(url).pathname });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  send(body) {
    this.body = body;
  }

  abort() {
    this.isAborted = true;
  }

  getResponseHeader(name) {
    return this.#responseHeaders.get(name);
  }

  getAllResponseHeaders() {
    return [...this.#responseHeaders]
      .map(header => header.join(': '))
      .join('\r\n');
  }

  reportUploadProgress(loaded, total) {
    const progress = { lengthComputable: true, loaded, total };
    this.upload.dispatchEvent(Object.assign(new Event('progress'), progress));
  }

  writeText(text) {
    if (!this.isAborted) {
      this.status = 200;
      this.responseText += text;
      this.onprogress();
    }
  }

  writeEvent(name, data) {
    this.writeText(formatEvent(name, data));
  }

  respond(status, responseText = this.responseText, headers = {}) {
    Object.assign(this, { status, responseText });
    this.#responseHeaders = new Headers(headers);
    this.onload?.();
    this.onloadend?.();
  }

  dropConnection() {
    this.onerror();
  }
}

export function formatEvent(name, data) {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

/**
 * Gives each test of the calling file fake timers and scripted requests.
 * Returns `listRequests(path)`, which lists the requests sent to `path` so far.
 */
export function scriptRequests() {
  const requests = [];

  beforeEach(() => {
    requests.length = 0;
    jest.useFakeTimers();
    jest.spyOn(global, 'XMLHttpRequest').mockImplementation(() => {
      requests.push(new ScriptedRequest());
      return requests.at(-1);
    });
  });

  return async path => {
    await jest.advanceTimersByTimeAsync(0);
    return requests.filter(request => request.path === path);
  };
}
