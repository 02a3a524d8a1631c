import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import axios from 'axios';

import openApiDocument from '../../../server/openapi.json';
import { parseEventStream } from '../../support/parseEventStream';
import { startTestApi } from '../../testing/startTestApi';
import { SAMPLE_REQUESTS } from './sampleRequests';

/**
 * A `JSON.parse` reviver that rejects fields the server never sends. It skips
 * the members of `allOf` and `oneOf`, which describe only part of an object.
 */
function forbidUnknownFields(_key, value) {
  return value?.$ref && !Array.isArray(this)
    ? { ...value, unevaluatedProperties: false }
    : value;
}

const { paths, components } = JSON.parse(
  JSON.stringify(openApiDocument),
  forbidUnknownFields,
);
const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));

// The operating system, not the app, requests the passkey association files.
const appOperations = Object.entries(paths)
  .filter(([path]) => !path.startsWith('/.well-known/'))
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { responses }]) => ({
      method: method.toUpperCase(),
      path,
      responses,
    })),
  );

async function sendSampleRequest(method, path) {
  const sample = SAMPLE_REQUESTS[`${method} ${path}`];
  if (!sample) {
    throw new Error(`SAMPLE_REQUESTS has no entry for "${method} ${path}"`);
  }
  const api = await startTestApi();
  const user = await api.createUser({ plan: 'business' });
  const values = { ...sample, ...(await sample.prepare?.({ api, user })) };
  return axios.request({
    method,
    baseURL: api.baseUrl,
    url: path.replace(/{(\w+)}/g, (_match, name) => values[name]),
    data: values.body,
    headers: { Authorization: `Bearer ${user.token}` },
  });
}

/** Returns the JSON values of a response: none, its body, or each event's data. */
function listJsonValues(mediaType, body) {
  if (mediaType === 'text/event-stream') {
    return parseEventStream(body).map(({ data }) => JSON.parse(data));
  }
  return mediaType === 'application/json' ? [body] : [];
}

function listSchemaErrors({ status, headers, data }, responses) {
  const mediaType = headers['content-type']?.split(';')[0];
  return listJsonValues(mediaType, data).flatMap(value => {
    const { schema } = responses[status].content[mediaType];
    return ajv.validate({ ...schema, components }, value) ? [] : ajv.errors;
  });
}

test.each(appOperations)(
  'answers $method $path as openapi.json describes',
  async ({ method, path, responses }) => {
    const response = await sendSampleRequest(method, path);

    expect(Object.keys(responses)).toContain(String(response.status));
    expect(listSchemaErrors(response, responses)).toEqual([]);
  },
);
