use std::time::Duration;

use bytes::Bytes;
use chrono::{DateTime, Utc};
use reqwest::StatusCode;
use reqwest::header::{HeaderMap, RETRY_AFTER};
use serde_json::Value;

const SAFETY_ERROR_CODES: [&str; 3] = [
    "moderation_blocked",
    "content_policy_violation",
    "content_filter",
];

/// JSON pointers to the message in each known error body format.
const MESSAGE_POINTERS: [&str; 5] = [
    "/error/message",
    "/message",
    "/detail",
    "/detail/0/msg",
    "/error",
];

const MAX_MESSAGE_CHARACTERS: usize = 300;

/// A failed provider call. Its text is for logs and is never sent to a user.
#[derive(Debug, thiserror::Error)]
pub enum ProviderError {
    #[error("content was blocked by the safety filter")]
    Blocked,
    #[error("request exceeds the provider's context window")]
    ContextOverflow,
    #[error("provider call timed out")]
    Timeout,
    #[error("provider connection failed: {0:?}")]
    Transport(reqwest::Error),
    #[error("provider connection failed: {0:?}")]
    StreamTransport(#[from] hyper_util::client::legacy::Error),
    #[error("invalid provider response: {0}")]
    InvalidResponse(String),
    #[error("provider responded with status {status}: {message}")]
    Status {
        status: StatusCode,
        message: String,
        body: Bytes,
        retry_advice: RetryAdvice,
    },
}

/// What the response headers say about repeating a request.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum RetryAdvice {
    Unspecified,
    After(Duration),
    Never,
}

impl From<reqwest::Error> for ProviderError {
    fn from(error: reqwest::Error) -> Self {
        // A base URL may contain credentials.
        Self::Transport(error.without_url())
    }
}

impl From<serde_json::Error> for ProviderError {
    fn from(error: serde_json::Error) -> Self {
        // serde's own message quotes the unexpected value, which may be user text.
        let (category, column) = (error.classify(), error.column());
        Self::InvalidResponse(format!("JSON error {category:?} at column {column}"))
    }
}

impl ProviderError {
    pub(super) fn as_label(&self) -> &'static str {
        match self {
            Self::Blocked => "blocked",
            Self::ContextOverflow => "context_overflow",
            Self::Timeout => "timeout",
            Self::Transport(_) | Self::StreamTransport(_) => "transport_error",
            Self::InvalidResponse(_) => "invalid_response",
            Self::Status { status, .. } if *status == StatusCode::TOO_MANY_REQUESTS => {
                "rate_limited"
            }
            Self::Status { .. } => "error_status",
        }
    }

    /// Classifies an error response, or an error event inside a stream.
    pub(super) fn from_response(status: StatusCode, headers: &HeaderMap, body: Bytes) -> Self {
        let json: Value = serde_json::from_slice(&body).unwrap_or_default();
        let find_text = |pointer: &str| json.pointer(pointer).and_then(Value::as_str);
        let code = find_text("/error/code").unwrap_or_default();
        let message = match MESSAGE_POINTERS.into_iter().find_map(find_text) {
            Some(message) => message.into(),
            None => String::from_utf8_lossy(&body),
        };
        let is_bad_request_about =
            |term| status == StatusCode::BAD_REQUEST && message.to_lowercase().contains(term);

        if SAFETY_ERROR_CODES.contains(&code) || is_bad_request_about("guardrails") {
            return Self::Blocked;
        }
        if is_bad_request_about("context") {
            return Self::ContextOverflow;
        }
        Self::Status {
            status,
            message: message.chars().take(MAX_MESSAGE_CHARACTERS).collect(),
            retry_advice: parse_retry_advice(headers),
            body,
        }
    }
}

fn parse_retry_advice(headers: &HeaderMap) -> RetryAdvice {
    let get_header = |name: &str| headers.get(name)?.to_str().ok();
    if get_header("x-should-retry") == Some("false") {
        return RetryAdvice::Never;
    }
    get_header(RETRY_AFTER.as_str())
        .and_then(parse_retry_after)
        .map_or(RetryAdvice::Unspecified, RetryAdvice::After)
}

/// Parses a number of seconds or an HTTP date.
fn parse_retry_after(value: &str) -> Option<Duration> {
    if let Ok(seconds) = value.parse() {
        return Some(Duration::from_secs(seconds));
    }
    let retry_at = DateTime::parse_from_rfc2822(value).ok()?;
    (retry_at.to_utc() - Utc::now()).to_std().ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn classify_response(status: StatusCode, body: &'static str) -> ProviderError {
        ProviderError::from_response(status, &HeaderMap::new(), Bytes::from(body))
    }

    #[test]
    fn parses_message_of_every_error_body_format() {
        for body in [
            r#"{"error":{"message":"no model","code":null}}"#,
            r#"{"error":{"message":"no model","code":404}}"#,
            r#"{"object":"error","message":"no model","code":404}"#,
            r#"{"detail":"no model"}"#,
            r#"{"detail":[{"loc":["body"],"msg":"no model","input":"user text"}]}"#,
            r#"{"error":"no model"}"#,
            "no model",
        ] {
            assert_eq!(
                classify_response(StatusCode::NOT_FOUND, body).to_string(),
                "provider responded with status 404 Not Found: no model"
            );
        }
    }

    #[test]
    fn classifies_safety_refusals_as_blocked() {
        for body in [
            r#"{"error":{"message":"refused","code":"moderation_blocked"}}"#,
            r#"{"error":{"message":"refused","code":"content_policy_violation"}}"#,
            r#"{"detail":"Input was blocked by guardrails"}"#,
        ] {
            let error = classify_response(StatusCode::BAD_REQUEST, body);
            assert!(matches!(error, ProviderError::Blocked), "{body}");
        }
    }

    #[test]
    fn classifies_bad_request_about_context_as_overflow() {
        let body = r#"{"error":{"message":"request exceeds the available context size"}}"#;
        let error = classify_response(StatusCode::BAD_REQUEST, body);
        assert!(matches!(error, ProviderError::ContextOverflow));
    }

    #[test]
    fn does_not_classify_server_error_about_context_as_overflow() {
        let error = classify_response(StatusCode::INTERNAL_SERVER_ERROR, "context canceled");
        assert!(matches!(error, ProviderError::Status { .. }));
    }

    #[test]
    fn parses_retry_after_in_seconds() {
        assert_eq!(parse_retry_after("7"), Some(Duration::from_secs(7)));
    }

    #[test]
    fn parses_retry_after_as_http_date() {
        let delay = parse_retry_after("Fri, 01 Jan 2100 00:00:00 GMT");
        assert!(delay > Some(Duration::from_hours(24)));
    }

    #[test]
    fn omits_unexpected_json_value_from_error_text() {
        let json_error = serde_json::from_str::<bool>(r#""private text""#).unwrap_err();
        let error_text = ProviderError::from(json_error).to_string();
        assert!(!error_text.contains("private"), "{error_text}");
    }
}
