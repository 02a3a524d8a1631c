//! Extractors that validate their input and reject with [`ApiError`].

use axum::{
    Json,
    extract::{FromRequest, FromRequestParts, Path, Query, Request},
    http::request::Parts,
};
use serde::de::DeserializeOwned;
use serde_json::Value;
use validator::{Validate, ValidationError};

use super::{ApiError, ErrorCode};

const PERCENT_ENCODED_NUL: &str = "%00";

pub struct ValidBody<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Validate> FromRequest<S> for ValidBody<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        let Json(json) = Json::<Value>::from_request(request, state)
            .await
            .map_err(|rejection| ApiError::validation_failed(rejection.body_text()))?;
        if !json.is_object() {
            return Err(ApiError::validation_failed("body must be a JSON object"));
        }
        if contains_nul(&json) {
            return Err(build_nul_error("body"));
        }
        let body = serde_json::from_value(json)
            .map_err(|error| ApiError::validation_failed(error.to_string()))?;
        validate_input(body).map(Self)
    }
}

pub struct ValidQuery<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Validate> FromRequestParts<S> for ValidQuery<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, ApiError> {
        if parts
            .uri
            .query()
            .is_some_and(|query| query.contains(PERCENT_ENCODED_NUL))
        {
            return Err(build_nul_error("query"));
        }
        let Query(query) = Query::try_from_uri(&parts.uri)
            .map_err(|rejection| ApiError::validation_failed(rejection.body_text()))?;
        validate_input(query).map(Self)
    }
}

/// Path parameters. A malformed parameter identifies no resource, so it is rejected with 404.
pub struct ValidPath<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Send> FromRequestParts<S> for ValidPath<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> Result<Self, ApiError> {
        match Path::from_request_parts(parts, state).await {
            Ok(Path(value)) if !parts.uri.path().contains(PERCENT_ENCODED_NUL) => Ok(Self(value)),
            _ => Err(ApiError::not_found("resource")),
        }
    }
}

/// A `validator` rule that rejects empty and whitespace-only text.
pub fn validate_not_blank(text: &str) -> Result<(), ValidationError> {
    if text.trim().is_empty() {
        return Err(ValidationError::new("blank").with_message("must not be blank".into()));
    }
    Ok(())
}

/// Requires 1 to `max_characters` code points. For a multipart field or a variable limit, which a
/// `validator` attribute cannot cover.
pub fn validate_text_length(
    field_name: &str,
    text: &str,
    max_characters: usize,
) -> Result<(), ApiError> {
    if (1..=max_characters).contains(&text.chars().count()) {
        return Ok(());
    }
    let message = format!("{field_name} must have 1 to {max_characters} characters");
    Err(ApiError::with_limit(
        ErrorCode::ValidationFailed,
        message,
        max_characters as u64,
    ))
}

/// PostgreSQL cannot store U+0000, so every extractor rejects it.
pub(super) fn build_nul_error(input_name: &str) -> ApiError {
    ApiError::validation_failed(format!("{input_name} must not contain U+0000"))
}

fn validate_input<T: Validate>(input: T) -> Result<T, ApiError> {
    let Err(errors) = input.validate() else {
        return Ok(input);
    };
    let exceeded_limit = errors
        .field_errors()
        .into_values()
        .flatten()
        .find_map(find_exceeded_length);
    Err(match exceeded_limit {
        Some(limit) => ApiError::with_limit(ErrorCode::ValidationFailed, errors.to_string(), limit),
        None => ApiError::validation_failed(errors.to_string()),
    })
}

/// Returns the `max` of a `length` rule whose text is too long.
fn find_exceeded_length(error: &ValidationError) -> Option<u64> {
    let max_length = error.params.get("max")?.as_u64()?;
    let text = error.params.get("value")?.as_str()?;
    (text.chars().count() as u64 > max_length).then_some(max_length)
}

fn contains_nul(value: &Value) -> bool {
    match value {
        Value::String(text) => text.contains('\0'),
        Value::Array(items) => items.iter().any(contains_nul),
        Value::Object(fields) => fields
            .iter()
            .any(|(key, value)| key.contains('\0') || contains_nul(value)),
        _ => false,
    }
}
