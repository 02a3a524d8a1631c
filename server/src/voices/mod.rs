//! Stock voices, cloned voices and transcription.

#[derive(clap::Args)]
pub struct VoiceSettings {}

pub struct StockVoices {}

impl StockVoices {
    pub fn new(_settings: &VoiceSettings) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}

pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    utoipa_axum::router::OpenApiRouter::new()
}

pub fn start_workers(_state: &crate::state::AppState) {}
