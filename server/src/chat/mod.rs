//! Conversations, messages and replies.

#[derive(clap::Args)]
pub struct ChatSettings {}

pub struct ChatRuntime {}

impl ChatRuntime {
    pub fn new(_settings: &ChatSettings) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}

pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    utoipa_axum::router::OpenApiRouter::new()
}

pub fn start_workers(_state: &crate::state::AppState) {}
