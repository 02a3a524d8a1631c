use axum::{
    extract::FromRequestParts,
    http::{HeaderMap, header, request::Parts},
};
use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{queries, sessions::SessionClaims};
use crate::{
    accounts::Preferences,
    catalog::Plan,
    credits,
    http::{ApiError, ErrorCode},
    rate_limits::Quota,
    state::AppState,
};

/// The holder of the request's bearer token, loaded with one query.
#[derive(Clone)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    /// Business for every member of an active team.
    pub plan: Plan,
    pub preferences: Preferences,
    blocked_request_count: i64,
    blocked_requests_expire_at: DateTime<Utc>,
}

impl CurrentUser {
    /// Fails with `rate_limited` if moderation has blocked too many of the user's recent requests.
    pub fn check_blocked_request_limit(&self) -> Result<(), ApiError> {
        Quota::BlockedRequests(self.id)
            .check_usage(self.blocked_request_count, self.blocked_requests_expire_at)
    }
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let claims: SessionClaims = find_bearer_token(&parts.headers)
            .and_then(|token| state.authenticator.token_key.verify_token(token))
            .ok_or_else(|| ApiError::new(ErrorCode::Unauthorized, "token is missing or invalid"))?;
        let mut connection = state.request_queue.acquire_connection().await?;
        let user = queries::find_session_user(&mut connection, claims.session_id)
            .await?
            .ok_or_else(|| ApiError::new(ErrorCode::Unauthorized, "session has ended"))?;
        let plan = match user.current_plan {
            Some(plan) => plan,
            None => credits::get_plan(&mut connection, user.id).await?,
        };
        Ok(Self {
            id: user.id,
            session_id: claims.session_id,
            plan,
            preferences: Preferences {
                language: user.language,
                reply_language: user.reply_language,
                default_voice_id: user.default_voice_id,
                custom_instructions: user.custom_instructions,
            },
            blocked_request_count: user.blocked_request_count,
            blocked_requests_expire_at: user.blocked_requests_expire_at,
        })
    }
}

fn find_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let (scheme, token) = headers
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}
