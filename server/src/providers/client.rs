use std::sync::Arc;
use std::time::{Duration, Instant};

use bytes::{Bytes, BytesMut};
use reqwest::header::HeaderMap;
use reqwest::multipart::Form;
use reqwest::{Method, RequestBuilder, Response, StatusCode};
use secrecy::{ExposeSecret, SecretString};
use serde::de::DeserializeOwned;
use serde_json::{Map, Value};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use url::Url;

use super::transport::Transport;
use super::{ProviderError, RetryPolicy};
use crate::telemetry;

const MAX_ERROR_BODY_BYTES: usize = 1024 * 1024;

/// The validated settings of one capability.
pub(super) struct Endpoint {
    pub capability: &'static str,
    pub base_url: Url,
    pub model: String,
    pub api_key: Option<SecretString>,
    pub extra_body: Map<String, Value>,
    pub max_concurrency: usize,
}

#[derive(Clone, Copy, Debug)]
pub struct CallOptions {
    /// Covers the wait for a concurrency permit, every attempt and the response body.
    pub timeout: Duration,
    pub max_response_bytes: usize,
    pub retry_policy: RetryPolicy,
}

impl Default for CallOptions {
    fn default() -> Self {
        Self {
            timeout: Duration::from_secs(30),
            max_response_bytes: 1024 * 1024,
            retry_policy: RetryPolicy::Idempotent,
        }
    }
}

/// A successful response with its complete body.
pub struct ProviderResponse {
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl ProviderResponse {
    pub fn parse_json<T: DeserializeOwned>(&self) -> Result<T, ProviderError> {
        Ok(serde_json::from_slice(&self.body)?)
    }
}

/// The HTTP client of one capability: authentication, concurrency limit, retries and deadlines.
#[derive(Clone)]
pub struct ProviderClient {
    transport: Arc<Transport>,
    endpoint: Arc<Endpoint>,
    permits: Arc<Semaphore>,
}

impl ProviderClient {
    pub(super) fn new(endpoint: Endpoint, transport: Arc<Transport>) -> Self {
        Self {
            transport,
            permits: Arc::new(Semaphore::new(endpoint.max_concurrency)),
            endpoint: Arc::new(endpoint),
        }
    }

    pub fn model(&self) -> &str {
        &self.endpoint.model
    }

    pub fn max_concurrency(&self) -> usize {
        self.endpoint.max_concurrency
    }

    /// Builds an authenticated request to `path`, which is relative to the base URL.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let mut url = self.endpoint.base_url.clone();
        url.set_path(&format!("{}/{path}", url.path().trim_end_matches('/')));
        let request = self.transport.build_request(method, url);
        match &self.endpoint.api_key {
            Some(api_key) => request.bearer_auth(api_key.expose_secret()),
            None => request,
        }
    }

    /// Merges `model`, the JSON object `fields` and the operator's extra body, in that order.
    /// A null value removes its field.
    pub fn build_json_body(&self, fields: Value) -> Map<String, Value> {
        let mut body = Map::from_iter([("model".to_owned(), self.model().into())]);
        if let Value::Object(fields) = fields {
            body.extend(fields);
        }
        body.extend(self.endpoint.extra_body.clone());
        body.retain(|_, value| !value.is_null());
        body
    }

    /// Returns the fields of [`Self::build_json_body`] as multipart text parts.
    pub fn build_form(&self, fields: Value) -> Form {
        let mut form = Form::new();
        for (name, value) in self.build_json_body(fields) {
            form = match value {
                Value::String(text) => form.text(name, text),
                value => form.text(name, value.to_string()),
            };
        }
        form
    }

    /// Sends a request and reads its body. `build_request` is called once per attempt.
    pub async fn send(
        &self,
        options: CallOptions,
        build_request: impl Fn() -> RequestBuilder,
    ) -> Result<ProviderResponse, ProviderError> {
        let start_attempt = || async {
            let response = require_success(build_request().send().await?).await?;
            read_response(response, options.max_response_bytes).await
        };
        self.run_call(options.timeout, async {
            let _permit = self.acquire_permit().await;
            options.retry_policy.run_with_retries(start_attempt).await
        })
        .await
    }

    /// Deletes the resource at `path`. A resource that does not exist counts as deleted.
    pub(super) async fn delete_resource(&self, path: &str) -> Result<(), ProviderError> {
        let build_request = || self.build_request(Method::DELETE, path);
        match self.send(CallOptions::default(), build_request).await {
            Err(ProviderError::Status { status, .. }) if status == StatusCode::NOT_FOUND => Ok(()),
            result => result.map(drop),
        }
    }

    /// Sends a request without reading its body. The caller holds the permit while it reads.
    pub(super) async fn open_stream(
        &self,
        timeout: Duration,
        build_request: impl Fn() -> RequestBuilder,
    ) -> Result<(Response, OwnedSemaphorePermit), ProviderError> {
        let start_attempt =
            || async { require_success(self.transport.open_stream(build_request()).await?).await };
        self.run_call(timeout, async {
            let permit = self.acquire_permit().await;
            let response = RetryPolicy::Idempotent
                .run_with_retries(start_attempt)
                .await?;
            Ok((response, permit))
        })
        .await
    }

    async fn acquire_permit(&self) -> OwnedSemaphorePermit {
        let permit = Arc::clone(&self.permits).acquire_owned().await;
        permit.expect("the semaphore is never closed")
    }

    /// Applies `timeout` to `call`, and records its outcome and duration.
    async fn run_call<T>(
        &self,
        timeout: Duration,
        call: impl Future<Output = Result<T, ProviderError>>,
    ) -> Result<T, ProviderError> {
        let start_time = Instant::now();
        let result = tokio::time::timeout(timeout, call)
            .await
            .unwrap_or(Err(ProviderError::Timeout));
        let outcome = match &result {
            Ok(_) => "success",
            Err(error) => error.as_label(),
        };
        telemetry::record_provider_call(self.endpoint.capability, outcome, start_time.elapsed());
        result
    }
}

async fn require_success(response: Response) -> Result<Response, ProviderError> {
    let status = response.status();
    if status.is_success() {
        return Ok(response);
    }
    let ProviderResponse { headers, body } = read_response(response, MAX_ERROR_BODY_BYTES).await?;
    Err(ProviderError::from_response(status, &headers, body))
}

async fn read_response(
    mut response: Response,
    max_bytes: usize,
) -> Result<ProviderResponse, ProviderError> {
    let mut body = BytesMut::new();
    while let Some(chunk) = response.chunk().await? {
        if body.len() + chunk.len() > max_bytes {
            let reason = format!("body exceeds {max_bytes} bytes");
            return Err(ProviderError::InvalidResponse(reason));
        }
        body.extend_from_slice(&chunk);
    }
    Ok(ProviderResponse {
        headers: std::mem::take(response.headers_mut()),
        body: body.freeze(),
    })
}
