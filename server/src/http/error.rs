use std::time::Duration;

use axum::{
    Json,
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database;

const OVERLOAD_RETRY_DELAY: Duration = Duration::from_secs(2);

/// The cause of a refusal. Clients translate the code and never display the message.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    Unauthorized,
    InvalidCode,
    InvalidPasskey,
    InsufficientCredits,
    PlanRequired,
    Forbidden,
    NotFound,
    MethodNotAllowed,
    SeatLimitReached,
    AlreadyInvited,
    AlreadyInTeam,
    DuplicateReport,
    FileTooLarge,
    UnsupportedFormat,
    ValidationFailed,
    ContentBlocked,
    NoSpeech,
    AudioTooShort,
    AudioTooLong,
    InvalidReceipt,
    VoiceLimitReached,
    DocumentLimitReached,
    EmptyFile,
    PromptLimitReached,
    PasskeyLimitReached,
    RateLimited,
    InternalError,
    ProviderFailed,
    CapabilityUnavailable,
    MailUnavailable,
    Overloaded,
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        use ErrorCode::*;
        match code {
            Unauthorized | InvalidCode | InvalidPasskey => Self::UNAUTHORIZED,
            InsufficientCredits | PlanRequired => Self::PAYMENT_REQUIRED,
            Forbidden => Self::FORBIDDEN,
            NotFound => Self::NOT_FOUND,
            MethodNotAllowed => Self::METHOD_NOT_ALLOWED,
            SeatLimitReached | AlreadyInvited | AlreadyInTeam | DuplicateReport => Self::CONFLICT,
            FileTooLarge => Self::PAYLOAD_TOO_LARGE,
            UnsupportedFormat => Self::UNSUPPORTED_MEDIA_TYPE,
            ValidationFailed | ContentBlocked | NoSpeech | AudioTooShort | AudioTooLong
            | InvalidReceipt | VoiceLimitReached | DocumentLimitReached | EmptyFile
            | PromptLimitReached | PasskeyLimitReached => Self::UNPROCESSABLE_ENTITY,
            RateLimited => Self::TOO_MANY_REQUESTS,
            InternalError => Self::INTERNAL_SERVER_ERROR,
            ProviderFailed => Self::BAD_GATEWAY,
            CapabilityUnavailable | MailUnavailable | Overloaded => Self::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// Technical description for developers.
    pub message: String,
    /// The limit that the request violated, in the unit that `/catalog` uses for it.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub limit: Option<u64>,
}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// The request was refused for a reason that the client is told.
    #[error("{}", body.message)]
    Refused {
        body: ErrorBody,
        retry_after: Option<Duration>,
    },
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    /// The cause is logged and never sent.
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        let body = ErrorBody {
            code,
            message: message.into(),
            limit: None,
        };
        Self::Refused {
            body,
            retry_after: None,
        }
    }

    /// A refusal that tells the client which `limit` the request violated.
    pub fn with_limit(code: ErrorCode, message: impl Into<String>, limit: u64) -> Self {
        let body = ErrorBody {
            code,
            message: message.into(),
            limit: Some(limit),
        };
        Self::Refused {
            body,
            retry_after: None,
        }
    }

    pub fn not_found(resource_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource_name} not found"))
    }

    pub fn validation_failed(message: impl Into<String>) -> Self {
        Self::new(ErrorCode::ValidationFailed, message)
    }

    pub fn capability_unavailable(capability_name: &str) -> Self {
        let message = format!("{capability_name} is not configured");
        Self::new(ErrorCode::CapabilityUnavailable, message)
    }

    pub fn rate_limited(limit: u64, retry_after: Duration) -> Self {
        let message = format!("rate limit of {limit} exceeded");
        let body = ErrorBody {
            code: ErrorCode::RateLimited,
            message,
            limit: Some(limit),
        };
        Self::Refused {
            body,
            retry_after: Some(retry_after),
        }
    }

    pub fn overloaded(message: impl Into<String>) -> Self {
        let body = ErrorBody {
            code: ErrorCode::Overloaded,
            message: message.into(),
            limit: None,
        };
        Self::Refused {
            body,
            retry_after: Some(OVERLOAD_RETRY_DELAY),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        match self {
            Self::Refused { body, retry_after } => {
                let retry_header = retry_after
                    .map(|delay| [(header::RETRY_AFTER, delay.as_secs().max(1).to_string())]);
                (StatusCode::from(body.code), retry_header, Json(body)).into_response()
            }
            Self::Database(error) => redact_error(error.into()).into_response(),
            Self::Internal(error) => redact_error(error).into_response(),
        }
    }
}

/// Logs `error` and returns the refusal that the client sees in its place.
fn redact_error(error: anyhow::Error) -> ApiError {
    tracing::error!(error = format!("{error:#}"), "request failed");
    if error
        .downcast_ref()
        .is_some_and(database::is_connection_error)
    {
        return ApiError::overloaded("database unavailable");
    }
    ApiError::new(ErrorCode::InternalError, "internal server error")
}
