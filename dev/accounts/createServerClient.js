const https = require('node:https');
const axios = require('axios');

function describeFailure(error) {
  if (error.response) {
    const { config, status, data } = error.response;
    const route = `${config.method.toUpperCase()} ${config.url}`;
    error.message = `${route} returned ${status}: ${JSON.stringify(data)}`;
  }
  throw error;
}

/** Returns an axios instance that resolves with response bodies. */
function createServerClient(baseURL, caCertificate) {
  const client = axios.create({
    baseURL,
    proxy: false,
    httpsAgent: new https.Agent({ ca: caCertificate }),
  });
  client.interceptors.response.use(({ data }) => data, describeFailure);
  return client;
}

module.exports = { createServerClient };
