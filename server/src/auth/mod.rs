//! Sign-in and sessions.

#[derive(clap::Args)]
pub struct AuthSettings {}

pub struct Authenticator {}

impl Authenticator {
    pub fn new(_settings: &AuthSettings) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}

pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    utoipa_axum::router::OpenApiRouter::new()
}

pub fn start_workers(_state: &crate::state::AppState) {}
