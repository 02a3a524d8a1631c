use std::convert::Infallible;
use std::time::Duration;

use axum::body::Body;
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use futures::{StreamExt, stream};
use serde_json::{Value, json};
use tokio_util::sync::CancellationToken;

const PACED_PART_INTERVAL: Duration = Duration::from_millis(20);

/// Suspends a response until the test opens it.
#[derive(Clone, Default)]
pub struct Gate(CancellationToken);

impl Gate {
    pub fn open(&self) {
        self.0.cancel();
    }

    async fn wait_until_open(&self) {
        self.0.cancelled().await;
    }
}

#[derive(Clone)]
pub enum BodyPart {
    Bytes(Bytes),
    WaitFor(Gate),
    Delay(Duration),
}

#[derive(Clone)]
pub struct MockResponse {
    status: StatusCode,
    headers: HeaderMap,
    body_parts: Vec<BodyPart>,
    header_gate: Option<Gate>,
}

impl MockResponse {
    pub fn from_parts(content_type: &str, body_parts: Vec<BodyPart>) -> Self {
        let response = Self {
            status: StatusCode::OK,
            headers: HeaderMap::new(),
            body_parts,
            header_gate: None,
        };
        response.with_header("content-type", content_type)
    }

    pub fn bytes(content_type: &str, body: impl Into<Bytes>) -> Self {
        Self::from_parts(content_type, vec![BodyPart::Bytes(body.into())])
    }

    pub fn json(body: Value) -> Self {
        Self::bytes("application/json", body.to_string())
    }

    pub fn error(status: StatusCode, message: &str) -> Self {
        let body = json!({ "error": { "message": message, "code": status.as_u16() } });
        Self::json(body).with_status(status)
    }

    pub fn with_status(self, status: StatusCode) -> Self {
        Self { status, ..self }
    }

    pub fn with_header(mut self, name: &'static str, value: &str) -> Self {
        self.headers.insert(name, value.parse().unwrap());
        self
    }

    /// Sends the parts at the pace of a real model, so that the server throttles its reads.
    pub fn with_pacing(self) -> Self {
        let delay_part = |part| [BodyPart::Delay(PACED_PART_INTERVAL), part];
        let body_parts = self.body_parts.into_iter().flat_map(delay_part).collect();
        Self { body_parts, ..self }
    }

    /// Sends nothing, not even the headers, until `gate` is open.
    pub fn hold_until(self, gate: &Gate) -> Self {
        Self {
            header_gate: Some(gate.clone()),
            ..self
        }
    }

    pub(super) async fn send_response(self) -> Response {
        if let Some(gate) = &self.header_gate {
            gate.wait_until_open().await;
        }
        let chunks = stream::iter(self.body_parts).filter_map(|part| async {
            match part {
                BodyPart::Bytes(bytes) => Some(Ok::<_, Infallible>(bytes)),
                BodyPart::WaitFor(gate) => {
                    gate.wait_until_open().await;
                    None
                }
                BodyPart::Delay(duration) => {
                    tokio::time::sleep(duration).await;
                    None
                }
            }
        });
        (self.status, self.headers, Body::from_stream(chunks)).into_response()
    }
}
