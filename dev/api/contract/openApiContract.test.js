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

function findErrors(schema, value) {
  const validate = ajv.compile({ ...schema, components });
  return validate(value) ? [] : validate.errors;
}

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

/** Ajv does not apply `contentSchema`, which describes an event's data. */
function findEventErrors({ event, data }) {
  const { properties } = components.schemas.ReplyEvent.oneOf.find(variant =>
    variant.properties.event.enum.includes(event),
  );
  return findErrors(properties.data.contentSchema, JSON.parse(data));
}

function listSchemaErrors({ status, headers, data }, responses) {
  const mediaType = headers['content-type']?.split(';')[0];
  if (mediaType === 'text/event-stream') {
    return parseEventStream(data).flatMap(findEventErrors);
  }
  return mediaType === 'application/json'
    ? findErrors(responses[status].content[mediaType].schema, data)
    : [];
}

test.each(appOperations)(
  'answers $method $path as openapi.json describes',
  async ({ method, path, responses }) => {
    const response = await sendSampleRequest(method, path);

    expect(Object.keys(responses)).toContain(String(response.status));
    expect(listSchemaErrors(response, responses)).toEqual([]);
  },
);
